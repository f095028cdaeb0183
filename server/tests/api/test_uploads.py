import errno
import os
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from serata.database import db
from serata.models.upload import Upload
from serata.runtime import get_settings
from serata.services.uploads import MAX_UPLOAD_BYTES, delete_unreferenced_uploads
from tests.support.client import get_error, get_field_errors, run_job
from tests.support.factories import create_creator
from tests.support.images import create_png, upload_file


@pytest.fixture
def uploader(client, creator):
    return client.sign_in(creator)


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_upload_is_served_as_a_private_immutable_jpeg(client, uploader, url_field):
    response = client.get(upload_file(uploader).json[url_field])

    assert response.data.startswith(b"\xff\xd8")
    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_placeholder_is_the_average_color(uploader):
    assert upload_file(uploader, create_png("#204060")).json["placeholderColor"] == "#204060"


def test_retried_upload_returns_the_same_image(uploader):
    assert upload_file(uploader).json == upload_file(uploader).json


def test_two_owners_of_one_image_get_separate_uploads(client, uploader):
    other_uploader = client.sign_in(create_creator())

    assert upload_file(uploader).json["id"] != upload_file(other_uploader).json["id"]


def test_file_that_is_not_an_image_is_refused(uploader):
    assert get_field_errors(upload_file(uploader, b"%PDF-1.7")) == {"file": "unreadable_image"}


def test_text_in_place_of_a_file_is_refused(uploader):
    response = uploader.send_request(
        "POST", "/uploads", data={"file": "photo.png"}, content_type="multipart/form-data"
    )

    assert get_field_errors(response) == {"file": "invalid"}


def test_body_over_25_mb_is_refused(uploader):
    response = uploader.send_request(
        "POST",
        "/uploads",
        data=bytes(MAX_UPLOAD_BYTES + 1),
        content_type="multipart/form-data; boundary=x",
    )

    assert get_error(response) == (413, "body_too_large")


def fill_disk(monkeypatch, *, after_file_count):
    no_space = OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
    monkeypatch.setattr(os, "fsync", Mock(side_effect=[*[None] * after_file_count, no_space]))


def list_stored_files():
    return sorted(get_settings().upload_directory.glob("*/*"))


@pytest.mark.parametrize("file_count", [0, 1])
def test_full_disk_returns_503_and_stores_no_row_or_file(uploader, monkeypatch, file_count):
    earlier_files = list_stored_files()
    fill_disk(monkeypatch, after_file_count=file_count)

    assert get_error(upload_file(uploader)) == (503, "service_unavailable")
    assert db.session.scalars(select(Upload)).all() == []
    assert list_stored_files() == earlier_files


def test_full_disk_keeps_an_earlier_upload_of_the_same_image(client, uploader, monkeypatch):
    image = upload_file(uploader).json
    fill_disk(monkeypatch, after_file_count=1)

    assert upload_file(uploader).status_code == 503
    assert client.get(image["url"]).status_code == 200


def test_unknown_file_name_is_not_found(client):
    assert get_error(client.get(f"/uploads/{'0' * 32}-000000.jpg")) == (404, "not_found")


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=1, seconds=-1), 200), (timedelta(days=1), 404)]
)
def test_unreferenced_upload_is_deleted_after_a_day(client, uploader, clock, age, expected_status):
    image = upload_file(uploader).json
    clock.advance_time(age)

    run_job(delete_unreferenced_uploads)

    assert client.get(image["url"]).status_code == expected_status


def test_referenced_upload_is_kept(client, creator, uploader, clock):
    image = upload_file(uploader).json
    creator.photo_names = [image["id"]]
    clock.advance_time(timedelta(days=2))

    run_job(delete_unreferenced_uploads)

    assert client.get(image["url"]).status_code == 200
