"""The Creator Rating Score, in exact arithmetic."""

from dataclasses import dataclass
from decimal import Decimal

from serata.models.access_request import Attendance

MISSED_CONTENT_RATING = 1

_PUNCTUALITY_POINTS = {Attendance.ON_TIME: 5, Attendance.LATE: 3}
_PRESENCE_POINTS = 5


@dataclass(frozen=True, slots=True)
class Points:
    """The sums of the points of `rated_count` experiences."""

    rated_count: int = 0
    punctuality: int = 0
    presence: int = 0
    content: int = 0

    def __add__(self, other: "Points") -> "Points":
        return Points(
            self.rated_count + other.rated_count,
            self.punctuality + other.punctuality,
            self.presence + other.presence,
            self.content + other.content,
        )

    def compute_score(self) -> Decimal | None:
        return self._compute_mean(3 * self.punctuality + 3 * self.presence + 4 * self.content)

    def compute_scores(self) -> dict[str, Decimal | None]:
        """Return the score and the three sub-scores by their column names."""
        return {
            "score": self.compute_score(),
            "punctuality": self._compute_mean(10 * self.punctuality),
            "presence": self._compute_mean(10 * self.presence),
            "content": self._compute_mean(10 * self.content),
        }

    def _compute_mean(self, total_tenths: int) -> Decimal | None:
        """Return the mean per experience, rounded half up to one decimal, or None if unrated."""
        if self.rated_count == 0:
            return None
        tenths = (2 * total_tenths + self.rated_count) // (2 * self.rated_count)
        return Decimal(tenths).scaleb(-1)


def compute_points(attendance: Attendance | None, content_rating: int | None) -> Points:
    """Return the points of one experience, which are empty until it is rated."""
    if attendance is Attendance.NO_SHOW:
        return Points(1, 0, 0, MISSED_CONTENT_RATING)
    if attendance is None or content_rating is None:
        return Points()
    return Points(1, _PUNCTUALITY_POINTS[attendance], _PRESENCE_POINTS, content_rating)
