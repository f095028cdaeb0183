import pytest

from serata.services.handles import (
    InvalidHandleError,
    NotProfileLinkError,
    SocialHandle,
    SocialPlatform,
    parse_social_handle,
)


@pytest.mark.parametrize("platform", SocialPlatform)
@pytest.mark.parametrize("text", ["ana.pop", " @Ana.Pop ", "@ ana.pop", "\u202a@ana.pop\u202c\n"])
def test_a_typed_handle_takes_the_default_platform(text, platform):
    assert parse_social_handle(text, platform) == SocialHandle(platform, "ana.pop")


@pytest.mark.parametrize("default_platform", SocialPlatform)
@pytest.mark.parametrize(
    ("text", "expected_platform"),
    [
        ("instagram.com/ana.pop?igsh=MWtq&utm_source=qr", SocialPlatform.INSTAGRAM),
        ("Profilul meu: https://www.Instagram.com/Ana.Pop/", SocialPlatform.INSTAGRAM),
        ("instagram.com/ana.pop/profilecard/?igsh=x", SocialPlatform.INSTAGRAM),
        ("instagram.com/@ana.pop", SocialPlatform.INSTAGRAM),
        ("https://www.tiktok.com/@ana.pop?_r=1&_t=ZN-8x", SocialPlatform.TIKTOK),
        ("m.tiktok.com/%40ana.pop/", SocialPlatform.TIKTOK),
    ],
)
def test_a_profile_link_decides_the_platform(text, expected_platform, default_platform):
    assert parse_social_handle(text, default_platform) == SocialHandle(expected_platform, "ana.pop")


@pytest.mark.parametrize(
    "text",
    [
        "instagram.com/share/BBru-DZQXS",
        "instagram.com/p/C1x/",
        "instagram.com/stories/ana.pop/1",
        "instagram.com/explore",
        "https://instagram.com",
        "vm.tiktok.com/ZTR45GpSF/",
        "tiktok.com/@ana.pop/video/73",
        "facebook.com/ana.pop",
        "instagram.com.example.org/ana.pop",
    ],
)
def test_refuses_a_link_that_is_not_a_profile(text):
    with pytest.raises(NotProfileLinkError):
        parse_social_handle(text, SocialPlatform.INSTAGRAM)


@pytest.mark.parametrize("text", ["", "@", "._.", "Ana Pop", "ștefan", "ana@example.com", "a" * 31])
def test_refuses_an_impossible_handle(text):
    with pytest.raises(InvalidHandleError) as raised:
        parse_social_handle(text, SocialPlatform.INSTAGRAM)

    assert raised.value.violations[0].field == "socialHandle"


@pytest.mark.parametrize(
    ("platform", "expected"),
    [
        (SocialPlatform.INSTAGRAM, "https://www.instagram.com/ana.pop"),
        (SocialPlatform.TIKTOK, "https://www.tiktok.com/@ana.pop"),
    ],
)
def test_builds_the_profile_url(platform, expected):
    assert SocialHandle(platform, "ana.pop").profile_url == expected
