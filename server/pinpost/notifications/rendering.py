"""Renders messages for the SMS and e-mail channels."""

from uuid import UUID

from pinpost.config import Settings
from pinpost.notifications.invites import build_invite_url
from pinpost.notifications.models import OutboxMessage
from pinpost.notifications.wording import Wording
from pinpost.providers.email import EmailContent
from pinpost.web.pages import TEMPLATE_ENVIRONMENT


def build_unsubscribe_url(settings: Settings, message_id: UUID) -> str:
    return f"{settings.public_url}/u/{message_id.hex}"


def render_sms(settings: Settings, message: OutboxMessage, wording: Wording) -> str:
    return (
        f"Pinpost: {wording.headline}. {wording.detail}\n"
        f"{build_invite_url(settings, message.drop_id)}\n"
        f"Opt out: {build_unsubscribe_url(settings, message.id)}"
    )


def render_email(settings: Settings, message: OutboxMessage, wording: Wording) -> EmailContent:
    return _render_email_templates(
        "notification",
        subject=wording.headline,
        unsubscribe_url=build_unsubscribe_url(settings, message.id),
        wording=wording,
        drop_url=build_invite_url(settings, message.drop_id),
        is_for_invitee=message.user_id is None,
    )


def render_code_email(code: str) -> EmailContent:
    return _render_email_templates("code", subject=f"Your Pinpost code is {code}", code=code)


def _render_email_templates(
    template_name: str, *, subject: str, unsubscribe_url: str | None = None, **variables: object
) -> EmailContent:
    variables |= {"subject": subject, "unsubscribe_url": unsubscribe_url}
    return EmailContent(
        subject=subject,
        text=TEMPLATE_ENVIRONMENT.get_template(f"emails/{template_name}.txt").render(variables),
        html=TEMPLATE_ENVIRONMENT.get_template(f"emails/{template_name}.html").render(variables),
        unsubscribe_url=unsubscribe_url,
    )
