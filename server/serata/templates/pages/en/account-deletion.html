{% extends "pages/layout.html" %}

{% block headline %}Leave whenever you like{% endblock %}

{% block intro %}
You can delete your account at any time, whether it is verified, pending, rejected or suspended. It
can't be undone.
{% endblock %}

{% block content %}
<section>
  <h2>In the app</h2>
  <ol>
    <li>Open <strong>Settings</strong>. To keep a copy of your data, export it first.</li>
    <li>Tap <strong>Delete account</strong>.</li>
    <li>Type <strong>DELETE</strong> and confirm.</li>
  </ol>
</section>
<section class="highlight">
  <h2>Without the app</h2>
  <p>
    Ask us to delete the account by writing from its email address to
    <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>. We reply to that address to
    confirm before we delete anything.
  </p>
</section>
<section>
  <h2>What happens at once</h2>
  <ul>
    <li>You are signed out on every device.</li>
    <li>Your open requests and upcoming visits are withdrawn.</li>
    <li>Your community posts lose your name and their photos.</li>
    <li>
      If you own a venue or a brand, its upcoming experiences are cancelled and its team loses
      access. To keep it open, transfer ownership first.
    </li>
  </ul>
</section>
<section>
  <h2>What is erased after {{ erasure_day_count }} days</h2>
  <p>
    Your email address, password, profile, photos, Stories, review links, appeals, tickets and
    notifications. You can then register again with the same address.
  </p>
</section>
<section>
  <h2>What remains</h2>
  <ul>
    <li>
      The text of your community posts, without an author. You can delete them before you delete
      your account.
    </li>
    <li>
      Past invitations, visits and ratings, and a log of moderators' decisions, with nothing
      that names you.
    </li>
    <li>
      The titles and dates of a host's past experiences, in the history of the creators who took
      part.
    </li>
  </ul>
</section>
{% endblock %}
