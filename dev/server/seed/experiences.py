"""Scripts that take an experience from publication to its ratings."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.server.seed.context import TIME_ZONE, Account, Script, SeedContext
from dev.server.seed.member_plans import VERIFIED_PARTNERS
from dev.server.seed.plan_types import ExperiencePlan, RequestPlan

DURATION = timedelta(hours=2, minutes=30)
PAST_PUBLICATION_LEAD = timedelta(days=4)
COMPLETE_STORY_COUNT = 3
INCLUDED_BY_TYPE = {
    "dining": "The full menu and drinks",
    "spa": "The treatment, the pool and tea",
    "nightlife": "Entry and three drinks",
    "fashion": "A fitting, prosecco and a silk scarf to keep",
    "wellness": "The class, a mat and tea",
    "events": "Entry, a reserved table and drinks",
}


@dataclass
class _PlayedExperience:
    context: SeedContext
    plan: ExperiencePlan
    start_at: datetime
    published_at: datetime
    # Known once the experience is published.
    id: str = ""

    @property
    def partner(self) -> Account:
        return self.context.accounts[self.plan.partner_key]


def play_experience(context: SeedContext, plan: ExperiencePlan) -> list[Script]:
    if isinstance(plan.start, timedelta):
        start_at = (context.now + plan.start).replace(second=0, microsecond=0)
    else:
        start_at = context.get_local_time(*plan.start)
    is_past = start_at < context.now
    published_at = start_at - PAST_PUBLICATION_LEAD if is_past else context.now - plan.age
    experience = _PlayedExperience(context, plan, start_at, published_at)
    return [
        _play_partner(experience),
        *(_play_request(experience, item, index) for index, item in enumerate(plan.requests)),
    ]


def _play_partner(experience: _PlayedExperience) -> Script:
    context, plan = experience.context, experience.plan
    yield experience.published_at
    experience.id = experience.partner.create("/partner/experiences", **_build_body(experience))[
        "id"
    ]
    context.run_jobs("send_due_invitations")

    yield experience.published_at + timedelta(days=1)
    if plan.is_reported:
        context.accounts["victor"].post(
            f"/experiences/{experience.id}/reports",
            reason="misleading",
            note="The club told me that it's closed for a private party that night.",
        )
    if plan.state == "cancelled":
        experience.partner.post(f"/partner/experiences/{experience.id}/cancel")

    yield experience.start_at + timedelta(hours=44)
    experience.partner.post(f"/partner/experiences/{experience.id}/attendance")


def _build_body(experience: _PlayedExperience) -> dict[str, object]:
    plan = experience.plan
    partner_plan = VERIFIED_PARTNERS[plan.partner_key]
    experience_type = plan.cover.partition("-")[0]
    local_start = experience.start_at.astimezone(TIME_ZONE)
    return {
        "publish": plan.state != "draft",
        "title": plan.title,
        "type": experience_type,
        "description": plan.description,
        "city": partner_plan.city,
        "addressText": "",
        "coverId": experience.partner.upload_image(f"covers/{plan.cover}"),
        "date": local_start.date().isoformat(),
        "startTime": f"{local_start:%H:%M}",
        "endTime": f"{local_start + DURATION:%H:%M}",
        "capacity": plan.capacity,
        "brief": {
            "included": INCLUDED_BY_TYPE[experience_type],
            "rules": "Smart dress. No flash indoors, and please ask before filming other guests.",
            "companionAllowed": experience_type in ("dining", "events"),
            "storiesRequired": COMPLETE_STORY_COUNT,
            "reviewRequired": True,
            "hashtags": f"#{partner_plan.name.replace(' ', '').lower()} #serata",
            "arrivalWindowMin": 15,
        },
    }


def _play_request(experience: _PlayedExperience, plan: RequestPlan, index: int) -> Script:
    requested_at = experience.published_at + timedelta(minutes=40 * (index + 1))
    yield requested_at
    creator = experience.context.accounts[plan.creator_key]
    if plan.outcome == "dismiss":
        _dismiss_invitation(creator, experience.id)
        return
    path = f"/requests/{creator.post(f'/experiences/{experience.id}/requests')['id']}"

    yield requested_at + timedelta(minutes=35)
    if plan.outcome == "withdraw":
        creator.post(f"{path}/withdraw")
    if plan.outcome in ("confirm", "decline"):
        experience.partner.post(f"{path}/{plan.outcome}")
    if plan.outcome == "confirm":
        yield from _play_attendance(experience, plan, creator, path)


def _dismiss_invitation(creator: Account, experience_id: str) -> None:
    for invitation in creator.get("/invitations?limit=50")["items"]:
        if invitation["experienceId"] == experience_id:
            creator.post(f"/invitations/{invitation['id']}/dismiss")


def _play_attendance(
    experience: _PlayedExperience, plan: RequestPlan, creator: Account, path: str
) -> Script:
    start_at = experience.start_at
    yield start_at - timedelta(minutes=90)
    if plan.notice:
        creator.put(f"{path}/notice", notice=plan.notice)

    if plan.arrival_minute is None:
        yield start_at + DURATION
        experience.partner.put(f"{path}/attendance", attendance="no_show")
    else:
        yield start_at + timedelta(minutes=plan.arrival_minute)
        creator.post(f"{path}/check-in")
        yield start_at + timedelta(minutes=plan.arrival_minute + 10)
        experience.partner.put(f"{path}/presence")
        yield from _play_deliverable(experience, plan, creator, path)

    yield start_at + timedelta(days=3)
    if plan.appeal:
        message = "I was there and posted everything in the brief. Could you take another look?"
        creator.post(f"{path}/appeal", message=message)
    yield start_at + timedelta(days=4)
    if plan.appeal in ("upheld", "removed"):
        experience.context.accounts["moderator"].post(
            f"/moderation/appeals/{path.rpartition('/')[2]}/decision",
            outcome=plan.appeal,
            reason="We compared the check-in time and the proof with the venue's account.",
        )


def _play_deliverable(
    experience: _PlayedExperience, plan: RequestPlan, creator: Account, path: str
) -> Script:
    yield experience.start_at + timedelta(hours=14)
    for number in (1, 2, 6, 3)[: plan.story_count]:
        creator.create(
            f"{path}/deliverables/stories", story=creator.upload_image(f"stories/story-{number}")
        )
    if plan.story_count < COMPLETE_STORY_COUNT:
        return
    creator.post(f"{path}/deliverables", reviewUrl=f"https://example.com/reviews/{creator.id}")

    yield experience.start_at + timedelta(hours=40)
    if plan.reject_reason:
        experience.partner.post(
            f"{path}/deliverables/reject",
            contentRating=plan.content_rating,
            reason=plan.reject_reason,
            note="Our hashtag is missing from two of the Stories.",
        )
    elif plan.content_rating:
        experience.partner.post(f"{path}/deliverables/accept", contentRating=plan.content_rating)
