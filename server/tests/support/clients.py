import httpx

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


def read_json(response):
    """Return the body of a response that must be successful."""
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    """Return the status code and the error code."""
    return response.status_code, response.json().get("code")
