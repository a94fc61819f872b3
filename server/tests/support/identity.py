from io import BytesIO

from PIL import Image

from tests.support.clients import read_json

DEFAULT_FORM_FIELDS = {
    "legalName": "Maya Lucia Rossi",
    "dateOfBirth": "1990-04-12",
    "address": "12 Example Street, Springfield",
}


def build_photo(image_format="JPEG", size=(640, 400), **save_options):
    photo_file = BytesIO()
    Image.new("L", size, 128).save(photo_file, image_format, **save_options)
    return photo_file.getvalue()


async def post_identity_check(user, photo=None, **fields):
    photo = build_photo() if photo is None else photo
    return await user.post(
        "/me/identity-check",
        data=DEFAULT_FORM_FIELDS | fields,
        files={"documentPhoto": ("document.jpg", photo, "image/jpeg")},
    )


async def submit_identity_check(user, photo=None, **fields):
    return read_json(await post_identity_check(user, photo, **fields))


async def get_kyc_state(user):
    """Return the profile's status and reason."""
    profile = read_json(await user.get("/me"))
    return profile["kycStatus"], profile["kycReason"]
