"""The parts of an email. Every value is plain text, which the layout escapes."""

from dataclasses import dataclass

from pydantic import BaseModel

from serata.models.user import Language


@dataclass(frozen=True)
class LocalizedText:
    """A `str.format` template in each language."""

    en: str
    ro: str

    def format(self, language: Language, **values: object) -> str:
        template = {Language.EN: self.en, Language.RO: self.ro}[language]
        return template.format(**values)


class EmailCard(BaseModel):
    title: str
    lines: list[str]


class EmailContent(BaseModel):
    """An email in the recipient's language. The layout shows the parts in this order."""

    subject: str
    # Defaults to the subject.
    heading: str | None = None
    paragraphs: list[str]
    code: str | None = None
    # Text that a person wrote, such as a moderator's reason.
    quote: str | None = None
    cards: list[EmailCard] = []
    footnote: str | None = None
    unsubscribe_url: str | None = None
    # The content of an .ics attachment.
    calendar_file: str | None = None
