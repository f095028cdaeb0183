"""The wording of the emails that carry a code."""

from serata.models.email_code import EmailCodePurpose
from serata.models.user import Language
from serata.schemas.email import EmailContent, LocalizedText

_SUBJECTS = {
    EmailCodePurpose.EMAIL_CONFIRMATION: LocalizedText(
        en="Confirm your email", ro="Confirmă-ți adresa de e-mail"
    ),
    EmailCodePurpose.PASSWORD_RESET: LocalizedText(
        en="Reset your password", ro="Resetează-ți parola"
    ),
}
_INSTRUCTIONS = {
    EmailCodePurpose.EMAIL_CONFIRMATION: LocalizedText(
        en="Enter this code in Serata to confirm that this address is yours.",
        ro="Scrie acest cod în Serata ca să confirmi că adresa îți aparține.",
    ),
    EmailCodePurpose.PASSWORD_RESET: LocalizedText(
        en="Enter this code in Serata to choose a new password.",
        ro="Scrie acest cod în Serata ca să alegi o parolă nouă.",
    ),
}
_FOOTNOTE = LocalizedText(
    en="The code works for {minutes} minutes, and we never ask you for it. "
    "If you didn't request it, you can ignore this email.",
    ro="Codul este valabil {minutes} minute și nu ți-l vom cere niciodată. "
    "Dacă nu tu l-ai cerut, poți ignora acest e-mail.",
)


def build_code_email(
    purpose: EmailCodePurpose, language: Language, code: str, lifetime_minutes: int
) -> EmailContent:
    return EmailContent(
        subject=_SUBJECTS[purpose].format(language),
        paragraphs=[_INSTRUCTIONS[purpose].format(language)],
        code=code,
        footnote=_FOOTNOTE.format(language, minutes=lifetime_minutes),
    )
