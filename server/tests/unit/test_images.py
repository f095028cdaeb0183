import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from serata.services.images import TooManyPixelsError, UnreadableImageError, encode_image
from tests.support.images import create_png_header

RED = (200, 30, 30)
BLUE = (30, 30, 200)
WHITE = (255, 255, 255)


def save_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def encode_full_size(data):
    return Image.open(BytesIO(encode_image(BytesIO(data)).full_size))


def approximate_color(color):
    return pytest.approx(color, abs=8)


def create_marked_image():
    """Return a blue 80x40 image whose top left quarter is red."""
    image = Image.new("RGB", (80, 40), BLUE)
    image.paste(RED, (0, 0, 40, 20))
    return image


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "private-camera"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (44.0, 25.0, 0.0)}
    return exif.tobytes()


def create_jpeg_header(width, height, *, progressive=False):
    """Return a JPEG that declares `width` and `height` but holds one block."""
    data = save_image(Image.new("L", (8, 8)), "JPEG", progressive=progressive)
    size_offset = data.index(b"\xff\xc2" if progressive else b"\xff\xc0") + 5
    return data[:size_offset] + struct.pack(">HH", height, width) + data[size_offset + 4 :]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF"])
def test_encodes_each_supported_format_as_jpeg(image_format):
    result = encode_full_size(save_image(Image.new("RGB", (64, 48), RED), image_format))

    assert (result.format, result.mode, result.size) == ("JPEG", "RGB", (64, 48))
    assert result.getpixel((32, 24)) == approximate_color(RED)


@pytest.mark.parametrize("image_format", ["GIF", "MPO", "WEBP"])
def test_keeps_the_first_frame(image_format):
    first, second = (Image.new("RGB", (32, 32), color) for color in (RED, BLUE))
    data = save_image(first, image_format, save_all=True, append_images=[second])

    assert encode_full_size(data).getpixel((16, 16)) == approximate_color(RED)


@pytest.mark.parametrize(
    ("source_size", "expected_size", "expected_thumbnail_size"),
    [
        ((4000, 3000), (1920, 1440), (480, 360)),
        ((1170, 2532), (887, 1920), (360, 779)),
        ((800, 600), (800, 600), (480, 360)),
        ((200, 100), (200, 100), (200, 100)),
        ((8000, 1), (1920, 1), (1920, 1)),
    ],
)
def test_scales_down_and_never_up(source_size, expected_size, expected_thumbnail_size):
    result = encode_image(BytesIO(save_image(Image.new("RGB", source_size), "JPEG")))

    assert Image.open(BytesIO(result.full_size)).size == expected_size
    assert Image.open(BytesIO(result.thumbnail)).size == expected_thumbnail_size


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF"])
@pytest.mark.parametrize(
    ("orientation", "expected_size", "red_pixel"),
    [
        (1, (80, 40), (10, 10)),
        (2, (80, 40), (70, 10)),
        (3, (80, 40), (70, 30)),
        (4, (80, 40), (10, 30)),
        (6, (40, 80), (30, 10)),
        (8, (40, 80), (10, 70)),
    ],
)
def test_applies_the_orientation_once(image_format, orientation, expected_size, red_pixel):
    data = save_image(create_marked_image(), image_format, exif=create_exif(orientation))

    result = encode_full_size(data)

    assert result.size == expected_size
    assert result.getpixel(red_pixel) == approximate_color(RED)


def test_removes_metadata_from_both_renditions():
    data = save_image(
        create_marked_image(),
        "JPEG",
        exif=create_exif(6),
        comment="private-comment",
        xmp=b"<x:xmpmeta>private-xmp</x:xmpmeta>",
        icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(),
    )

    result = encode_image(BytesIO(data))

    for rendition in (result.full_size, result.thumbnail):
        assert b"private" not in rendition
        assert [marker for marker, _ in Image.open(BytesIO(rendition)).applist] == ["APP0"]


@pytest.mark.parametrize(
    ("source", "image_format", "options", "expected_color"),
    [
        (Image.new("RGBA", (16, 16), (0, 0, 0, 0)), "PNG", {}, WHITE),
        (Image.new("LA", (16, 16), (0, 128)), "PNG", {}, (127, 127, 127)),
        (Image.new("P", (16, 16), 0), "PNG", {"transparency": 0}, WHITE),
        (Image.new("1", (16, 16), 1), "PNG", {}, WHITE),
        (Image.new("I;16", (16, 16), 0x4040), "PNG", {}, (64, 64, 64)),
        (Image.new("CMYK", (16, 16), (255, 0, 0, 0)), "JPEG", {}, (0, 255, 255)),
        (Image.new("RGB", (16, 16), RED), "JPEG", {"icc_profile": b"malformed"}, RED),
    ],
    ids=["alpha", "gray-alpha", "palette", "1-bit", "16-bit", "cmyk", "malformed-profile"],
)
def test_converts_each_color_mode(source, image_format, options, expected_color):
    result = encode_full_size(save_image(source, image_format, **options))

    assert result.getpixel((8, 8)) == approximate_color(expected_color)


def test_converts_an_embedded_profile_to_srgb():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swapped = b"rXYZ".join(part.replace(b"rXYZ", b"bXYZ") for part in srgb.split(b"bXYZ"))
    data = save_image(Image.new("RGB", (16, 16), RED), "PNG", icc_profile=red_blue_swapped)

    assert encode_full_size(data).getpixel((8, 8)) == approximate_color(BLUE)


def test_reports_the_average_color():
    image = Image.new("RGB", (2, 1), (0, 20, 200))
    image.putpixel((0, 0), (20, 40, 100))

    assert encode_image(BytesIO(save_image(image, "PNG"))).average_color == "0a1e96"


@pytest.mark.parametrize(
    "data",
    [
        b"",
        b"%PDF-1.7",
        b'<svg xmlns="http://www.w3.org/2000/svg"/>',
        save_image(Image.new("RGB", (8, 8)), "EPS"),
    ],
    ids=["empty", "pdf", "svg", "eps"],
)
def test_refuses_an_unsupported_format(data):
    with pytest.raises(UnreadableImageError) as raised:
        encode_image(BytesIO(data))

    assert raised.value.violations[0].field == "file"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF"])
def test_refuses_a_truncated_file(image_format):
    data = save_image(Image.effect_noise((128, 128), 64).convert("RGB"), image_format)

    with pytest.raises(UnreadableImageError):
        encode_image(BytesIO(data[: len(data) // 2]))


@pytest.mark.parametrize(
    "data",
    [
        create_png_header(10_000, 5001),
        create_png_header(60_000, 60_000),
        create_jpeg_header(12_000, 10_001),
        create_jpeg_header(10_000, 5001, progressive=True),
    ],
    ids=[
        "png-50-megapixels",
        "png-3600-megapixels",
        "jpeg-120-megapixels",
        "progressive-jpeg-50-megapixels",
    ],
)
def test_refuses_too_many_pixels_before_decoding(data):
    with pytest.raises(TooManyPixelsError):
        encode_image(BytesIO(data))


def test_accepts_a_jpeg_at_its_pixel_limit():
    assert encode_full_size(create_jpeg_header(12_000, 10_000)).size == (1920, 1600)
