"""Field types that several bodies share."""

import re
import unicodedata
from typing import Annotated

from pydantic import (
    AfterValidator,
    BeforeValidator,
    EmailStr,
    Field,
    PlainSerializer,
    WithJsonSchema,
)

RECORD_ID_PATTERN = r"[1-9][0-9]{0,17}"
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\u200b\ufeff]")


def _normalize_paragraph(value: object) -> object:
    if not isinstance(value, str):
        return value
    text = unicodedata.normalize("NFC", "\n".join(value.splitlines()))
    return _CONTROL_CHARACTERS.sub("", text).strip()


def _normalize_line(value: object) -> object:
    text = _normalize_paragraph(value)
    return " ".join(text.split()) if isinstance(text, str) else text


# Put these after the length limits, so that the limits apply to the normalized text:
# `Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]`. Lengths count code points.
SINGLE_LINE = BeforeValidator(_normalize_line)
MULTI_LINE = BeforeValidator(_normalize_paragraph)

# An integer in Python and a string on the wire.
RecordId = Annotated[
    int,
    Field(gt=0, lt=10**18),
    PlainSerializer(str, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": f"^{RECORD_ID_PATTERN}$"}),
]
IdempotencyKey = Annotated[str, Field(pattern=r"^[0-9a-fA-F-]{36}$")]
UploadName = Annotated[str, Field(pattern=r"^[0-9a-f]{32}-[0-9a-f]{6}$")]
CitySlug = Annotated[str, Field(pattern=r"^[a-z0-9-]{1,40}$")]
Email = Annotated[EmailStr, AfterValidator(str.lower), SINGLE_LINE]
NewPassword = Annotated[str, Field(min_length=10, max_length=128)]
ExistingPassword = Annotated[str, Field(min_length=1, max_length=128)]
ModeratorReason = Annotated[str, Field(min_length=1, max_length=500), MULTI_LINE]
