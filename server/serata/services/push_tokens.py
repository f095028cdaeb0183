from sqlalchemy import update

from serata.database import execute_statement
from serata.models.user import User


def set_push_token(user_id: int, push_token: str | None) -> None:
    execute_statement(update(User).where(User.id == user_id).values(push_token=push_token))
