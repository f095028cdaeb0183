"""Scripts of posts, reports, a suspension and help tickets."""

from datetime import timedelta

from dev.server.seed.context import Script, SeedContext

# Hours ago, the author's key, the text and the photo.
POSTS = [
    (150, "moderator", "Welcome to our new members. Be on time, be honest, and enjoy it.", None),
    (98, "radu", "Screenshot your Stories the same night. Links expire after a day.", None),
    (52, "sofia", "Still thinking about the lantern pool at Aria. Go early.", "covers/spa-1"),
    (27, "creator", "What do you use for low light? Candlelit rooms defeat my phone.", None),
    (3, "mara", "Scallops at the chef's counter. Ask for the seat by the pass.", "covers/dining-2"),
]


def play_posts(context: SeedContext) -> Script:
    yield context.now - timedelta(days=8)
    moderator = context.accounts["moderator"]
    removed_post_id = _create_reported_post(
        context, "suspendedCreator", "Follow me and I follow back! Everyone, every day!", 3
    )
    moderator.post(
        f"/moderation/reported-posts/{removed_post_id}/remove", reason="Follow-for-follow spam."
    )
    moderator.post(
        f"/moderation/members/{context.accounts['suspendedCreator'].id}/suspend",
        reason="Repeated spam in Community after a warning.",
    )
    _create_reported_post(context, "victor", "Vote for my reel in the city awards, please!", 3)
    _create_reported_post(context, "daria", "Anyone else going to the spring design fair?", 1)

    former_member = context.accounts["former"]
    former_member.create("/community/posts", text="Moving abroad. Thank you for the evenings!")
    former_member.delete("/me")

    for hour_count, author_key, text, photo in POSTS:
        yield context.now - timedelta(hours=hour_count)
        author = context.accounts[author_key]
        author.create("/community/posts", text=text, photoId=photo and author.upload_image(photo))


def play_tickets(context: SeedContext) -> Script:
    yield context.now - timedelta(days=6)
    creator, moderator = context.accounts["creator"], context.accounts["moderator"]
    closed = creator.create(
        "/tickets", subject="Wrong city", body="Never mind, I found the setting."
    )
    answered = creator.create(
        "/tickets", subject="Can I bring a friend?", body="How do I know if a plus-one is welcome?"
    )

    yield context.now - timedelta(days=5)
    moderator.post(f"/moderation/tickets/{closed['id']}/close", reason="Solved by the member.")
    moderator.post(
        f"/moderation/tickets/{answered['id']}/answer",
        answer="Each experience says so under what's included, and your brief repeats it.",
    )

    yield context.now - timedelta(hours=7)
    context.accounts["partner"].create(
        "/tickets",
        subject="A second location",
        body="We open in Cluj-Napoca in spring. Can we publish there from this account?",
    )


def _create_reported_post(
    context: SeedContext, author_key: str, text: str, report_count: int
) -> str:
    post_id: str = context.accounts[author_key].create("/community/posts", text=text)["id"]
    for reporter_key in ("mara", "radu", "sofia")[:report_count]:
        context.accounts[reporter_key].post(f"/community/posts/{post_id}/reports", reason="spam")
    return post_id
