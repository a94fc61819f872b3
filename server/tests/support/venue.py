import httpx
from bs4 import BeautifulSoup

from dev.fakes.outcomes import Outcome
from pinpost.redemption.venue.enrolment import enrol_place
from pinpost.scheduler import run_all_jobs
from tests.support.clients import BASE_URL
from tests.support.payouts import set_payout_account


class VenueBrowser:
    """Keeps cookies, follows redirects, and submits the forms of the current page."""

    def __init__(self, app):
        self.client = httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url=BASE_URL, follow_redirects=True
        )
        self.response = None

    @property
    def document(self):
        return BeautifulSoup(self.response.text, "html.parser")

    @property
    def heading(self):
        return self.document.h1.get_text()

    @property
    def text(self):
        return " ".join(self.document.main.get_text(" ").split())

    def get_field_value(self, name):
        return self.document.find("input", attrs={"name": name})["value"]

    def read_form(self, button_label):
        """Return the address and the fields that the button would submit."""
        buttons = self.document.find_all("button")
        [button] = [button for button in buttons if button.get_text().startswith(button_label)]
        form = button.find_parent("form")
        fields = {field["name"]: field["value"] for field in form.find_all("input")}
        return button.get("formaction", form["action"]), fields

    async def open_page(self, url):
        self.response = await self.client.get(url)

    async def submit_form(self, button_label, **typed_fields):
        url, fields = self.read_form(button_label)
        self.response = await self.client.post(url, data=fields | typed_fields)

    async def sign_in(self, key):
        await self.open_page("/venue")
        await self.submit_form("Sign in", key=key)

    async def check_code(self, code):
        await self.open_page("/venue")
        await self.submit_form("Check code", code=code)

    async def review_bill(self, code, bill):
        await self.check_code(code)
        await self.submit_form("Continue", bill=bill)

    async def redeem_code(self, code, bill):
        await self.review_bill(code, bill)
        await self.submit_form("Confirm")


async def enrol_venue(runtime, place):
    async with runtime.begin_transaction() as context:
        return await enrol_place(context, place.id, bills_in_usd=True)


async def create_signed_in_browser(app, place):
    browser = VenueBrowser(app)
    await browser.sign_in(await enrol_venue(app.state.runtime, place))
    return browser


async def start_payout(runtime, place, outcome=Outcome.SUCCESS):
    await set_payout_account(runtime, place, outcome)
    await run_all_jobs(runtime)
