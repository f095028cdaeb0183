"""Conversion between an experience's instants and the wall clock of its city."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from serata.errors import ApiError


class SkippedLocalTimeError(ApiError):
    """The clocks skip the chosen time when daylight saving begins."""

    code = "skipped_local_time"


class EndEqualsStartError(ApiError):
    code = "end_equals_start"


def resolve_schedule(
    start_date: date, start_time: str, end_time: str, time_zone: ZoneInfo
) -> tuple[datetime, datetime]:
    """Return the start and the end in UTC. An `end_time` before `start_time` is on the next day.

    A time that occurs twice means its first occurrence. Raises `EndEqualsStartError`, or
    `SkippedLocalTimeError` if `start_time` does not occur on `start_date`.
    """
    if end_time == start_time:
        raise EndEqualsStartError(f"end_time equals start_time={start_time}", field="endTime")
    start_at = resolve_local_time(start_date, start_time, time_zone)
    if format_local_time(start_at, time_zone) != start_time:
        raise SkippedLocalTimeError(
            f"start_time={start_time} does not occur on {start_date} in {time_zone}",
            field="startTime",
        )
    end_date = start_date + timedelta(days=1) if end_time < start_time else start_date
    return start_at, resolve_local_time(end_date, end_time, time_zone)


def resolve_local_time(local_date: date, local_time: str, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(local_date, time.fromisoformat(local_time), time_zone).astimezone(UTC)


def format_local_time(instant: datetime, time_zone: ZoneInfo) -> str:
    return f"{instant.astimezone(time_zone):%H:%M}"
