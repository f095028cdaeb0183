"""One account of each role that has used every feature, through the API.

Every personal text of an account contains that account's marker, so that a test can search for it.
"""

import re
import uuid
from dataclasses import dataclass, field
from datetime import timedelta

from dev.server.fakes import get_text_body
from serata.database import db
from serata.job_runner import load_jobs
from serata.models.experience import Experience
from serata.models.user import Language, UserRole
from serata.runtime import get_now
from serata.services.erasure import erase_deleted_accounts
from serata.services.mail import send_queued_emails
from serata.services.registration import register_user
from tests.support.accounts import APPLICATION_BODY, ONBOARDING_BODY, decide_submission
from tests.support.client import ApiClient, run_job
from tests.support.community_factories import create_post
from tests.support.experiences import post_experience
from tests.support.factories import PASSWORD, create_creator, create_experience, create_partner
from tests.support.images import create_png, upload_file
from tests.support.mail import deliver_emails


class StrictClient(ApiClient):
    """Fails on a refusal, so that no step is skipped unnoticed."""

    def send_request(self, method, path, **options):
        response = super().send_request(method, path, **options)
        assert response.status_code < 300, (method, path, response.text)
        return response


@dataclass
class FilledAccount:
    user_id: int
    marker: str
    client: StrictClient
    texts: list[str] = field(default_factory=list)
    upload_names: list[str] = field(default_factory=list)

    @property
    def email(self):
        return f"{self.marker}@example.com"

    def create_text(self, label):
        self.texts.append(f"{self.marker}_{label}")
        return self.texts[-1]

    def upload_photo(self):
        image = create_png((self.user_id % 256, 40 * len(self.upload_names), 0))
        self.upload_names.append(upload_file(self.client, image).json["id"])
        return self.upload_names[-1]


def fill_accounts(app, clock):
    """Return the accounts by the names `creator`, `owner`, `manager` and `moderator`."""
    creator = _register_account(app, "zqcreator", UserRole.CREATOR)
    owner = _register_account(app, "zqowner", UserRole.PARTNER)
    manager = _register_account(app, "zqmanager", UserRole.PARTNER)
    moderator = _register_account(app, "zqmoderator", UserRole.MODERATOR)
    accounts = {"creator": creator, "owner": owner, "manager": manager, "moderator": moderator}

    _verify_creator(creator, moderator)
    _verify_partner(owner, moderator)
    _invite_staff(owner, manager, moderator)
    _use_community(app, creator, moderator)
    accepted_id = _complete_attendance(creator, owner, clock)
    owner.client.post(f"/requests/{accepted_id}/deliverables/accept", {"contentRating": 5})
    rejected_id = _complete_attendance(creator, owner, clock)
    _reject_and_appeal(creator, owner, moderator, rejected_id)
    _exclude_creator(creator, moderator)
    for account in accounts.values():
        _use_account_features(account, moderator)
    run_jobs()
    # This leaves a search index task pending.
    create_creator()
    return accounts


def run_jobs():
    """Run every job except erasure and sending mail, which leaves the outbox filled."""
    for job in load_jobs().values():
        if job.run_batch not in (erase_deleted_accounts, send_queued_emails):
            run_job(job.run_batch)


def _create_key():
    return {"idempotencyKey": str(uuid.uuid4())}


def _register_account(app, marker, role):
    user = register_user(f"{marker}@example.com", PASSWORD, role, Language.EN)
    return FilledAccount(user.id, marker, StrictClient(app, ApiClient(app).sign_in(user).token))


def _verify_creator(creator, moderator):
    profile = {
        "displayName": creator.create_text("name"),
        "socialHandle": creator.create_text("handle"),
        "photos": [creator.upload_photo()],
    }
    creator.client.put("/me/application", APPLICATION_BODY | profile)
    decide_submission(moderator.client, reason=creator.create_text("rejection"))
    creator.client.put("/me/application", APPLICATION_BODY | profile)
    decide_submission(moderator.client)
    change = {"city": "bucuresti", "followers": 1, "socialHandle": creator.create_text("new")}
    creator.client.put("/me/profile", profile | change)


def _verify_partner(owner, moderator):
    partner = {
        "name": owner.create_text("venue"),
        "addressText": owner.create_text("address"),
        "contactRole": owner.create_text("role"),
        "website": f"example.com/{owner.create_text('website')}",
        "companyNumber": owner.create_text("company"),
        "cover": owner.upload_photo(),
    }
    owner.client.put("/me/onboarding", ONBOARDING_BODY | partner)
    decide_submission(moderator.client)


