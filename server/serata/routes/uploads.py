from datetime import timedelta

from flask import Response, send_file

from serata.errors import NotFoundError
from serata.http import rate_limits
from serata.http.access import ACTIVE_USER, PUBLIC
from serata.http.router import Router
from serata.schemas.images import Image, UploadForm, build_image
from serata.services import uploads
from serata.services.sessions import CurrentUser

router = Router("uploads")

CACHE_LIFETIME = timedelta(days=365)


@router.post("/uploads", ACTIVE_USER)
@rate_limits.limit_uploads
def upload_image(user: CurrentUser, form: UploadForm) -> Image:
    """Store a photo, re-encoded without its metadata."""
    return build_image(uploads.store_upload(user.id, form.file.stream))


@router.get("/uploads/<string(minlength=40, maxlength=60):file_name>", PUBLIC)
def download_image(file_name: str) -> Response:
    """Serve an upload to whoever knows its unguessable name."""
    path = uploads.get_file_path(file_name)
    if not path.is_file():
        raise NotFoundError("no upload has this file_name")
    response = send_file(path, mimetype="image/jpeg")
    max_age = int(CACHE_LIFETIME.total_seconds())
    response.headers["Cache-Control"] = f"private, max-age={max_age}, immutable"
    return response
