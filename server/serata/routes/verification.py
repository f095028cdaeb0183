from serata.http.access import MODERATOR
from serata.http.router import Router
from serata.queries.verification import fetch_verification, fetch_verification_page
from serata.schemas.verification import (
    VerificationApprovalBody,
    VerificationDetail,
    VerificationPage,
    VerificationQuery,
    VerificationRejectionBody,
)
from serata.services.sessions import CurrentUser
from serata.services.verification import decide_verification

router = Router("verification")


@router.get("/moderation/verifications", MODERATOR)
def list_verifications(query: VerificationQuery) -> VerificationPage:
    """List the applications or profile changes that await a decision, oldest first."""
    return fetch_verification_page(query)


@router.get("/moderation/verifications/<id:verification_id>", MODERATOR)
def get_verification(verification_id: int) -> VerificationDetail:
    """Return a submission for review."""
    return fetch_verification(verification_id)


@router.post("/moderation/verifications/<id:verification_id>/approve", MODERATOR)
def approve_verification(
    user: CurrentUser, verification_id: int, json: VerificationApprovalBody
) -> None:
    """Verify the applicant, or put the changed values in use."""
    decide_verification(user.id, verification_id, json.revision)


@router.post("/moderation/verifications/<id:verification_id>/reject", MODERATOR)
def reject_verification(
    user: CurrentUser, verification_id: int, json: VerificationRejectionBody
) -> None:
    """Refuse the submission, with a reason that its author sees."""
    decide_verification(user.id, verification_id, json.revision, reject_reason=json.reason)
