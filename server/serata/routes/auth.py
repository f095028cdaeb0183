from serata.http import rate_limits
from serata.http.access import ANY_USER, PUBLIC
from serata.http.router import Router
from serata.queries.account import fetch_me
from serata.schemas.auth import (
    LoginBody,
    PasswordResetBody,
    PasswordResetRequestBody,
    RegistrationBody,
    Session,
)
from serata.services import credentials, registration, sessions
from serata.services.sessions import CurrentUser

router = Router("auth")


@router.post("/auth/register", PUBLIC)
@rate_limits.limit_registrations
def register_account(json: RegistrationBody) -> Session:
    """Create an account and sign in."""
    user = registration.register_user(json.email, json.password, json.role, json.language)
    return Session(token=sessions.start_session(user.id), user=fetch_me(user.id))


@router.post("/auth/login", PUBLIC)
@rate_limits.limit_failures_per_network
@rate_limits.limit_failures_per_email
def log_in(json: LoginBody) -> Session:
    """Sign in with an email and a password."""
    user = registration.verify_credentials(json.email, json.password)
    return Session(token=sessions.start_session(user.id), user=fetch_me(user.id))


@router.post("/auth/refresh", ANY_USER)
def refresh_session(user: CurrentUser) -> Session:
    """Extend the session by 30 days."""
    return Session(token=sessions.renew_session(user), user=fetch_me(user.id))


@router.post("/auth/logout", ANY_USER)
def log_out(user: CurrentUser) -> None:
    """Revoke the session."""
    sessions.revoke_session(user)


@router.post("/auth/password-reset/code", PUBLIC)
@rate_limits.limit_reset_emails_per_network
@rate_limits.limit_reset_emails_per_email
def request_password_reset(json: PasswordResetRequestBody) -> None:
    """Email a reset code. The answer is the same for an unknown address."""
    credentials.request_password_reset(json.email)


@router.post("/auth/password-reset", PUBLIC)
@rate_limits.limit_failures_per_network
@rate_limits.limit_failures_per_email
def reset_password(json: PasswordResetBody) -> Session:
    """Set a new password with the emailed code, revoke every session and sign in."""
    user = credentials.reset_password(json.email, json.code, json.new_password)
    return Session(token=sessions.start_session(user.id), user=fetch_me(user.id))
