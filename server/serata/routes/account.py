from serata.http import rate_limits
from serata.http.access import ANY_USER
from serata.http.router import Router
from serata.queries.account import fetch_me
from serata.queries.account_export import fetch_account_export
from serata.schemas.account import (
    AccountExport,
    EmailChangeBody,
    EmailConfirmationBody,
    LanguageBody,
    Me,
    NotifPrefsBody,
    PasswordChangeBody,
)
from serata.services import account_deletion, account_settings, credentials
from serata.services.sessions import CurrentUser

router = Router("account")


@router.get("/me", ANY_USER)
def get_me(user: CurrentUser) -> Me:
    """Return the caller's account."""
    return fetch_me(user.id)


@router.put("/me/language", ANY_USER)
def update_language(user: CurrentUser, json: LanguageBody) -> Me:
    """Set the language of the caller's emails."""
    account_settings.update_language(user.id, json.language)
    return fetch_me(user.id)


@router.put("/me/notif-prefs", ANY_USER)
def update_notif_prefs(user: CurrentUser, json: NotifPrefsBody) -> Me:
    """Set which categories of notification send alerts and emails."""
    account_settings.update_notif_prefs(user.id, json)
    return fetch_me(user.id)


@router.put("/me/password", ANY_USER)
@rate_limits.limit_failures_per_user
def change_password(user: CurrentUser, json: PasswordChangeBody) -> None:
    """Set a new password and revoke the other sessions."""
    credentials.change_password(user, json.current_password, json.new_password)


@router.put("/me/email", ANY_USER)
@rate_limits.limit_confirmation_emails
def change_email(user: CurrentUser, json: EmailChangeBody) -> Me:
    """Correct the email address, and send a confirmation code to the new one."""
    credentials.change_email(user.id, json.email, json.password)
    return fetch_me(user.id)


@router.post("/me/email/code", ANY_USER)
@rate_limits.limit_confirmation_emails
def send_email_code(user: CurrentUser) -> None:
    """Email a code that confirms the address."""
    credentials.send_confirmation_code(user.id)


@router.post("/me/email/confirmation", ANY_USER)
def confirm_email(user: CurrentUser, json: EmailConfirmationBody) -> Me:
    """Confirm the address with the emailed code."""
    credentials.confirm_email(user.id, json.code)
    return fetch_me(user.id)


@router.get("/me/export", ANY_USER)
@rate_limits.limit_exports
def export_account(user: CurrentUser) -> AccountExport:
    """Return the data that is stored about the caller."""
    return fetch_account_export(user.id)


@router.delete("/me", ANY_USER)
def delete_account(user: CurrentUser) -> None:
    """Close the account at once. Its data is erased within 30 days."""
    account_deletion.delete_account(user)
