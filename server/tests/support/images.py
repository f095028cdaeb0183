from io import BytesIO

from PIL import Image


def create_png(color="teal"):
    output = BytesIO()
    Image.new("RGB", (640, 480), color).save(output, "PNG")
    return output.getvalue()


def upload_file(client, content=None, file_name="photo.png"):
    file = BytesIO(create_png() if content is None else content)
    return client.send_request("POST", "/uploads", data={"file": (file, file_name)})
