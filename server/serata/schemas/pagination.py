from pydantic import Field

from serata.schemas.base import RequestModel, ResponseModel


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=12, ge=1, le=50)


class Page(ResponseModel):
    """The base of a list response. A subclass adds `items`."""

    next_cursor: str | None
