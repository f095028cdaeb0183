{#- Mail clients need tables and inline styles. The style element only adds the dark scheme. -#}
{%- set serif = "font-family:Fraunces,Georgia,serif;font-weight:600" -%}
{%- set sans = "font-family:-apple-system,Roboto,Helvetica,Arial,sans-serif" -%}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ content.subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #121212 !important; }
      .surface { background: #1e1e20 !important; }
      .text { color: #ffffff !important; }
      .secondary { color: #a0a0a0 !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;background:#f2f2f7">
  <div style="display:none;max-height:0;overflow:hidden">{{ content.paragraphs | first }}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr><td align="center" style="padding:24px 12px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:540px;table-layout:fixed;overflow-wrap:break-word;{{ sans }}">
        <tr><td style="padding:22px 28px;background:#1a3c34;border-radius:18px 18px 0 0;border-bottom:3px solid #e8b930;color:#f5f0e6;font-size:26px;line-height:32px;{{ serif }}">Serata</td></tr>
        <tr><td class="surface" style="padding:28px;background:#ffffff;border-radius:0 0 18px 18px">
          <h1 class="text" style="margin:0;color:#1a1a1a;font-size:25px;line-height:32px;{{ serif }}">{{ content.heading or content.subject }}</h1>
          {%- for paragraph in content.paragraphs %}
          <p class="text" style="margin:14px 0 0;color:#1a1a1a;font-size:16px;line-height:24px">{{ paragraph }}</p>
          {%- endfor %}
          {%- if content.code %}
          <p style="margin:20px 0 0;padding:20px 8px;background:#f5f0e6;border-radius:12px;color:#1a1a1a;font-family:Menlo,Consolas,monospace;font-size:30px;font-weight:700;letter-spacing:4px;text-align:center">{{ content.code }}</p>
          {%- endif %}
          {%- if content.quote %}
          <blockquote class="text" style="margin:20px 0 0;padding:2px 0 2px 16px;border-left:3px solid #e8b930;color:#1a1a1a;font-size:16px;line-height:24px;white-space:pre-line">{{ content.quote }}</blockquote>
          {%- endif %}
          {%- for card in content.cards %}
          <div style="margin:{{ 20 if loop.first else 12 }}px 0 0;padding:18px 20px;background:#f5f0e6;border-radius:12px">
            <h2 style="margin:0 0 6px;color:#1a1a1a;font-size:19px;line-height:25px;{{ serif }}">{{ card.title }}</h2>
            {%- for line in card.lines %}
            <p style="margin:0;color:#4a453c;font-size:15px;line-height:23px">{{ line }}</p>
            {%- endfor %}
          </div>
          {%- endfor %}
          {%- if content.footnote %}
          <p class="secondary" style="margin:20px 0 0;color:#636366;font-size:14px;line-height:21px">{{ content.footnote }}</p>
          {%- endif %}
        </td></tr>
        <tr><td class="secondary" align="center" style="padding:18px 28px;color:#636366;font-size:13px;line-height:20px">
          {{ sender_note }}
          {%- if content.unsubscribe_url %}
          <br><a class="secondary" href="{{ content.unsubscribe_url }}" style="color:#636366">{{ unsubscribe_label }}</a>
          {%- endif %}
        </td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>
