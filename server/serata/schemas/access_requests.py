from serata.models.access_request import AccessRequest, AccessRequestState
from serata.schemas.base import ResponseModel
from serata.schemas.fields import RecordId


class RequestReceipt(ResponseModel):
    """A request's state after a write."""

    id: RecordId
    experience_id: RecordId
    state: AccessRequestState
    waitlist_pos: int | None


def build_request_receipt(request: AccessRequest) -> RequestReceipt:
    return RequestReceipt(
        id=request.id,
        experience_id=request.experience_id,
        state=request.state,
        waitlist_pos=request.waitlist_position,
    )
