import httpx

from dev.users import create_funded_user
from pinpost.auth.sessions import create_session_token
from pinpost.users.models import KycStatus

BASE_URL = "https://pinpost.example.com"


class UserClient(httpx.AsyncClient):
    """An API client that is signed in as one user."""

    def __init__(self, app, user, token):
        super().__init__(
            transport=httpx.ASGITransport(app),
            base_url=BASE_URL,
            headers={"Authorization": f"Bearer {token}"},
        )
        self.user_id = user.id
        self.phone = user.phone
        self.token = token


async def create_user_client(
    app, display_name="Alex Kim", *, balance_cents=0, kyc_status=KycStatus.NONE, phone=None
):
    async with app.state.runtime.begin_transaction() as context:
        user = await create_funded_user(
            context,
            display_name=display_name,
            balance_cents=balance_cents,
            kyc_status=kyc_status,
            phone=phone,
        )
        token = create_session_token(context, user.id)
    return UserClient(app, user, token)


def read_json(response):
    """Return the body of a response that must be successful."""
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    """Return the status code and the error code."""
    return response.status_code, response.json().get("code")
