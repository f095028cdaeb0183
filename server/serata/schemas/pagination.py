from typing import Annotated

from pydantic import Field

from serata.schemas.base import RequestModel, ResponseModel

PageSize = Annotated[int, Field(ge=1, le=50)]


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=500)
    limit: PageSize = 12


class Page(ResponseModel):
    """The base of a list response. A subclass adds `items`."""

    next_cursor: str | None
