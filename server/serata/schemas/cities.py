from typing import Annotated
from zoneinfo import ZoneInfo

import phonenumbers
from pydantic import AfterValidator, Field

from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.fields import SINGLE_LINE, CitySlug


def _normalize_country_code(value: str) -> str:
    # The content policy reads local phone numbers by this code.
    country_code = value.strip().upper()
    if country_code not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError(f"{value!r} is not an ISO 3166-1 alpha-2 code")
    return country_code


class NewCity(RequestModel):
    slug: CitySlug
    name: Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
    country_code: Annotated[str, AfterValidator(_normalize_country_code)]
    time_zone: ZoneInfo
    disclosure_hashtag: Annotated[str, Field(pattern=r"^#?\w{1,49}$"), SINGLE_LINE]


class CityView(ResponseModel):
    slug: str
    name: str
    country_code: str
    time_zone: str
    disclosure_hashtag: str

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class CityList(ResponseModel):
    items: list[CityView]
