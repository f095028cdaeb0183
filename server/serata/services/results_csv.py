"""A partner's results as a CSV file that Excel opens correctly."""

import csv
import io
import re
from collections.abc import Iterable

from serata.models.user import Language
from serata.schemas.results import ExperienceResult

# Without it Excel reads the file in the system's code page.
_BYTE_ORDER_MARK = "\ufeff"
# Excel in another locale starts a cell at the other delimiter, even inside quotes.
_FORMULA_START = re.compile(r'(^|[,;])(?=[\s"]*[=+\-@＝＋－＠])')
# Excel splits on the locale's list separator, which is ";" where the decimal mark is a comma.
_DELIMITERS = {Language.EN: ",", Language.RO: ";"}
_HEADERS = {
    Language.EN: "Date,Experience,Invited,Requested,Confirmed,Attended,Delivered",
    Language.RO: "Data,Experiență,Invitații,Cereri,Confirmați,Prezenți,Au livrat",
}


def render_results_csv(results: Iterable[ExperienceResult], language: Language) -> str:
    output = io.StringIO()
    output.write(_BYTE_ORDER_MARK)
    writer = csv.writer(output, delimiter=_DELIMITERS[language])
    writer.writerow(_HEADERS[language].split(","))
    writer.writerows(
        [
            result.date,
            _escape_formulas(result.title),
            result.invited_count,
            result.requested_count,
            result.confirmed_count,
            result.attended_count,
            result.delivered_count,
        ]
        for result in results
    )
    return output.getvalue()


def _escape_formulas(text: str) -> str:
    return _FORMULA_START.sub(r"\1'", text)
