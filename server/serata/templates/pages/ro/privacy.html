{% extends "pages/layout.html" %}

{% block headline %}Datele tale, pe înțelesul tuturor{% endblock %}

{% block intro %}
Ce păstrează Serata despre tine, cine are acces și cum îți poți descărca sau șterge datele.
{% endblock %}

{% block content %}
<section>
  <h2>Cine răspunde de date</h2>
  <p>
    {{ operator_name }} administrează Serata și este operatorul datelor tale. Pentru orice întrebare
    despre această pagină, scrie-ne la
    <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
  </p>
</section>
<section>
  <h2>Ce păstrăm</h2>
  <dl>
    <dt>Contul tău</dt>
    <dd>
      Adresa de e-mail, o amprentă criptografică a parolei, limba și preferințele de notificare.
    </dd>
    <dt>Dacă ești creator</dt>
    <dd>
      Numele afișat, orașele, numele de utilizator, numărul de urmăritori, fotografiile, interesele
      și disponibilitatea. Invitațiile, cererile, orele de check-in, Story-urile, linkurile
      recenziilor, evaluările și contestațiile tale. La check-in înregistrăm doar ora, nu și
      unde te afli.
    </dd>
    <dt>Dacă reprezinți o locație sau un brand</dt>
    <dd>
      Numele, adresa, coperta, rolul tău, site-ul și codul fiscal, dacă le-ai completat, adresele de
      e-mail ale echipei, experiențele și evaluările pe care le acorzi.
    </dd>
    <dt>Comunitate și ajutor</dt>
    <dd>
      Postările, raportările, membrii blocați, solicitările de ajutor și notificările tale, precum
      și deciziile moderatorilor despre contul tău.
    </dd>
    <dt>Date tehnice</dt>
    <dd>
      Rapoarte de eroare cu identificatorul contului și rolul tău, niciodată cu ce ai scris. Adresa
      IP, cel mult o oră, ca să limităm încercările repetate de a intra în cont sau de a crea unul.
      Din fiecare fotografie încărcată eliminăm coordonatele GPS și datele camerei.
    </dd>
  </dl>
</section>
<section>
  <h2>De ce le folosim</h2>
  <ul>
    <li>
      Ca să îți oferim serviciul pentru care te-ai înscris: verificare, invitații, vizite și scor
      (art. 6 alin. (1) lit. (b) din RGPD).
    </li>
    <li>
      Ca membrii să fie în siguranță și aplicația să funcționeze, în interesul nostru legitim:
      moderare, limitarea abuzurilor și rapoarte de eroare (art. 6 alin. (1) lit. (f)).
    </li>
  </ul>
  <p>Nu îți vindem datele și nu afișăm reclame. Aceste pagini nu folosesc cookie-uri.</p>
</section>
<section>
  <h2>Cine le vede</h2>
  <dl>
    <dt>Gazdele (locații și branduri) și echipele lor</dt>
    <dd>
      Când ceri acces: numele afișat, fotografiile, numărul de urmăritori, interesele și scorul,
      apoi prezența și dovezile tale. Niciodată adresa de e-mail sau disponibilitatea. Numele tău de
      utilizator apare doar în Story-urile și recenzia pe care le trimiți.
    </dd>
    <dt>Creatorii</dt>
    <dd>
      Postările tale din Comunitate, cu numele afișat și fotografia ta. Dacă ești gazdă: numele,
      coperta și experiențele tale, câte ai găzduit și cât de repede răspunzi. Adresa o văd doar
      oaspeții confirmați.
    </dd>
    <dt>Moderatorii</dt>
    <dd>
      Ce le trebuie ca să te verifice și să rezolve raportări, contestații și solicitări.
    </dd>
    <dt>Furnizorii de servicii</dt>
    <dd>
      Companiile care găzduiesc Serata și îi livrează e-mailurile, precum și Firebase Crashlytics de
      la Google, pentru rapoartele de eroare, care pot fi prelucrate în afara UE.
    </dd>
  </dl>
  <p>Fiecare fotografie are un link care nu poate fi ghicit. O poate deschide oricine îl primește.</p>
</section>
<section>
  <h2>Invitațiile și scorul</h2>
  <p>
    Invitațiile pleacă automat când o experiență se potrivește cu orașele, interesele și
    disponibilitatea ta, începând cu cele mai mari scoruri. Scorul înseamnă 30% punctualitate, 30%
    prezență și 40% conținut. Poți contesta o evaluare în 14 zile, iar decizia o ia un om.
  </p>
</section>
<section>
  <h2>Cât timp le păstrăm</h2>
  <p>
    Cât timp ai cont. Contul se închide imediat ce îl ștergi, iar datele sunt șterse după
    {{ erasure_day_count }} de zile. Pagina despre ștergerea contului, de mai jos, arată ce rămâne.
  </p>
</section>
<section class="highlight">
  <h2>Drepturile tale</h2>
  <p>
    Din Setări îți poți exporta datele sau șterge contul, iar profilul îl poți modifica oricând. Ne
    poți cere și să îți corectăm datele ori să le restricționăm prelucrarea sau te poți opune
    prelucrării, scriindu-ne la
    <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
  </p>
  <p>
    Poți depune o plângere la autoritatea de protecție a datelor din țara ta. În România, aceasta
    este ANSPDCP. Serata se adresează persoanelor de cel puțin 18 ani.
  </p>
</section>
{% endblock %}
