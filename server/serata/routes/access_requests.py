from serata.http.access import CREATOR, PARTNER_MANAGER
from serata.http.router import Router
from serata.schemas.access_requests import RequestReceipt, build_request_receipt
from serata.services import access_requests, request_decisions
from serata.services.sessions import CurrentUser

router = Router("requests")


@router.post("/experiences/<id:experience_id>/requests", CREATOR)
def request_access(user: CurrentUser, experience_id: int) -> RequestReceipt:
    """Request access, or join the waitlist if the experience is full or has one."""
    return build_request_receipt(access_requests.request_access(user.id, experience_id))


@router.post("/requests/<id:request_id>/withdraw", CREATOR)
def withdraw_request(user: CurrentUser, request_id: int) -> RequestReceipt:
    """Withdraw a request. A confirmed one can be withdrawn until 24 hours before the start."""
    return build_request_receipt(access_requests.withdraw_request(user.id, request_id))


@router.post("/requests/<id:request_id>/confirm", PARTNER_MANAGER)
def confirm_request(user: CurrentUser, request_id: int) -> RequestReceipt:
    """Confirm a request. A 409 means that the experience is full."""
    return build_request_receipt(request_decisions.confirm_request(user.partner_id, request_id))


@router.post("/requests/<id:request_id>/promote", PARTNER_MANAGER)
def promote_request(user: CurrentUser, request_id: int) -> RequestReceipt:
    """Confirm the head of the waitlist. A 409 means that the experience is full."""
    return build_request_receipt(request_decisions.promote_request(user.partner_id, request_id))


@router.post("/requests/<id:request_id>/decline", PARTNER_MANAGER)
def decline_request(user: CurrentUser, request_id: int) -> RequestReceipt:
    """Decline an unanswered request."""
    return build_request_receipt(request_decisions.decline_request(user.partner_id, request_id))


@router.post("/requests/<id:request_id>/release", PARTNER_MANAGER)
def release_request(user: CurrentUser, request_id: int) -> RequestReceipt:
    """Revoke a creator's confirmation."""
    return build_request_receipt(request_decisions.release_request(user.partner_id, request_id))


@router.post("/requests/<id:request_id>/reopen", PARTNER_MANAGER)
def reopen_request(user: CurrentUser, request_id: int) -> RequestReceipt:
    """Undo a decline or a release."""
    return build_request_receipt(request_decisions.reopen_request(user.partner_id, request_id))
