from io import BytesIO

from PIL import Image


def encode_image(image_format, color="red", size=256):
    output = BytesIO()
    Image.new("RGB", (size, size), color).save(output, image_format)
    return output.getvalue()


async def fetch_tile_image(client, tile):
    response = await client.get(f"/tiles/{tile.zoom}/{tile.x}/{tile.y}.png")
    return Image.open(BytesIO(response.raise_for_status().content))


async def fetch_coverage(user, point):
    response = await user.get("/tiles/coverage", params=point._asdict())
    return response.raise_for_status().json()
