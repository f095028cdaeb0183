"""The heading and the text of each kind of notification that is emailed by itself."""

from serata.models.notification import NotificationKind as Kind
from serata.schemas.email import LocalizedText

EMAIL_TEXTS = {
    Kind.APPLICATION_APPROVED: (
        LocalizedText(en="You're verified", ro="Contul tău e verificat"),
        LocalizedText(
            en="Welcome to Serata. Open the app: everything is now open to you.",
            ro="Bun venit pe Serata! Deschide aplicația: acum ai acces la tot.",
        ),
    ),
    Kind.APPLICATION_REJECTED: (
        LocalizedText(en="Your application wasn't approved", ro="Înscrierea ta nu a fost aprobată"),
        LocalizedText(
            en="You can edit it in the app and send it again. This is the moderator's reason:",
            ro="O poți modifica și retrimite din aplicație. Iată motivul moderatorului:",
        ),
    ),
    Kind.PROFILE_CHANGE_APPROVED: (
        LocalizedText(en="Your changes are live", ro="Modificările tale sunt publicate"),
        LocalizedText(
            en="A moderator approved the update to your profile.",
            ro="Un moderator a aprobat actualizarea profilului tău.",
        ),
    ),
    Kind.PROFILE_CHANGE_REJECTED: (
        LocalizedText(
            en="Your changes weren't approved", ro="Modificările tale nu au fost aprobate"
        ),
        LocalizedText(
            en="Your verified details stay in use. This is the moderator's reason:",
            ro="Datele verificate rămân valabile. Iată motivul moderatorului:",
        ),
    ),
    Kind.ACCOUNT_SUSPENDED: (
        LocalizedText(en="Your account is suspended", ro="Contul tău este suspendat"),
        LocalizedText(
            en="You can still write to us from the Help Center in the app. This is the reason:",
            ro="Ne poți scrie în continuare din Centrul de ajutor al aplicației. Iată motivul:",
        ),
    ),
    Kind.ACCOUNT_REINSTATED: (
        LocalizedText(en="Your account is back", ro="Contul tău e din nou activ"),
        LocalizedText(
            en="A moderator lifted the suspension.", ro="Un moderator a ridicat suspendarea."
        ),
    ),
    Kind.PASSWORD_CHANGED: (
        LocalizedText(en="Your password was changed", ro="Parola ta a fost schimbată"),
        LocalizedText(
            en="Your other devices were signed out. If this wasn't you, reset your password from "
            "the sign-in screen now.",
            ro="Ai ieșit din cont pe celelalte dispozitive. Dacă nu tu ai schimbat parola, "
            "resetează-o imediat din ecranul „Intră în cont”.",
        ),
    ),
    Kind.TICKET_ANSWERED: (
        LocalizedText(en="We've answered your question", ro="Ți-am răspuns la solicitare"),
        LocalizedText(
            en="Open the Help Center in the app to read our reply to:",
            ro="Deschide Centrul de ajutor din aplicație ca să citești răspunsul la:",
        ),
    ),
    Kind.REQUEST_CONFIRMED: (
        LocalizedText(en="You're confirmed", ro="Locul tău e confirmat"),
        LocalizedText(
            en="{partner} is expecting you. Read the brief in the app before you go.",
            ro="{partner} te așteaptă. Citește brieful din aplicație înainte să mergi.",
        ),
    ),
    Kind.REQUEST_PROMOTED: (
        LocalizedText(en="You got a spot", ro="Ai prins un loc"),
        LocalizedText(
            en="A spot opened up, and {partner} confirmed it for you. Read the brief in the app "
            "before you go.",
            ro="S-a eliberat un loc, iar {partner} ți l-a confirmat. Citește brieful din "
            "aplicație înainte să mergi.",
        ),
    ),
    Kind.REQUEST_RELEASED: (
        LocalizedText(en="Your spot was released", ro="Locul tău a fost eliberat"),
        LocalizedText(
            en="{partner} can no longer host you. Your score isn't affected.",
            ro="{partner} nu te mai poate primi. Scorul tău nu e afectat.",
        ),
    ),
    Kind.EXPERIENCE_RESCHEDULED: (
        LocalizedText(en="The time has changed", ro="Programul s-a schimbat"),
        LocalizedText(
            en="{partner} changed the time. If it no longer suits you, you can withdraw until "
            "the start.",
            ro="{partner} a schimbat programul. Dacă nu ți se mai potrivește, te poți retrage "
            "până la începere.",
        ),
    ),
    Kind.EXPERIENCE_RELOCATED: (
        LocalizedText(en="The address has changed", ro="Adresa s-a schimbat"),
        LocalizedText(
            en="{partner} changed the address. If it no longer suits you, you can withdraw until "
            "the start.",
            ro="{partner} a schimbat adresa. Dacă nu ți se mai potrivește, te poți retrage până "
            "la începere.",
        ),
    ),
    Kind.EXPERIENCE_CANCELLED: (
        LocalizedText(en="Experience cancelled", ro="Experiență anulată"),
        LocalizedText(
            en="We're sorry: this experience won't take place. Your score isn't affected.",
            ro="Ne pare rău, experiența nu mai are loc. Scorul tău nu e afectat.",
        ),
    ),
    Kind.EXPERIENCE_REMOVED: (
        LocalizedText(
            en="A moderator removed your experience", ro="Un moderator ți-a eliminat experiența"
        ),
        LocalizedText(
            en="It has been cancelled. This is the reason:",
            ro="Experiența a fost anulată. Iată motivul:",
        ),
    ),
    Kind.SCHEDULE_CONFLICT: (
        LocalizedText(
            en="Two of your visits now overlap", ro="Două dintre vizitele tale se suprapun"
        ),
        LocalizedText(
            en="The new time of this experience clashes with another of your visits. You can "
            "withdraw from it until the start.",
            ro="Noul program al acestei experiențe se suprapune cu altă vizită. Te poți retrage "
            "de la ea până la începere.",
        ),
    ),
    Kind.DELIVERABLE_REJECTED: (
        LocalizedText(en="Proof rejected", ro="Dovezi respinse"),
        LocalizedText(
            en="{partner} rejected your proof. Open the app to see why, and whether you can "
            "submit it again.",
            ro="{partner} ți-a respins dovezile. Vezi în aplicație motivul și dacă le "
            "poți trimite din nou.",
        ),
    ),
    Kind.WITHDRAWAL_REMINDER: (
        LocalizedText(en="Still coming?", ro="Rămâne cum am stabilit?"),
        LocalizedText(
            en="If your plans have changed, withdraw in the app by {deadline}. After that, your "
            "spot is final.",
            ro="Dacă ți s-au schimbat planurile, retrage-te din aplicație până {deadline}. După "
            "aceea, locul tău e definitiv.",
        ),
    ),
    Kind.START_REMINDER: (
        LocalizedText(en="Starting soon", ro="Începe în curând"),
        LocalizedText(
            en="Open the brief and tap “I'll be there”, so that {partner} knows to expect you. "
            "Check in when you arrive.",
            ro="Deschide brieful și apasă „Vin sigur”, ca să anunți gazda. Fă check-in când "
            "ajungi.",
        ),
    ),
    Kind.DELIVERABLE_REMINDER: (
        LocalizedText(en="Your proof is due soon", ro="Se apropie termenul pentru dovezi"),
        LocalizedText(
            en="Send your proof in the app by {deadline}. Incomplete proof is rated 1 for content.",
            ro="Trimite dovezile din aplicație până {deadline}. Dovezile incomplete primesc nota "
            "1 la conținut.",
        ),
    ),
    Kind.UNANSWERED_REQUESTS_REMINDER: (
        LocalizedText(en="Creators are waiting", ro="Creatorii așteaptă un răspuns"),
        LocalizedText(
            en="Some requests have had no answer for two days. Confirm or decline them in the app.",
            ro="Ai cereri fără răspuns de două zile. Confirmă-le sau refuză-le din aplicație.",
        ),
    ),
    Kind.ATTENDANCE_REMINDER: (
        LocalizedText(en="Who came?", ro="Cine a venit?"),
        LocalizedText(
            en="Mark attendance in the app. It counts towards each creator's score.",
            ro="Marchează prezența în aplicație: contează la scorul fiecărui creator.",
        ),
    ),
    Kind.RATING_REMINDER: (
        LocalizedText(en="Proof is waiting for you", ro="Ai dovezi de evaluat"),
        LocalizedText(
            en="Rate it in the app. Proof left unrated for 7 days is accepted automatically.",
            ro="Evaluează-le în aplicație. După 7 zile, dovezile sunt acceptate automat.",
        ),
    ),
}
