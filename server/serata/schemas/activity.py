from datetime import datetime
from typing import Annotated

from pydantic import Field

from serata.models.notification import NotificationKind
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.fields import RecordId
from serata.schemas.images import Image
from serata.schemas.pagination import Page


class ActivityExperience(ResponseModel):
    id: RecordId
    title: str
    partner_name: str
    cover: Image | None
    start_at: datetime
    time_zone: str
    is_cancelled: bool


class ActivityItem(ResponseModel):
    id: RecordId
    kind: NotificationKind
    created_at: datetime
    is_read: bool
    experience: ActivityExperience | None
    request_id: RecordId | None
    ticket_id: RecordId | None
    # The creator of `request_id`, unless their account is deleted.
    creator_name: str | None
    params: dict[str, str]


class ActivityPage(Page):
    items: list[ActivityItem]


class ActivityAlert(ResponseModel):
    item: ActivityItem | None


class UnreadCount(ResponseModel):
    """Stops at 100."""

    count: int


class ActivityReadBody(RequestModel):
    last_id: RecordId


class PushTokenBody(RequestModel):
    push_token: Annotated[str, Field(pattern=r"^[!-~]{1,512}$")]
