"""Canonical forms of pasted Story and review links. Nothing here fetches a link."""

import re
from hashlib import sha256
from urllib.parse import SplitResult, parse_qs, urlsplit

from serata.errors import ApiError

MAX_URL_LENGTH = 2000

_HOST = r"(?:[^\W_][\w-]{0,62}\.){1,8}[^\W\d_]{2,24}"
_URL_CHARACTER = r"[\w\-.~:/?#\[\]@!$&'()*+,;=%|]"
_URL_WITH_SCHEME = re.compile(rf"https?://{_URL_CHARACTER}+", re.IGNORECASE)
# Without a scheme, only a path or "www." tells a link from a handle such as "ana.pop".
_URL_WITHOUT_SCHEME = re.compile(
    rf"(?<![\w.@/-])(?:{_HOST}/|www\.{_HOST}){_URL_CHARACTER}*", re.IGNORECASE
)
_TRAILING_PUNCTUATION = ".,;:!?'*]"
_TRACKING_PARAMETER = re.compile(r"(?:utm_\w+|igsh|igshid|fbclid|gclid|mibextid|g_st|_r|_t)(?:=|$)")

# The paths of published content, as opposed to profiles, by domain.
_STORY_PATHS = {
    "instagram.com": re.compile(r"/(?:[\w.]+/)?(?:stories|s|share|p|reels?)/."),
    "tiktok.com": re.compile(r"/(?:@[\w.]+/(?:video|photo|story)/|t/)?\w+$"),
    "facebook.com": re.compile(r"/(?:[\w.]+/)?(?:stories|share|reel|posts|videos)/.|/story\.php"),
    "fb.watch": re.compile(r"/."),
}
# The query parameters that tell two Stories with one path apart.
_MEDIA_ID_PARAMETERS = ("story_media_id", "story_fbid")
_MEDIA_ID_PATH = re.compile(r"/(?:stories/[\w.]+|@[\w.]+/(?:video|photo|story))/(\d+)")


class InvalidLinkError(ApiError):
    code = "invalid_link"


class NotStoryLinkError(ApiError):
    """The link is not content on Instagram, TikTok or Facebook."""

    code = "not_story_link"


def normalize_review_url(text: str, *, field: str = "reviewUrl") -> str:
    """Return the web link in `text` without tracking parameters. Raises `InvalidLinkError`."""
    return _require_url(text, field).geturl()


def normalize_story_url(text: str, *, field: str = "url") -> str:
    """Return the Story link in `text`. Raises `InvalidLinkError` or `NotStoryLinkError`."""
    url = _require_url(text, field)
    url = url._replace(scheme="https", path=url.path.rstrip("/"), fragment="")
    domain = get_domain(url)
    if domain not in _STORY_PATHS or not _STORY_PATHS[domain].match(url.path):
        raise NotStoryLinkError(f"{field} is not content on {list(_STORY_PATHS)}", field=field)
    return url.geturl()


def compute_story_key(story_url: str) -> str:
    """Return 64 hex digits that are equal for all links to one Story.

    Requires a `story_url` from `normalize_story_url`.
    """
    url = urlsplit(story_url)
    return sha256(f"{get_domain(url)} {_find_media_id(url) or url.path}".encode()).hexdigest()


def find_url(text: str) -> SplitResult | None:
    """Return the first HTTP or HTTPS link in `text`, if its host is a plain domain name."""
    if match := _URL_WITH_SCHEME.search(text):
        link = match[0]
    elif match := _URL_WITHOUT_SCHEME.search(text):
        link = f"https://{match[0]}"
    else:
        return None
    try:
        url = urlsplit(_strip_trailing_punctuation(link))
    except ValueError:
        return None
    if not re.fullmatch(_HOST, url.netloc):
        return None
    parameters = [item for item in url.query.split("&") if not _TRACKING_PARAMETER.match(item)]
    return url._replace(netloc=url.netloc.lower(), query="&".join(parameters))


def get_domain(url: SplitResult) -> str:
    """Return the last two labels of the host of `url`, such as `tiktok.com`."""
    return ".".join(url.netloc.split(".")[-2:])


def _require_url(text: str, field: str) -> SplitResult:
    url = find_url(text)
    if url is None or len(url.geturl()) > MAX_URL_LENGTH:
        raise InvalidLinkError(
            f"{field} holds no web link of at most {MAX_URL_LENGTH} characters", field=field
        )
    return url


def _strip_trailing_punctuation(link: str) -> str:
    """Remove the punctuation of the surrounding sentence, keeping balanced parentheses."""
    return link.rstrip(_TRAILING_PUNCTUATION if "(" in link else f"{_TRAILING_PUNCTUATION})")


def _find_media_id(url: SplitResult) -> str | None:
    parameters = parse_qs(url.query)
    for name in _MEDIA_ID_PARAMETERS:
        if name in parameters:
            # Instagram may append "_<account id>".
            return parameters[name][0].partition("_")[0]
    match = _MEDIA_ID_PATH.fullmatch(url.path)
    return match[1] if match else None
