"""An experience's cover and address, or else its partner's. The statement must join `Partner`."""

from sqlalchemy import func

from serata.models.experience import Experience
from serata.models.partner import Partner

COVER_NAME = func.coalesce(Experience.cover_name, Partner.cover_name).label("cover_name")
ADDRESS_TEXT = func.coalesce(Experience.address_text, Partner.address_text).label("address_text")
