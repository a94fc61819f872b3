import re
import string

import pytest

from pinpost.notifications.names import sanitize_name
from pinpost.scheduler import run_all_jobs
from tests.support.accounts import EMAIL, create_email_drop, read_unsubscribe_url
from tests.support.drop_actions import collect_new_messages
from tests.support.drops import UNREGISTERED_PHONE, create_sent_drop

GSM_7_SUBSET = set(string.ascii_letters + string.digits + " \n'.,:/-&é")
MAX_TWO_SEGMENT_LENGTH = 306


async def test_sms_names_the_sender_and_links_to_the_drop(runtime, sender):
    drop = await create_sent_drop(sender)

    [text] = await collect_new_messages(runtime, UNREGISTERED_PHONE)

    assert text.startswith("Pinpost: Sam Rivera sent you a gift.")
    assert drop["inviteUrl"] in text.splitlines()


async def test_sms_fits_two_gsm_7_segments(runtime, sender):
    await sender.patch("/me", json={"displayName": "❤️ Renée O’Brien".ljust(60, "n")})
    await create_sent_drop(sender)

    [text] = await collect_new_messages(runtime, UNREGISTERED_PHONE)

    assert "Renée O'Brien" in text
    assert set(text) <= GSM_7_SUBSET
    assert len(text) <= MAX_TWO_SEGMENT_LENGTH


async def test_display_name_adds_no_link_to_an_email(runtime, providers, sender):
    await sender.patch("/me", json={"displayName": '<a href="//evil.example.com">Sam</a>'})
    drop = await create_email_drop(sender)

    await run_all_jobs(runtime)

    [message] = providers.email_sender.list_messages(EMAIL)
    expected_urls = {drop["inviteUrl"], read_unsubscribe_url(message.text)}
    assert set(re.findall(r'href="(.*?)"', message.html)) == expected_urls
    assert "evil.example.com" not in message.subject + message.text + message.html


async def test_name_is_escaped_in_html_only(runtime, providers, sender):
    await sender.patch("/me", json={"displayName": "Mum & Dad"})
    await create_email_drop(sender)

    await run_all_jobs(runtime)

    [message] = providers.email_sender.list_messages(EMAIL)
    assert "Mum &amp; Dad sent you a gift" in message.html
    assert "Mum & Dad sent you a gift" in message.text


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("example.com", "example com"),
        ("example。com", "example com"),
        ("example．com", "example com"),
        ("https://example.com/a", "https example com a"),
        ("Sam\r\nBcc: a@example.com", "Sam Bcc a example com"),
        ("Call 202-555-0142", "Call"),
        ("=?utf-8?q?Sam?=", "utf- q Sam"),
        ("👩\u200d🍳", ""),
    ],
)
def test_name_loses_what_clients_would_link_or_decode(name, expected_name):
    assert sanitize_name(name) == expected_name


@pytest.mark.parametrize("name", ["J. Smith-Jones, Jr.", "Nguyễn Thị Hà", "山田 太郎", "प्रिया"])
def test_ordinary_name_is_unchanged(name):
    assert sanitize_name(name) == name
