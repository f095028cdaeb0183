import uuid

import pytest

from serata.models.community import PostState
from serata.services.posts import anonymize_posts
from tests.support.client import get_error, get_field_errors
from tests.support.community_factories import create_post
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_creator, create_moderator, create_upload
from tests.support.statements import count_statements


def build_body(**fields):
    return {"idempotencyKey": str(uuid.uuid4()), "text": "Ce seară! 🍷", **fields}


def list_posts(caller):
    return caller.get("/community/posts").json["items"]


def list_texts(caller):
    return [post["text"] for post in list_posts(caller)]


def test_members_see_a_new_post_with_its_author_and_photo(client):
    author = create_creator(display_name="Ioana M.")
    photo_id = create_upload(author)

    client.sign_in(author).post("/community/posts", build_body(photoId=photo_id))

    (post,) = list_posts(client.sign_in(create_creator()))
    assert (post["text"], post["photo"]["id"]) == ("Ce seară! 🍷", photo_id)
    assert post["author"] == {
        "id": str(author.user_id),
        "displayName": "Ioana M.",
        "cityName": "București",
        "photo": None,
    }


def test_parallel_retries_create_one_post(client):
    caller, body = client.sign_in(create_creator()), build_body()

    responses = run_in_parallel([lambda: caller.post("/community/posts", body)] * 6)

    (post,) = list_posts(caller)
    assert [response.json for response in responses] == [{"id": post["id"]}] * 6


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [(" \n", "required"), ("🍷" * 1001, "too_long"), ("Plătim 200 lei", "payment_offer")],
    ids=["blank", "too-long", "payment-offer"],
)
def test_refuses_invalid_text(client, text, expected_code):
    caller = client.sign_in(create_creator())

    response = caller.post("/community/posts", build_body(text=text))

    assert get_field_errors(response) == {"text": expected_code}
    assert list_posts(caller) == []


@pytest.mark.parametrize("text", ["🍷" * 1000, "Photographer: 0712 034 567"], ids=["max", "phone"])
def test_accepts_text(client, text):
    caller = client.sign_in(create_creator())

    caller.post("/community/posts", build_body(text=text))

    assert list_texts(caller) == [text]


def test_refuses_another_members_photo(client):
    body = build_body(photoId=create_upload(create_creator()))

    response = client.sign_in(create_creator()).post("/community/posts", body)

    assert get_field_errors(response) == {"photoId": "unknown_upload"}


def test_pages_visible_posts_newest_first(client):
    for text in "abc":
        create_post(text=text)
    create_post(state=PostState.HIDDEN)
    caller = client.sign_in(create_creator())

    first_page = caller.get("/community/posts", limit=2).json
    second_page = caller.get("/community/posts", limit=2, cursor=first_page["nextCursor"]).json

    assert [post["text"] for post in first_page["items"] + second_page["items"]] == ["c", "b", "a"]
    assert second_page["nextCursor"] is None


def test_says_what_the_viewer_may_do(client):
    viewer = create_creator()
    for author in (create_moderator(), create_creator(), viewer):
        create_post(author)

    flags = [
        [name for name, value in post.items() if value is True]
        for post in list_posts(client.sign_in(viewer))
    ]

    assert flags == [["canDelete"], ["canReport", "canBlock"], ["isByModerator", "canReport"]]


def test_deleting_clears_the_content_and_can_be_repeated(client):
    author = create_creator()
    post = create_post(author, photo_name=create_upload(author), report_count=1)
    caller = client.sign_in(author)

    statuses = [caller.delete(f"/community/posts/{post.id}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_posts(caller) == []
    assert (post.text, post.photo_name, post.report_count) == ("", None, 0)


def test_deleting_another_members_post_returns_404(client):
    response = client.sign_in(create_creator()).delete(f"/community/posts/{create_post().id}")

    assert get_error(response) == (404, "not_found")


def test_an_anonymized_post_keeps_only_its_text(client):
    author = create_creator()
    create_post(author, text="Still useful", photo_name=create_upload(author))

    anonymize_posts(author.user_id)

    (post,) = list_posts(client.sign_in(create_creator()))
    assert (post["text"], post["author"], post["photo"]) == ("Still useful", None, None)


def test_a_block_hides_posts_in_both_directions_only(client):
    blocker, blocked = create_creator(), create_creator()
    create_post(blocker, text="blocker")
    create_post(blocked, text="blocked")

    client.sign_in(blocker).put(f"/community/blocks/{blocked.user_id}")

    assert list_texts(client.sign_in(blocker)) == ["blocker"]
    assert list_texts(client.sign_in(blocked)) == ["blocked"]
    assert list_texts(client.sign_in(create_creator())) == ["blocked", "blocker"]


def test_only_the_blocker_lists_and_lifts_a_block(client):
    blocker, blocked = create_creator(), create_creator(display_name="Radu P.")
    create_post(blocked, text="blocked")
    blocker_client, blocked_client = client.sign_in(blocker), client.sign_in(blocked)
    for _ in range(2):
        blocker_client.put(f"/community/blocks/{blocked.user_id}")

    blocked_client.delete(f"/community/blocks/{blocker.user_id}")
    members = blocker_client.get("/community/blocks").json["items"]
    assert [member["displayName"] for member in members] == ["Radu P."]
    assert blocked_client.get("/community/blocks").json["items"] == []

    blocker_client.delete(f"/community/blocks/{blocked.user_id}")
    assert list_texts(blocker_client) == ["blocked"]


def test_cannot_block_oneself_a_moderator_or_a_member_without_posts(client):
    viewer, moderator = create_creator(), create_moderator()
    create_post(viewer)
    create_post(moderator)
    caller = client.sign_in(viewer)

    member_ids = [viewer.user_id, moderator.id, create_creator().user_id]
    statuses = [caller.put(f"/community/blocks/{key}").status_code for key in member_ids]

    assert statuses == [404, 404, 404]


@pytest.mark.parametrize("path", ["/community/posts", "/community/blocks"])
def test_statement_count_does_not_grow_with_the_list(client, path):
    caller = client.sign_in(create_creator())
    for _ in range(4):
        create_post()
        caller.put(f"/community/blocks/{create_post().author_id}")

    assert count_statements(lambda: caller.get(path)) == 2
