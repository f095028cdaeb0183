import struct
import zlib
from io import BytesIO

from PIL import Image


def create_png(color="teal"):
    output = BytesIO()
    Image.new("RGB", (640, 480), color).save(output, "PNG")
    return output.getvalue()


def create_png_header(width, height):
    """Return a PNG that declares `width` and `height` but holds a small image."""
    data = create_png()
    chunk = b"IHDR" + struct.pack(">II", width, height) + data[24:29]
    return data[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + data[33:]


def upload_file(client, content=None, file_name="photo.png"):
    file = BytesIO(create_png() if content is None else content)
    return client.send_request("POST", "/uploads", data={"file": (file, file_name)})
