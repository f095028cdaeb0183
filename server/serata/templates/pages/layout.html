{% set titles = {
  "en": {"guidelines": "Community guidelines", "privacy": "Privacy", "account-deletion": "Delete your account"},
  "ro": {"guidelines": "Regulile comunității", "privacy": "Confidențialitate", "account-deletion": "Ștergerea contului"},
}[language] -%}
{% set other_language, other_language_name = ("ro", "Română") if language == "en" else ("en", "English") -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <link rel="icon" href="data:,">
    <title>{{ titles[page_name] }} · Serata</title>
    <style>{% include "pages/style.css" %}</style>
  </head>
  <body>
    <header>
      <div class="masthead">
        <span class="wordmark">Serata</span>
        <a href="?lang={{ other_language }}" lang="{{ other_language }}">{{ other_language_name }}</a>
      </div>
      <p class="overline">{{ titles[page_name] }}</p>
      <h1>{% block headline %}{% endblock %}</h1>
      <p>{% block intro %}{% endblock %}</p>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav>
        {% for name, title in titles.items() if name != page_name %}
        <a href="{{ name }}?lang={{ language }}">{{ title }}</a>
        {% endfor %}
      </nav>
      <p>{{ operator_name }} · <a href="mailto:{{ operator_email }}">{{ operator_email }}</a></p>
    </footer>
  </body>
</html>
