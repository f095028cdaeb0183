{% extends "pages/layout.html" %}

{% block headline %}Accesul se câștigă{% endblock %}

{% block intro %}
Serata funcționează pentru că gazdele și creatorii se pot baza unii pe alții. Fiecare membru
acceptă aceste reguli.
{% endblock %}

{% block content %}
<section>
  <h2>Vino la timp</h2>
  <p>
    Un loc confirmat este păstrat pentru tine. Dacă nu poți ajunge, retrage-te cu cel puțin 24 de
    ore înainte.
  </p>
</section>
<section>
  <h2>Spune ce crezi cu adevărat</h2>
  <p>
    Postează Story-urile din brief și scrie o recenzie sinceră: cinci stele, dacă vizita le
    merită. Fără urmăritori cumpărați.
  </p>
</section>
<section>
  <h2>Spune că ai primit o invitație</h2>
  <p>Pune hashtagul de publicitate din brief pe tot ce publici despre o vizită.</p>
</section>
<section>
  <h2>Fără bani la mijloc</h2>
  <p>Nu oferi, nu cere și nu accepta bani pentru promovare.</p>
</section>
<section>
  <h2>Totul rămâne pe Serata</h2>
  <p>Gazdele și creatorii nu fac schimb de numere de telefon, e-mailuri sau mesaje.</p>
</section>
<section>
  <h2>Poartă-te frumos</h2>
  <p>
    Fără hărțuire, ură, spam sau conținut explicit ori ilegal. Cere voie înainte să filmezi
    personalul sau alți oaspeți.
  </p>
</section>
<section class="highlight">
  <h2>Când o regulă este încălcată</h2>
  <p>
    Raportează. După trei raportări, o postare este ascunsă până decide un moderator. Moderatorii
    pot elimina conținut sau suspenda un cont și spun întotdeauna motivul. Poți contesta o decizie
    din Centrul de ajutor.
  </p>
</section>
{% endblock %}
