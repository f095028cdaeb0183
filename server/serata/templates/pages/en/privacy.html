{% extends "pages/layout.html" %}

{% block headline %}Your data, in plain words{% endblock %}

{% block intro %}
What Serata stores about you, who can see it, and how to take it with you or have it erased.
{% endblock %}

{% block content %}
<section>
  <h2>Who is responsible</h2>
  <p>
    {{ operator_name }} runs Serata and is the controller of your data. For anything on this page,
    write to
    <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
  </p>
</section>
<section>
  <h2>What we store</h2>
  <dl>
    <dt>Your account</dt>
    <dd>Email address, a hash of your password, language and notification choices.</dd>
    <dt>If you are a creator</dt>
    <dd>
      Display name, cities, social handle, follower count, photos, interests and availability. Your
      invitations, requests, check-in times, Stories, review links, ratings and appeals. A check-in
      records the time, never your location.
    </dd>
    <dt>If you are a venue or a brand</dt>
    <dd>
      Name, address, cover photo, your role, any website and company number, your team's email
      addresses, your experiences and the ratings you give.
    </dd>
    <dt>Community and help</dt>
    <dd>
      Your posts, reports, blocked members, support tickets and notifications, and moderators'
      decisions about your account.
    </dd>
    <dt>Technical data</dt>
    <dd>
      Crash reports with your account ID and role, never what you typed. Your IP address, for up
      to an hour, to limit repeated attempts to sign in or register. Location and camera data are
      removed from every photo you upload.
    </dd>
  </dl>
</section>
<section>
  <h2>Why we use it</h2>
  <ul>
    <li>
      To provide the service you signed up for: verification, invitations, visits and your score
      (GDPR Article 6(1)(b)).
    </li>
    <li>
      To keep members safe and the app working, which is our legitimate interest: moderation, abuse
      limits and crash reports (Article 6(1)(f)).
    </li>
  </ul>
  <p>We don't sell your data or show advertising. These pages set no cookies.</p>
</section>
<section>
  <h2>Who sees it</h2>
  <dl>
    <dt>Hosts (venues and brands) and their teams</dt>
    <dd>
      When you request access: your display name, photos, follower count, interests and score, then
      your attendance and proof. Never your email address or availability. They see your handle only
      in the Stories and review that you submit.
    </dd>
    <dt>Creators</dt>
    <dd>
      Your community posts, with your display name and photo. If you are a host: your name, cover
      photo and experiences, how many you have hosted and how soon you answer. Only confirmed guests
      see the address.
    </dd>
    <dt>Moderators</dt>
    <dd>What they need to verify you and to handle reports, appeals and tickets.</dd>
    <dt>Service providers</dt>
    <dd>
      The companies that host Serata and deliver its email, and Google's Firebase Crashlytics for
      crash reports, which may be processed outside the EU.
    </dd>
  </dl>
  <p>Each photo has a link that can't be guessed. Anyone who is given that link can open it.</p>
</section>
<section>
  <h2>Matching and your score</h2>
  <p>
    Invitations are sent automatically when an experience fits your cities, interests and
    availability, to the highest scores first. The score is 30% punctuality, 30% presence and 40%
    content. You can appeal a rating within 14 days, and a person decides.
  </p>
</section>
<section>
  <h2>How long we keep it</h2>
  <p>
    For as long as you have an account. It closes as soon as you delete it, and its data is erased
    {{ erasure_day_count }} days later. The deletion page, linked below, lists what remains.
  </p>
</section>
<section class="highlight">
  <h2>Your rights</h2>
  <p>
    In Settings you can export your data or delete your account, and you can edit your profile at
    any time. You may also ask us to correct your data or restrict its use, or object to that use,
    by writing to
    <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
  </p>
  <p>
    You can complain to your country's data protection authority. In Romania, that is ANSPDCP.
    Serata is for people aged 18 or over.
  </p>
</section>
{% endblock %}
