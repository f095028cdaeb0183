:root {
  --background: #f2f2f7;
  --surface: #ffffff;
  --divider: #d1d1d6;
  --text: #1a1a1a;
  --text-secondary: #636366;
  --accent: #7a5a00;
  --accent-tint: #f6eccb;
  --primary: #e8b930;
  --brand: #1a3c34;
  --on-brand: #f5f0e6;
  --on-brand-secondary: #9fc2b5;
  --serif: Fraunces, "Iowan Old Style", Georgia, serif;
  --gutter: max(20px, 50% - 21rem);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --surface: #1e1e20;
    --divider: #38383a;
    --text: #ffffff;
    --text-secondary: #a0a0a0;
    --accent: #e8b930;
    --accent-tint: #332b14;
  }
}

* { margin: 0; }
body { background: var(--background); color: var(--text); font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2, .wordmark { font-family: var(--serif); font-weight: 600; line-height: 1.2; }
a { color: var(--accent); font-weight: 600; }
header, main, footer { padding: 20px var(--gutter); }

header { padding-bottom: 40px; background: var(--brand); color: var(--on-brand-secondary); }
header a { padding-block: 10px; color: var(--primary); }
h1 { margin-block: 6px 12px; color: var(--on-brand); font-size: clamp(2rem, 7vw, 2.75rem); }
.masthead { display: flex; align-items: center; justify-content: space-between; margin-bottom: 40px; }
.wordmark { color: var(--on-brand); font-size: 1.5rem; }
.overline { color: var(--primary); font-size: 0.75rem; font-weight: 700; letter-spacing: 0.07em; text-transform: uppercase; }

main, section { display: grid; gap: 12px; }
section { padding: 20px; border-radius: 18px; background: var(--surface); }
section.highlight { background: var(--accent-tint); }
h2 { font-size: 1.3rem; }
ul, ol { display: grid; gap: 8px; padding-left: 1.25em; }
::marker { color: var(--accent); font-weight: 700; }
dt { font-weight: 600; }
dd { color: var(--text-secondary); }
dd + dt { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--divider); }

footer { padding-block: 0 40px; color: var(--text-secondary); font-size: 0.875rem; }
nav { display: flex; flex-wrap: wrap; column-gap: 20px; }
nav a { padding-block: 11px; }
