"""The shape of the demo's experiences."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal


@dataclass(frozen=True)
class RequestPlan:
    """What one creator does. The steps that fall after today have not happened yet."""

    creator_key: str
    outcome: Literal["confirm", "decline", "withdraw", "wait", "dismiss"] = "confirm"
    # Minutes after the start; None for a no-show.
    arrival_minute: int | None = 5
    notice: str | None = None
    story_count: int = 3
    # None leaves submitted proof unrated.
    content_rating: int | None = 5
    reject_reason: str | None = None
    appeal: Literal["open", "upheld", "removed"] | None = None


@dataclass(frozen=True)
class ExperiencePlan:
    partner_key: str
    title: str
    description: str
    # Its name begins with the experience's type.
    cover: str
    # Days from today with a local time, or a distance from now.
    start: tuple[int, str] | timedelta
    capacity: int
    requests: Sequence[RequestPlan] = ()
    state: Literal["draft", "published", "cancelled"] = "published"
    # How long ago a future experience was published.
    age: timedelta = timedelta(days=3)
    is_reported: bool = False
