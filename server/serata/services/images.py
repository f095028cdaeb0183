"""Re-encoding of uploaded images as upright sRGB JPEGs without metadata."""

import struct
import warnings
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from serata.errors import ApiError

MAX_LONG_SIDE_PX = 1920
MAX_THUMBNAIL_SHORT_SIDE_PX = 360
MAX_MEGAPIXELS = 50
# A baseline JPEG is decoded at up to 1/8 scale, so it needs far less memory per source pixel.
# A progressive one needs all its coefficients in memory, at any scale.
MAX_BASELINE_JPEG_MEGAPIXELS = 120

_PIXELS_PER_MEGAPIXEL = 1_000_000
_FULL_SIZE_QUALITY = 85
_THUMBNAIL_QUALITY = 80
_DECODERS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF")
_JPEG_FORMATS = ("JPEG", "MPO")
_DECODER_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    IndexError,
    RuntimeError,
    struct.error,
)

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
# Pillow's own limit covers the buffers that `Image.open` allocates before the size is known here.
Image.MAX_IMAGE_PIXELS = MAX_BASELINE_JPEG_MEGAPIXELS * _PIXELS_PER_MEGAPIXEL
warnings.simplefilter("error", Image.DecompressionBombWarning)


class UnreadableImageError(ApiError):
    """The file is not in a supported format, or is truncated or corrupt."""

    code = "unreadable_image"


class TooManyPixelsError(ApiError):
    code = "too_many_pixels"

    def __init__(self, max_megapixels: int) -> None:
        super().__init__(
            f"file exceeds max_megapixels={max_megapixels}",
            field="file",
            params={"maxMegapixels": max_megapixels},
        )


@dataclass(frozen=True)
class EncodedImage:
    """Two JPEG renditions of one image, and its average color as six hex digits."""

    full_size: bytes
    thumbnail: bytes
    average_color: str


def encode_image(source: IO[bytes]) -> EncodedImage:
    """Re-encode the first frame of `source`, whose content decides its format.

    Blocks while it decodes. Raises `UnreadableImageError` or `TooManyPixelsError`, each with
    `field="file"`.
    """
    try:
        image = _decode_image(source)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise TooManyPixelsError(MAX_MEGAPIXELS) from error
    except _DECODER_ERRORS as error:
        raise UnreadableImageError(f"file does not decode as {_DECODERS}", field="file") from error

    thumbnail = _create_thumbnail(image)
    return EncodedImage(
        full_size=_encode_jpeg(image, _FULL_SIZE_QUALITY),
        thumbnail=_encode_jpeg(thumbnail, _THUMBNAIL_QUALITY),
        average_color=thumbnail.resize((1, 1), Image.Resampling.BOX).tobytes().hex(),
    )


def _decode_image(source: IO[bytes]) -> Image.Image:
    with Image.open(source, formats=_DECODERS) as original:
        _check_pixel_count(original)
        size = _scale_down(original.size, MAX_LONG_SIDE_PX / max(original.size))
        original.draft(None, size)
        resized = _convert_to_8_bit(original).resize(size, Image.Resampling.LANCZOS, reducing_gap=3)
        image = _convert_to_srgb(resized, original.info.get("icc_profile"))
        orientation = original.getexif().get(ExifTags.Base.Orientation)

    # `exif_transpose` re-serializes the metadata that it finds, which fails on malformed tags.
    image.info = {}
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def _check_pixel_count(image: Image.Image) -> None:
    is_baseline_jpeg = image.format in _JPEG_FORMATS and not image.info.get("progressive")
    max_megapixels = MAX_BASELINE_JPEG_MEGAPIXELS if is_baseline_jpeg else MAX_MEGAPIXELS
    if image.width * image.height > max_megapixels * _PIXELS_PER_MEGAPIXEL:
        raise TooManyPixelsError(max_megapixels)


def _scale_down(size: tuple[int, int], factor: float) -> tuple[int, int]:
    if factor >= 1:
        return size
    width, height = size
    return max(1, round(width * factor)), max(1, round(height * factor))


def _convert_to_8_bit(image: Image.Image) -> Image.Image:
    """Return `image` as opaque L, RGB or CMYK, with white behind transparent pixels."""
    if image.mode == "I;16":
        # `convert` alone clips every sample above 255 to white.
        return image.point(lambda sample: sample / 257).convert("L")
    if image.has_transparency_data:
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Return `image` in sRGB. Like a browser, ignore an `icc_profile` that is unusable."""
    if icc_profile:
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def _create_thumbnail(image: Image.Image) -> Image.Image:
    size = _scale_down(image.size, MAX_THUMBNAIL_SHORT_SIDE_PX / min(image.size))
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=3)


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()
