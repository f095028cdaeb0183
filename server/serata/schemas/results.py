import datetime as dt

from pydantic import Field

from serata.models.user import Language
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.partner_experiences import LocalDate


class ResultsQuery(RequestModel):
    """The experiences that start on these days, both included, in their own cities."""

    from_date: LocalDate = Field(alias="from")
    to_date: LocalDate = Field(alias="to")


class ResultsExportQuery(ResultsQuery):
    language: Language


class Funnel(ResponseModel):
    invited_count: int
    requested_count: int
    confirmed_count: int
    attended_count: int
    delivered_count: int


class ExperienceResult(Funnel):
    title: str
    date: dt.date


class Results(Funnel):
    experience_count: int
    no_show_count: int


class ResultsFile(ResponseModel):
    name: str
    mime_type: str
    content: str
