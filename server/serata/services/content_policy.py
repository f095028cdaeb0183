"""Detection of payment offers and contact details in text that other members read."""

import re
import unicodedata
from bisect import bisect_right
from collections.abc import Mapping
from dataclasses import dataclass

from phonenumbers import PhoneNumberMatcher

from serata.errors import ApiError
from serata.services.payment_offer_patterns import (
    HONEST_WORDING,
    NEGATION_AFTER,
    NEGATION_BEFORE,
    PAYMENT_OFFER,
)

_NEGATION_WINDOW_LENGTH = 60
# Combining marks, such as diacritics, and zero-width formatting characters.
_IGNORED_CATEGORIES = ("Mn", "Me", "Cf")
_APOSTROPHE = re.compile("[’‘`]")
# Any run of whitespace except a single space, which needs no replacing.
_WHITESPACE = re.compile(r"[^\S ]\s*| \s+")

_AT_SIGN = r"(?:@| ?[\[({] ?(?:at|arond|@) ?[\])}] ?| arond )"
_DOT = r"(?:\.| ?[\[({] ?(?:dot|punct|\.) ?[\])}] ?| (?:dot|punct) )"
_MAILBOX = r"(?<![\w.+-])[\w.+-]{0,63}\w"
_MAIL_PROVIDER = r"(?:gmail|yahoo|outlook|hotmail|icloud|protonmail)"
_EMAIL_ADDRESS = (
    rf"{_MAILBOX}{_AT_SIGN}(?:[\w-]{{1,63}}{_DOT}){{1,4}}[a-z]{{2,24}}\b"
    rf"|{_MAILBOX}(?: ?@ ?| at ){_MAIL_PROVIDER}\b(?:{_DOT}[a-z]{{2,24}})?"
)
_MESSAGING_LINK = (
    r"(?<![\w.@-])(?:(?:www\.|api\.|chat\.)?"
    r"(?:wa\.me|wa\.link|whatsapp\.com|t\.me|telegram\.me|m\.me|messenger\.com|ig\.me|signal\.me"
    r"|signal\.group|viber\.me|discord\.gg|discord\.com/invite|instagram\.com/direct)/"
    r"|(?:whatsapp|viber|tg|sgnl)://)[\w/?=&+#%-]{1,80}"
)
# A handle alone is allowed, because a brief names the account to tag.
_MESSAGE_REQUEST = (
    r"\b(?:(?:dm|message|text) (?:us|me)|(?:scrie(?:ti)?|contacteaza|contactati)-(?:ne|mi|ma)"
    r"|(?:dm|mesaj)(?= (?:pe|la|to) ))"
    r"(?: (?:on|at|to|pe|la|in|privat|dm|instagram|insta|ig|tiktok|facebook|telegram)){0,4}"
    r":? @[\w.]{0,29}\w"
)
_WRITTEN_CONTACT = re.compile(f"{_EMAIL_ADDRESS}|{_MESSAGING_LINK}|{_MESSAGE_REQUEST}")
# "07.03.2027 19:00" holds the digits of a valid mobile number.
_DATE_OR_TIME = re.compile(r"(?<![\d.])(?:[0-3]?\d[./-][01]?\d[./-]20\d\d|[0-2]?\d:[0-5]\d)(?!\d)")


class PaymentOfferError(ApiError):
    code = "payment_offer"


class ContactDetailsError(ApiError):
    code = "contact_details"


@dataclass(frozen=True)
class _FoldedText:
    """`original`, and its `value` in lower case with single spaces and no diacritics."""

    original: str
    value: str

    def get_original_phrase(self, start: int, end: int) -> str:
        phrase = self.original[self._find_original_index(start) : self._find_original_index(end)]
        return " ".join(phrase.split()).lstrip(".,;! ")

    def _find_original_index(self, index: int) -> int:
        """Return the index in `original` of the character from which `value[index]` comes."""
        return bisect_right(
            range(len(self.original)),
            index,
            key=lambda last_index: len(_fold_text(self.original[: last_index + 1]).value),
        )


def enforce_content_policy(fields: Mapping[str, str | None], *, country_code: str) -> None:
    """Check each text in `fields`, which is keyed by request field path.

    Raises `PaymentOfferError` or `ContactDetailsError` for the first offending field, with the
    offending `phrase` in its params.
    """
    for field, text in fields.items():
        if not text:
            continue
        refuse_payment_offer(text, field=field)
        if phrase := find_contact_details(text, country_code):
            raise ContactDetailsError(
                f"{field} contains contact details", field=field, params={"phrase": phrase}
            )


def refuse_payment_offer(text: str, *, field: str) -> None:
    """Raise `PaymentOfferError` for `field` if `text` offers money for exposure."""
    if phrase := find_payment_offer(text):
        raise PaymentOfferError(
            f"{field} offers payment for exposure", field=field, params={"phrase": phrase}
        )


def refuse_messaging_link(url: str, *, field: str) -> None:
    """Raise `ContactDetailsError` for `field` if `url` opens a chat."""
    if match := re.search(_MESSAGING_LINK, url, re.IGNORECASE):
        raise ContactDetailsError(
            f"{field} is a messaging link", field=field, params={"phrase": match[0]}
        )


def find_payment_offer(text: str) -> str | None:
    """Return the first phrase of `text` that offers money for exposure, as it was typed."""
    folded = _fold_text(text)
    searchable = _mask_matches(HONEST_WORDING, folded.value)
    for match in PAYMENT_OFFER.finditer(searchable):
        if not _is_negated(match):
            return folded.get_original_phrase(*match.span())
    return None


def find_contact_details(text: str, country_code: str) -> str | None:
    """Return an email, phone number, or link or handle to message in `text`, as it was typed.

    `country_code` (ISO 3166-1 alpha-2) decides how numbers without a `+` prefix are read.
    """
    folded = _fold_text(text)
    if match := _WRITTEN_CONTACT.search(folded.value):
        return folded.get_original_phrase(*match.span())
    for number in PhoneNumberMatcher(_mask_matches(_DATE_OR_TIME, folded.value), country_code):
        return folded.get_original_phrase(number.start, number.end)
    return None


def _fold_text(text: str) -> _FoldedText:
    decomposed = unicodedata.normalize("NFKD", _APOSTROPHE.sub("'", text)).casefold()
    for character in set(decomposed):
        if unicodedata.category(character) in _IGNORED_CATEGORIES:
            decomposed = decomposed.replace(character, "")
    return _FoldedText(text, _WHITESPACE.sub(" ", decomposed))


def _mask_matches(pattern: re.Pattern[str], text: str) -> str:
    """Overwrite each match of `pattern`, keeping the indexes of all other characters."""
    return pattern.sub(lambda match: "|" * len(match[0]), text)


def _is_negated(offer: re.Match[str]) -> bool:
    window_start = max(0, offer.start() - _NEGATION_WINDOW_LENGTH)
    return bool(
        NEGATION_BEFORE.search(offer.string, window_start, offer.start())
        or NEGATION_AFTER.match(offer.string, offer.end())
    )