def _invite_staff(owner, manager, uninvolved_account):
    for account in (uninvolved_account, manager):
        body = _create_key() | {"email": account.email, "role": "manager"}
        owner.client.post("/partner/staff/invitations", body)
    message = next(message for message in deliver_emails() if message["To"] == manager.email)
    code = re.search(r"\b[A-Z\d]{5}-[A-Z\d]{5}\b", get_text_body(message))[0]
    manager.client.post("/partner/staff/join", {"code": code})


def _publish_experience(owner):
    post_experience(owner.client, title=owner.create_text("draft"))
    brief = {
        "included": owner.create_text("included"),
        "rules": owner.create_text("rules"),
        "hashtags": owner.create_text("hashtag"),
    }
    response = post_experience(
        owner.client,
        publish=True,
        date=str(get_now().date() + timedelta(days=1)),
        description=owner.create_text("description"),
        addressText=owner.create_text("terrace"),
        coverId=owner.upload_photo(),
        brief=brief,
    )
    run_jobs()
    return response.json["id"]


def _confirm_creator(creator, owner, experience_id):
    request_id = creator.client.post(f"/experiences/{experience_id}/requests").json["id"]
    run_jobs()
    owner.client.post(f"/requests/{request_id}/confirm")
    report = {"reason": "other", "note": creator.create_text("experience_report")}
    creator.client.post(f"/experiences/{experience_id}/reports", report)
    return request_id


def _use_community(app, creator, moderator):
    neighbor = create_creator()
    post = create_post(neighbor)
    for account in (creator, moderator):
        body = _create_key() | {"text": "A fine evening.", "photoId": account.upload_photo()}
        account.client.post("/community/posts", body)
        report = {"reason": "other", "note": account.create_text("post_report")}
        account.client.post(f"/community/posts/{post.id}/reports", report)
    neighbor_client = StrictClient(app, ApiClient(app).sign_in(neighbor).token)
    neighbor_client.put(f"/community/blocks/{creator.user_id}")
    creator.client.put(f"/community/blocks/{neighbor.user_id}")


def _complete_attendance(creator, owner, clock):
    """Take a new experience as far as submitted proof, and return the request's id."""
    experience_id = _publish_experience(owner)
    request_id = _confirm_creator(creator, owner, experience_id)
    path = f"/requests/{request_id}"
    clock.set_time(db.session.get(Experience, experience_id).start_at)
    creator.client.post(f"{path}/check-in")
    links = [f"instagram.com/stories/{creator.marker}_handle/{index}" for index in (1, 2)]
    submission = {
        "stories": [creator.upload_photo(), *links],
        "reviewUrl": f"https://example.com/{creator.create_text('review')}",
    }
    creator.client.post(f"{path}/deliverables", submission)
    clock.advance_time(timedelta(hours=2))
    owner.client.put(f"{path}/presence")
    owner.client.post(f"/partner/experiences/{experience_id}/attendance")
    return request_id


def _reject_and_appeal(creator, owner, moderator, request_id):
    path = f"/requests/{request_id}"
    rejection = {"contentRating": 2, "reason": "missing_story", "note": creator.create_text("note")}
    owner.client.post(f"{path}/deliverables/reject", rejection)
    creator.client.post(f"{path}/appeal", {"message": creator.create_text("appeal")})
    decision = {"outcome": "upheld", "reason": creator.create_text("decision")}
    moderator.client.post(f"/moderation/appeals/{request_id}/decision", decision)


def _exclude_creator(creator, moderator):
    experience = create_experience(create_partner(), start_at=get_now() + timedelta(days=60))
    body = {"creatorId": str(creator.user_id), "reason": creator.create_text("exclusion")}
    moderator.client.post(f"/moderation/matching/{experience.id}/exclusions", body)


def _use_account_features(account, moderator):
    account.upload_photo()
    account.client.put("/me/push-token", {"pushToken": f"{account.marker}_push_token"})
    account.client.post("/me/email/code")
    ticket = {"subject": account.create_text("subject"), "body": account.create_text("question")}
    ticket_id = account.client.post("/tickets", _create_key() | ticket).json["id"]
    answer = {"answer": account.create_text("answer")}
    moderator.client.post(f"/moderation/tickets/{ticket_id}/answer", answer)
