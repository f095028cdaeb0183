"""The public pages that the app stores link to."""

from flask import Response, render_template, request

from serata.http.access import PUBLIC
from serata.http.router import Router
from serata.models.user import Language
from serata.runtime import get_settings
from serata.services.erasure import ERASURE_DELAY

router = Router("pages")

_HEADERS = {
    "Cache-Control": "public, max-age=3600",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    "Vary": "Accept-Language",
}


@router.get("/privacy", PUBLIC)
def show_privacy_policy() -> Response:
    return _render_page("privacy")


@router.get("/guidelines", PUBLIC)
def show_guidelines() -> Response:
    return _render_page("guidelines")


@router.get("/account-deletion", PUBLIC)
def show_deletion_instructions() -> Response:
    return _render_page("account-deletion")


def _render_page(page_name: str) -> Response:
    settings = get_settings()
    language = request.args.get("lang", type=Language) or request.accept_languages.best_match(
        Language, default=Language.EN
    )
    html = render_template(
        f"pages/{language}/{page_name}.html",
        language=language,
        page_name=page_name,
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
        erasure_day_count=ERASURE_DELAY.days,
    )
    return Response(html, headers=_HEADERS)
