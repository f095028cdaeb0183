from sqlalchemy import update

from serata.database import execute_statement
from serata.models.user import Language, User
from serata.schemas.account import NotifPrefsBody


def update_language(user_id: int, language: Language) -> None:
    execute_statement(update(User).filter_by(id=user_id).values(language=language))


def update_notif_prefs(user_id: int, prefs: NotifPrefsBody) -> None:
    execute_statement(
        update(User)
        .filter_by(id=user_id)
        .values(
            notify_invites=prefs.invites,
            notify_confirmations=prefs.confirmations,
            notify_reminders=prefs.reminders,
            notify_community=prefs.community,
        )
    )
