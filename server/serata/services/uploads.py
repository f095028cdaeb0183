"""Storage of uploaded images: a row and two files each."""

import hashlib
import os
import secrets
from collections.abc import Collection, Iterable
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from typing import IO

from sqlalchemy import ColumnElement, delete, exists, or_, select, update
from sqlalchemy.dialects.mysql import insert
from werkzeug.utils import secure_filename

from serata.database import db, execute_statement
from serata.errors import ApiError, ServiceUnavailableError
from serata.models.base import Base
from serata.models.upload import Upload
from serata.runtime import get_now, get_runtime, get_settings
from serata.services.images import encode_image

MAX_UPLOAD_BYTES = 25 * 1024 * 1024
REFERENCE_CHECK_INTERVAL = timedelta(days=1)
CLEANUP_BATCH_SIZE = 200


class UnknownUploadError(ApiError):
    code = "unknown_upload"


def store_upload(owner_id: int, source: IO[bytes]) -> str:
    """Re-encode and store the image in `source`, and return the upload's name.

    An owner who sends the same image again gets the same name, so a retry stores nothing twice.
    """
    image = get_runtime().image_executor.submit(encode_image, source).result()
    content_hash = hashlib.sha256(image.full_size).hexdigest()
    reference_check_at = get_now() + REFERENCE_CHECK_INTERVAL
    new_name = f"{secrets.token_hex(16)}-{image.average_color.lower()}"
    execute_statement(
        insert(Upload)
        .values(
            name=new_name,
            owner_id=owner_id,
            content_hash=content_hash,
            reference_check_at=reference_check_at,
        )
        .on_duplicate_key_update(reference_check_at=reference_check_at)
    )
    name = db.session.scalars(
        select(Upload.name).where(Upload.owner_id == owner_id, Upload.content_hash == content_hash)
    ).one()
    full_size_path, thumbnail_path = _get_variant_paths(name)
    try:
        _write_file(full_size_path, image.full_size)
        _write_file(thumbnail_path, image.thumbnail)
    except OSError as error:
        if name == new_name:
            # The row is rolled back, and no job would find a file without one.
            with suppress(OSError):
                full_size_path.unlink()
        raise ServiceUnavailableError(f"upload_directory: {error.strerror}") from error
    return name


def require_own_uploads(
    owner_id: int, names: Iterable[str], *, field: str, current_names: Iterable[str | None] = ()
) -> None:
    """Raise `UnknownUploadError` for `field` unless `owner_id` uploaded each of `names`.

    `current_names` are those that the record already has, which a colleague may have uploaded.
    """
    new_names = set(names).difference(current_names)
    if not new_names:
        return
    statement = select(Upload.name).where(Upload.owner_id == owner_id, Upload.name.in_(new_names))
    if new_names.difference(execute_statement(statement).scalars()):
        raise UnknownUploadError(f"{field} is not an upload of user {owner_id}", field=field)


def get_file_path(file_name: str) -> Path:
    # The first two digits spread the files over 256 directories.
    safe_name = secure_filename(file_name)
    return get_settings().upload_directory.absolute() / safe_name[:2] / safe_name


def delete_uploads(names: Collection[str]) -> None:
    """Delete the rows and files of `names`. Requires that no record refers to them."""
    execute_statement(delete(Upload).where(Upload.name.in_(names)))
    for name in names:
        for path in _get_variant_paths(name):
            path.unlink(missing_ok=True)


def delete_unreferenced_uploads() -> bool:
    """Check one batch of uploads that are due, and return whether more may remain."""
    now = get_now()
    names = db.session.scalars(
        select(Upload.name)
        .where(Upload.reference_check_at <= now)
        .limit(CLEANUP_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    unreferenced = select(Upload.name).where(Upload.name.in_(names), ~build_reference_predicate())
    delete_uploads(db.session.scalars(unreferenced).all())
    execute_statement(
        update(Upload)
        .where(Upload.name.in_(names))
        .values(reference_check_at=now + REFERENCE_CHECK_INTERVAL)
    )
    return len(names) == CLEANUP_BATCH_SIZE


def build_reference_predicate() -> ColumnElement[bool]:
    """Return SQL that is true for an `Upload` to which any foreign key in the schema points."""
    return or_(
        *(
            exists().where(foreign_key.parent == Upload.name)
            for table in Base.metadata.sorted_tables
            for foreign_key in table.foreign_keys
            if foreign_key.target_fullname == "uploads.name"
        )
    )


def _get_variant_paths(name: str) -> tuple[Path, Path]:
    return get_file_path(f"{name}.jpg"), get_file_path(f"{name}.thumbnail.jpg")


def _write_file(path: Path, content: bytes) -> None:
    # The rename keeps a failed write from truncating the file of an earlier, equal upload.
    path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = path.with_suffix(".partial")
    try:
        with partial_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        partial_path.replace(path)
    finally:
        partial_path.unlink(missing_ok=True)
