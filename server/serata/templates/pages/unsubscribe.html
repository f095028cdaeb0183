{% set text = {
  "en": {
    "categories": {"invites": "invitations", "confirmations": "requests and confirmations", "reminders": "reminders", "community": "community updates"},
    "form": ["Unsubscribe?", "You'll stop getting emails and alerts about %s. They still appear under Activity in the app."],
    "done": ["You're unsubscribed", "We've turned off emails and alerts about %s. You can turn them back on in the app, under Settings."],
    "invalid": ["This link doesn't work", "It may be incomplete, or its account may have been deleted. You can choose your notifications in the app, under Settings."],
    "button": "Unsubscribe",
  },
  "ro": {
    "categories": {"invites": "invitații", "confirmations": "cereri și confirmări", "reminders": "mementouri", "community": "noutăți din comunitate"},
    "form": ["Te dezabonezi?", "Nu vei mai primi e-mailuri și alerte cu %s. Le găsești în continuare în aplicație, la Activitate."],
    "done": ["Te-ai dezabonat", "Am oprit e-mailurile și alertele cu %s. Le poți reporni din aplicație, de la Setări."],
    "invalid": ["Linkul nu funcționează", "Poate este incomplet sau contul a fost șters. Îți poți alege notificările din aplicație, de la Setări."],
    "button": "Dezabonează-mă",
  },
}[language] -%}
{% set headline, message = text[state] -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <link rel="icon" href="data:,">
    <title>{{ headline }} · Serata</title>
    <style>
      {% include "pages/style.css" %}
      button { min-height: 52px; padding: 0 32px; border: 0; border-radius: 26px; background: #e8b930; color: #0b0b0b; font: inherit; font-weight: 600; cursor: pointer; }
    </style>
  </head>
  <body>
    <header>
      <div class="masthead"><span class="wordmark">Serata</span></div>
      <h1>{{ headline }}</h1>
      <p>{{ message | format(text.categories[category]) if category else message }}</p>
    </header>
    {% if state == "form" %}
    <main><form method="post"><button>{{ text.button }}</button></form></main>
    {% endif %}
  </body>
</html>
