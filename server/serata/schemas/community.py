from datetime import datetime
from typing import Annotated

from pydantic import Field

from serata.models.community import MAX_POST_LENGTH
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.fields import MULTI_LINE, IdempotencyKey, RecordId, UploadName
from serata.schemas.images import Image
from serata.schemas.pagination import Page


class PostBody(RequestModel):
    idempotency_key: IdempotencyKey
    text: Annotated[str, Field(min_length=1, max_length=MAX_POST_LENGTH), MULTI_LINE]
    photo_id: UploadName | None = None


class PostReceipt(ResponseModel):
    id: RecordId


class CommunityMember(ResponseModel):
    """A creator as other members see them."""

    id: RecordId
    display_name: str
    city_name: str
    photo: Image | None


class PostContent(ResponseModel):
    id: RecordId
    # None for a moderator's post and for an anonymized one.
    author: CommunityMember | None
    is_by_moderator: bool
    text: str
    photo: Image | None
    created_at: datetime


class PostView(PostContent):
    is_reported: bool
    can_report: bool
    can_block: bool
    can_delete: bool


class PostPage(Page):
    items: list[PostView]


class BlockedMemberPage(Page):
    items: list[CommunityMember]
