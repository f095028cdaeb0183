{% extends "pages/layout.html" %}

{% block headline %}Access is earned{% endblock %}

{% block intro %}
Serata works because hosts and creators can trust each other. Every member agrees to these rules.
{% endblock %}

{% block content %}
<section>
  <h2>Show up, on time</h2>
  <p>
    A confirmed spot is held for you. If you can't come, withdraw at least 24 hours before the
    start.
  </p>
</section>
<section>
  <h2>Share what you really think</h2>
  <p>
    Post the Stories in the brief and review honestly: five stars, if the visit earned them. No
    bought followers.
  </p>
</section>
<section>
  <h2>Say that you were invited</h2>
  <p>Put the brief's disclosure hashtag on everything you publish about a visit.</p>
</section>
<section>
  <h2>No money changes hands</h2>
  <p>Never offer, ask for or accept payment for exposure.</p>
</section>
<section>
  <h2>Keep it on Serata</h2>
  <p>Hosts and creators don't exchange phone numbers, emails or messages.</p>
</section>
<section>
  <h2>Treat people well</h2>
  <p>
    No harassment, hate, spam, or explicit or illegal content. Ask before you film staff or other
    guests.
  </p>
</section>
<section class="highlight">
  <h2>When a rule is broken</h2>
  <p>
    Report it. Three reports hide a post until a moderator decides. Moderators can remove content or
    suspend an account, and always give the reason. To contest a decision, write to us in the Help
    Center.
  </p>
</section>
{% endblock %}
