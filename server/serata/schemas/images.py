from typing import Annotated

from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from serata.schemas.base import RequestModel, ResponseModel


class UploadForm(RequestModel):
    file: Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]


class Image(ResponseModel):
    """An upload. Its URLs are relative to the API's address."""

    id: str
    url: str
    thumbnail_url: str
    placeholder_color: str


def build_image(upload_name: str) -> Image:
    return Image(
        id=upload_name,
        url=f"/uploads/{upload_name}.jpg",
        thumbnail_url=f"/uploads/{upload_name}.thumbnail.jpg",
        placeholder_color=f"#{upload_name[-6:]}",
    )


def build_optional_image(upload_name: str | None) -> Image | None:
    return build_image(upload_name) if upload_name else None
