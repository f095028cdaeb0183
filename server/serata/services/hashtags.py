"""Hashtags typed as free text."""

import re
import unicodedata

from serata.errors import ApiError

MAX_HASHTAG_COUNT = 20
MAX_HASHTAG_LENGTH = 60

_TOKEN = re.compile(r"[^\s,;#]+")
# Letters, digits, combining marks, "_", and the symbols, modifiers and joiners that form emoji.
_ALLOWED_CATEGORIES = ("L", "N", "M", "Pc", "So", "Sk", "Cf")
_CEDILLA_TO_COMMA = str.maketrans("şţ", "șț")


class InvalidHashtagError(ApiError):
    code = "invalid_hashtag"


class TooManyHashtagsError(ApiError):
    code = "too_many_hashtags"


def parse_hashtags(text: str, *, field: str = "hashtags") -> list[str]:
    """Return the distinct hashtags in `text`, each with "#", in their first spelling and order.

    Raises `InvalidHashtagError` or `TooManyHashtagsError`.
    """
    hashtags_by_key: dict[str, str] = {}
    for token in _TOKEN.findall(unicodedata.normalize("NFC", text)):
        if name := token.rstrip("."):
            _check_name(name, field)
            hashtags_by_key.setdefault(name.casefold().translate(_CEDILLA_TO_COMMA), f"#{name}")
    if len(hashtags_by_key) > MAX_HASHTAG_COUNT:
        raise TooManyHashtagsError(
            f"{field} has {len(hashtags_by_key)} hashtags, more than {MAX_HASHTAG_COUNT}",
            field=field,
            params={"max": MAX_HASHTAG_COUNT},
        )
    return list(hashtags_by_key.values())


def _check_name(name: str, field: str) -> None:
    if len(name) > MAX_HASHTAG_LENGTH or not all(
        unicodedata.category(character).startswith(_ALLOWED_CATEGORIES) for character in name
    ):
        raise InvalidHashtagError(
            f"{field} has a hashtag with punctuation or over {MAX_HASHTAG_LENGTH} characters",
            field=field,
            params={"hashtag": name[:MAX_HASHTAG_LENGTH], "max": MAX_HASHTAG_LENGTH},
        )
