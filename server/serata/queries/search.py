import re

LIKE_ESCAPE = "/"


def escape_like_pattern(text: str) -> str:
    """Make `%` and `_` in `text` literal, for a LIKE with `escape=LIKE_ESCAPE`."""
    return re.sub(f"[%_{LIKE_ESCAPE}]", rf"{LIKE_ESCAPE}\g<0>", text)
