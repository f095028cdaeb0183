{% extends "pages/layout.html" %}

{% block headline %}Poți pleca oricând{% endblock %}

{% block intro %}
Îți poți șterge contul în orice moment, fie că este verificat, în așteptare, respins sau suspendat.
Ștergerea nu poate fi anulată.
{% endblock %}

{% block content %}
<section>
  <h2>Din aplicație</h2>
  <ol>
    <li>Deschide <strong>Setări</strong>. Dacă vrei o copie a datelor, exportă-le mai întâi.</li>
    <li>Apasă <strong>Șterge contul</strong>.</li>
    <li>Scrie <strong>DELETE</strong> și confirmă.</li>
  </ol>
</section>
<section class="highlight">
  <h2>Fără aplicație</h2>
  <p>
    Cere-ne ștergerea scriindu-ne de pe adresa de e-mail a contului la
    <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>. Îți răspundem pe aceeași
    adresă, pentru confirmare, înainte să ștergem ceva.
  </p>
</section>
<section>
  <h2>Ce se întâmplă imediat</h2>
  <ul>
    <li>Ieși din cont pe toate dispozitivele.</li>
    <li>Cererile active și vizitele viitoare sunt retrase.</li>
    <li>Din postările tale din Comunitate dispar numele și fotografiile.</li>
    <li>
      Dacă deții o locație sau un brand, experiențele viitoare sunt anulate, iar echipa pierde
      accesul. Ca să eviți asta, numește mai întâi alt proprietar.
    </li>
  </ul>
</section>
<section>
  <h2>Ce ștergem după {{ erasure_day_count }} de zile</h2>
  <p>
    Adresa de e-mail, parola, profilul, fotografiile, Story-urile, linkurile recenziilor,
    contestațiile, solicitările de ajutor și notificările. Apoi te poți înscrie din nou cu
    aceeași adresă.
  </p>
</section>
<section>
  <h2>Ce rămâne</h2>
  <ul>
    <li>
      Textul postărilor din comunitate, fără autor. Le poți șterge înainte de a-ți șterge contul.
    </li>
    <li>
      Invitațiile, vizitele și evaluările trecute și jurnalul deciziilor moderatorilor, fără date
      care să te identifice.
    </li>
    <li>
      Titlurile și datele experiențelor trecute ale unei gazde, în istoricul creatorilor care au
      participat.
    </li>
  </ul>
</section>
{% endblock %}
