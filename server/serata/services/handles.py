"""Instagram and TikTok handles, typed or pasted as a profile link."""

import re
import unicodedata
from dataclasses import dataclass
from urllib.parse import SplitResult, unquote

from serata.errors import ApiError
from serata.models.creator import SocialPlatform
from serata.services.links import find_url, get_domain

_FIELD = "socialHandle"
_HANDLE = re.compile(r"(?=.*[a-z\d])[a-z\d_.]{1,30}", re.ASCII)
_INSTAGRAM_ROUTES = "p|reels?|tv|s|share|stories|explore|accounts|direct|invites"
_PROFILE_PATHS = {
    "instagram.com": (
        SocialPlatform.INSTAGRAM,
        re.compile(
            rf"/(?:_u/)?(?!(?:{_INSTAGRAM_ROUTES})(?:/|$))([^/]+)(?:/profilecard|/reels|/tagged)?/?"
        ),
    ),
    "tiktok.com": (SocialPlatform.TIKTOK, re.compile(r"/@([^/]+)/?")),
}
_PROFILE_URL_PREFIXES = {
    SocialPlatform.INSTAGRAM: "https://www.instagram.com/",
    SocialPlatform.TIKTOK: "https://www.tiktok.com/@",
}


class InvalidHandleError(ApiError):
    code = "invalid_handle"


class NotProfileLinkError(ApiError):
    code = "not_profile_link"


@dataclass(frozen=True)
class SocialHandle:
    """A lower-case `handle` without "@", and its platform."""

    platform: SocialPlatform
    handle: str

    @property
    def profile_url(self) -> str:
        return _PROFILE_URL_PREFIXES[self.platform] + self.handle


def parse_social_handle(text: str, default_platform: SocialPlatform) -> SocialHandle:
    """Read a handle or a profile link. A link's platform overrides `default_platform`.

    Raises `InvalidHandleError` or `NotProfileLinkError`, with `field="socialHandle"`.
    """
    # Copied handles often carry invisible directional marks.
    visible_text = "".join(item for item in text if unicodedata.category(item) != "Cf")
    url = find_url(visible_text)
    platform, typed_handle = _parse_profile_url(url) if url else (default_platform, visible_text)
    handle = typed_handle.strip().lstrip("@ ").rstrip(".").lower()
    if not _HANDLE.fullmatch(handle):
        raise InvalidHandleError(f"{_FIELD} does not match {_HANDLE.pattern}", field=_FIELD)
    return SocialHandle(platform, handle)


def _parse_profile_url(url: SplitResult) -> tuple[SocialPlatform, str]:
    domain = get_domain(url)
    if domain in _PROFILE_PATHS:
        platform, profile_path = _PROFILE_PATHS[domain]
        if match := profile_path.fullmatch(unquote(url.path)):
            return platform, match[1]
    raise NotProfileLinkError(f"{_FIELD} is not a profile on {list(_PROFILE_PATHS)}", field=_FIELD)
