"""Scripts in which members apply, are verified and join a team."""

import re
from datetime import timedelta

from dev.server.fakes import get_text_body
from dev.server.seed import member_plans
from dev.server.seed.context import HISTORY_DAYS, Account, Script, SeedContext, get_credentials
from dev.server.seed.member_plans import CreatorPlan, PartnerPlan
from serata.database import db
from serata.models.user import Language, UserRole
from serata.services.registration import register_user


def play_launch(context: SeedContext) -> Script:
    yield context.now - timedelta(days=HISTORY_DAYS)
    _create_moderator(context)
    for key, creator_plan in member_plans.VERIFIED_CREATORS.items():
        _submit_application(context, key, creator_plan)
        _decide_verification(context, "approve")
    for key, partner_plan in member_plans.VERIFIED_PARTNERS.items():
        _submit_onboarding(context, key, partner_plan)
        _decide_verification(context, "approve")
    context.accounts["creator"].put(
        "/me/preferences",
        interests=member_plans.ALL_INTERESTS.split(),
        extraCities=["cluj-napoca"],
        availability={"weekdays": list(range(7)), "timeFrom": "00:00", "timeTo": "23:59"},
    )
    _join_team(context, "manager", "manager")
    _join_team(context, "doorStaff", "door_staff")


def play_recent_applications(context: SeedContext) -> Script:
    yield context.now - timedelta(days=4)
    _submit_application(context, "rejectedApplicant", member_plans.REJECTED_CREATOR)
    _decide_verification(
        context, "reject", reason="Your profile is private. Make it public and apply again."
    )
    _submit_onboarding(context, "orbit", member_plans.REJECTED_PARTNER)
    _decide_verification(context, "reject", reason="We couldn't find a venue at this address.")

    yield context.now - timedelta(hours=30)
    _submit_onboarding(context, "pendingPartner", member_plans.PENDING_PARTNER)
    for key, plan in member_plans.PENDING_CREATORS.items():
        _submit_application(context, key, plan)

    yield context.now - timedelta(hours=5)
    daria = context.accounts["daria"]
    profile = _build_profile(daria, member_plans.VERIFIED_CREATORS["daria"])
    daria.put("/me/profile", **profile | {"socialHandle": "daria.noteaza", "followers": 11_400})
    context.accounts["partner"].create(
        "/partner/staff/invitations", email="weekend-host@example.com", role="door_staff"
    )


def _create_moderator(context: SeedContext) -> None:
    credentials = get_credentials("moderator")
    with context.app.app_context():
        register_user(
            credentials["email"], credentials["password"], UserRole.MODERATOR, Language.EN
        )
        db.session.commit()
    context.open_account("moderator", "/auth/login")


def _build_profile(account: Account, plan: CreatorPlan) -> dict[str, object]:
    return {
        "displayName": plan.display_name,
        "city": plan.city,
        "socialPlatform": "instagram",
        "socialHandle": plan.handle,
        "followers": plan.follower_count,
        "photos": [account.upload_image(f"portraits/portrait-{plan.portrait_number}")],
    }


def _submit_application(context: SeedContext, key: str, plan: CreatorPlan) -> None:
    account = context.open_account(key, "/auth/register", role="creator")
    account.put(
        "/me/application",
        **_build_profile(account, plan),
        interests=plan.interests.split(),
        acceptsGuidelines=True,
        isAdult=True,
    )


def _submit_onboarding(context: SeedContext, key: str, plan: PartnerPlan) -> None:
    account = context.open_account(key, "/auth/register", role="partner")
    account.put(
        "/me/onboarding",
        name=plan.name,
        type=plan.type,
        city=plan.city,
        addressText=plan.address,
        cover=account.upload_image(f"covers/{plan.cover}"),
        contactRole="General manager",
        website="https://example.com",
        companyNumber="RO12345678",
    )


def _decide_verification(context: SeedContext, decision: str, **body: str) -> None:
    """Decide on the only item in the queue."""
    moderator = context.accounts["moderator"]
    (item,) = moderator.get("/moderation/verifications")["items"]
    moderator.post(f"/moderation/verifications/{item['id']}/{decision}", revision=1, **body)


def _join_team(context: SeedContext, key: str, role: str) -> None:
    email = get_credentials(key)["email"]
    context.accounts["partner"].create("/partner/staff/invitations", email=email, role=role)
    context.run_jobs("send_queued_emails")
    (message,) = [message for message in context.mailer.messages if message["To"] == email]
    (code,) = re.findall(r"\b[A-Z\d]{5}-[A-Z\d]{5}\b", get_text_body(message))
    context.open_account(key, "/auth/register", role="partner").post(
        "/partner/staff/join", code=code
    )
