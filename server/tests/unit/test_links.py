import pytest

from serata.services.links import (
    InvalidLinkError,
    NotStoryLinkError,
    compute_story_key,
    normalize_review_url,
    normalize_story_url,
)

STORY_URL = "https://www.instagram.com/stories/ana.pop/4182571510642245632"
HIGHLIGHT_URL = "instagram.com/s/aGlnaGxpZ2h0OjE3OTYx"
LONG_REVIEW_URL = "google.com/maps/reviews/data=!4m8!14m7!1m6" + "!2m1!1s0x0:0x4f2a@1%7C" * 12


def compute_pasted_story_key(text):
    return compute_story_key(normalize_story_url(text))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (f"{STORY_URL}?utm_source=ig_story_item_share&igsh=MWtq", STORY_URL),
        (f"  {STORY_URL}/\n", STORY_URL),
        (f"Uite story-ul meu ({STORY_URL}).", STORY_URL),
        (f"Gata:{STORY_URL}🎉", STORY_URL),
        ("HTTP://WWW.Instagram.com/stories/ana.pop/4182571510642245632#x", STORY_URL),
        (
            f"{HIGHLIGHT_URL}?story_media_id=33&igsh=x",
            f"https://{HIGHLIGHT_URL}?story_media_id=33",
        ),
        ("vm.tiktok.com/ZTR45GpSF/", "https://vm.tiktok.com/ZTR45GpSF"),
        ("tiktok.com/@ana.pop/video/73?_r=1&_t=ZN", "https://tiktok.com/@ana.pop/video/73"),
        ("m.facebook.com/stories/12/Uz==/?mibextid=w", "https://m.facebook.com/stories/12/Uz=="),
        ("fb.watch/aB3-x/", "https://fb.watch/aB3-x"),
    ],
)
def test_normalizes_a_story_url(text, expected):
    assert normalize_story_url(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "https://instagram.com.example.org/stories/a/1",
        "https://notinstagram.com/stories/a/1",
        "https://example.org/instagram.com/stories/a/1",
        "https://www.instagram.com/",
        "instagram.com/ana.pop",
        "tiktok.com/@ana.pop",
    ],
)
def test_refuses_a_link_that_is_not_a_story(text):
    with pytest.raises(NotStoryLinkError):
        normalize_story_url(text)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (f"{STORY_URL}?igsh=a", f"{STORY_URL}/?igsh=b"),
        (STORY_URL, "instagram.com/stories/Ana.Pop/4182571510642245632?hl=ro"),
        (STORY_URL, f"{HIGHLIGHT_URL}?story_media_id=4182571510642245632_99"),
        ("tiktok.com/@ana.pop/video/73?lang=ro", "https://m.tiktok.com/@ana.pop/video/73"),
        ("vm.tiktok.com/ZTR45GpSF/", "https://vm.tiktok.com/ZTR45GpSF"),
    ],
)
def test_links_to_one_story_share_a_key(first, second):
    assert compute_pasted_story_key(first) == compute_pasted_story_key(second)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (STORY_URL, f"{STORY_URL}1"),
        (f"{HIGHLIGHT_URL}?story_media_id=1", f"{HIGHLIGHT_URL}?story_media_id=2"),
        ("facebook.com/story.php?story_fbid=1&id=9", "facebook.com/story.php?story_fbid=2&id=9"),
        ("vm.tiktok.com/ZTR45GpSF", "vm.tiktok.com/ZTR45GpSf"),
        ("instagram.com/stories/ana.pop/73", "tiktok.com/@ana.pop/video/73"),
    ],
)
def test_links_to_different_stories_have_different_keys(first, second):
    assert compute_pasted_story_key(first) != compute_pasted_story_key(second)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Uite: https://maps.app.goo.gl/AbC123.", "https://maps.app.goo.gl/AbC123"),
        ("„maps.app.goo.gl/AbC123?g_st=ic”", "https://maps.app.goo.gl/AbC123"),
        (LONG_REVIEW_URL, f"https://{LONG_REVIEW_URL}"),
        ("http://example.org/r/?id=7&utm_medium=a#r2", "http://example.org/r/?id=7#r2"),
        ("https://example.org/Lumen_(Iași)", "https://example.org/Lumen_(Iași)"),
        ("www.example.org", "https://www.example.org"),
    ],
)
def test_normalizes_a_review_url(text, expected):
    assert normalize_review_url(text) == expected


@pytest.mark.parametrize(
    ("normalize_url", "expected_field"),
    [(normalize_story_url, "url"), (normalize_review_url, "reviewUrl")],
)
@pytest.mark.parametrize(
    "text",
    [
        "",
        "ana.pop",
        "am lăsat recenzia",
        "javascript:alert(1)",
        "javascript://example.org/%0Aalert(1)",
        "file:///x",
        "ftp://example.org/review",
        "https://",
        "https://[example.org/",
        "https://localhost/review",
        "https://192.0.2.1/review",
        "https://instagram.com@example.org/stories/a/1",
        pytest.param(STORY_URL + "1" * 2000, id="too-long"),
    ],
)
def test_refuses_text_without_a_web_link(normalize_url, expected_field, text):
    with pytest.raises(InvalidLinkError) as raised:
        normalize_url(text)

    assert raised.value.violations[0].field == expected_field
