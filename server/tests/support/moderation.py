"""Requests that reach the moderators, and that they send."""

import uuid


def post_ticket(caller):
    body = {"idempotencyKey": str(uuid.uuid4()), "subject": "Help", "body": "A question."}
    return caller.post("/tickets", body)


def post_suspension(moderator, user_id, reason="Abuse"):
    return moderator.post(f"/moderation/members/{user_id}/suspend", {"reason": reason})
