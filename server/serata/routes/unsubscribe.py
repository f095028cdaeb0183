"""The page behind an email's unsubscribe link."""

from http import HTTPStatus

from flask import Response, render_template, request

from serata.http.access import PUBLIC
from serata.http.router import Router
from serata.models.user import Language, User
from serata.services.notification_policy import NotificationCategory
from serata.services.unsubscribe import disable_category, load_link_owner

router = Router("unsubscribe")

_PATH = "/unsubscribe/<id:user_id>/<category>/<signature>"
_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:"
}


@router.get(_PATH, PUBLIC)
def show_unsubscribe_form(user_id: int, category: str, signature: str) -> Response:
    """Ask first, because mail scanners open every link."""
    return _render_page(load_link_owner(user_id, category, signature), category, "form")


@router.post(_PATH, PUBLIC)
def unsubscribe_user(user_id: int, category: str, signature: str) -> Response:
    """Serve the form, and a mail client's one-click request (RFC 8058)."""
    user = load_link_owner(user_id, category, signature)
    if user:
        disable_category(user, NotificationCategory(category))
    return _render_page(user, category, "done")


def _render_page(user: User | None, category: str, state: str) -> Response:
    if user is None:
        language = request.accept_languages.best_match(Language, default=Language.EN)
        html = render_template("pages/unsubscribe.html", language=language, state="invalid")
        return Response(html, HTTPStatus.NOT_FOUND, headers=_HEADERS)
    html = render_template(
        "pages/unsubscribe.html", language=user.language, state=state, category=category
    )
    return Response(html, headers=_HEADERS)
