import pytest

from pinpost.config import Settings, load_settings
from pinpost.main import create_production_providers
from pinpost.providers.email import SmtpEmailSender

SECRETS = {
    "SECRET_KEY": "3f9c1b7e5a0d48c2b6e1f7a9d3c5804e",
    "PLAID_SECRET": "5b1e9c7a",
    "SMS_PASSWORD": "8d2f6a0c",
    "SMTP_PASSWORD": "4c7e1b9f",
}
OTHER_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/unused",
    "PUBLIC_URL": "https://pinpost.example.com/",
    "PLAID_URL": "https://plaid.example.com",
    "PLAID_CLIENT_ID": "client",
    "PLAID_REDIRECT_URI": "https://pinpost.example.com/bank",
    "SMS_URL": "https://sms.example.com/messages",
    "SMS_USERNAME": "pinpost",
    "SMS_FROM_NUMBER": "+12025550100",
    "SMTP_HOST": "smtp.example.com",
    "SMTP_USERNAME": "pinpost",
    "SMTP_FROM_ADDRESS": "hello@example.com",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, tmp_path):
    for name, value in (SECRETS | OTHER_VARIABLES | {"MEDIA_DIRECTORY": str(tmp_path)}).items():
        monkeypatch.setenv(name, value)


def load_production_providers():
    return create_production_providers(load_settings(Settings))


def test_complete_environment_gives_the_real_providers():
    assert isinstance(load_production_providers().email_sender, SmtpEmailSender)


@pytest.mark.parametrize("name", SECRETS)
def test_missing_secret_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_production_providers()


@pytest.mark.parametrize("name", SECRETS)
@pytest.mark.parametrize("value", ["", "Change-Me-0123456789-0123456789-0123456789"])
def test_placeholder_secret_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{name}: .*placeholder"):
        load_production_providers()


@pytest.mark.parametrize("value", ["3f9c1b7e5a0d", "ab" * 32])
def test_weak_secret_key_is_refused_without_printing_it(monkeypatch, value):
    monkeypatch.setenv("SECRET_KEY", value)

    with pytest.raises(SystemExit, match="SECRET_KEY") as exit_info:
        load_settings(Settings)

    assert value not in str(exit_info.value)


def test_malformed_link_is_named(monkeypatch):
    monkeypatch.setenv("TERMS_URL", "terms")

    with pytest.raises(SystemExit, match="TERMS_URL"):
        load_settings(Settings)


def test_public_url_has_no_trailing_slash():
    assert load_settings(Settings).public_url == "https://pinpost.example.com"
