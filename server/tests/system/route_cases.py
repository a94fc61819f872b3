"""One or more cases for every HTTP route. The sender owns every resource of the sample."""

from tests.support.accounts import EMAIL
from tests.support.identity import DEFAULT_FORM_FIELDS, build_photo
from tests.support.place_search import NAPLES
from tests.support.wallet import RETURN_URL
from tests.system.route_case import ALLOWED, ROLES, SIGN_IN_REDIRECT, Outcomes, RouteCase
from tests.system.sample_data import DELIVERY_TIME


def build_outcomes(default_outcome, **outcomes):
    return Outcomes(**dict.fromkeys(ROLES, default_outcome) | outcomes)


PUBLIC = build_outcomes(ALLOWED)
ANY_USER = Outcomes(unrelated_user=ALLOWED, sender=ALLOWED, recipient=ALLOWED)
PARTICIPANTS = Outcomes(sender=ALLOWED, recipient=ALLOWED)
SENDER = Outcomes(sender=ALLOWED)
RECIPIENT = Outcomes(recipient=ALLOWED)
VENUE_PAGE = build_outcomes(SIGN_IN_REDIRECT, venue=ALLOWED)
# Without a cookie, the CSRF check fails first.
VENUE_FORM = VENUE_PAGE._replace(anonymous=403)
SIGNED_WEBHOOK = build_outcomes(401)

PAGE = {"cursor": "{cursor}", "limit": 20}
BIRTHDAY = {"month": 2, "day": 29, "year": 1996}
CONTACT = {"name": "Ada", "phone": "+12025550143", "email": EMAIL, "birthday": BIRTHDAY}
DELIVERY = {"deliverAt": DELIVERY_TIME, "deliverTimeZone": "Europe/Rome"}
BLOCKS = [
    {"id": "{new_id}", "type": "text", "text": "Enjoy!", "textStyle": "body", "prompt": "Say hi"},
    {"type": "photo", "mediaId": "{unused_media_id}"},
]
DRAFT = DELIVERY | {
    "revision": 1,
    "recipientName": "Maya",
    "recipientEmail": EMAIL,
    "placeId": "{place_id}",
    "amountCents": 2500,
    "templateId": "birthday",
    "pages": [{"id": "{new_id}", "paperColor": "blue", "artworkId": "cake", "blocks": BLOCKS}],
}
CHECK_IN = NAPLES | {"redeemCode": "{redeem_code}", "accuracyMeters": 10}
PLACE = {"id": "{new_id}", "name": "Bar Nilo", "category": "restaurant", "address": "Via Nilo 1"}
PREFERENCES = {
    event: {"sms": True, "email": False}
    for event in ("received", "opened", "reply", "expiring", "refunded")
}
REPLY = {"id": "{new_id}", "kind": "text", "text": "Thank you!"}
REPORT = {"id": "{new_id}", "dropId": "{opened_id}", "reason": "spam", "details": "Unwanted"}
UPLOAD = {"id": "{new_id}", "kind": "gif", "contentType": "image/gif", "bytes": 100}
TRANSFER = {"id": "{new_id}", "amountCents": 1000}
CARD_TOPUP = TRANSFER | {"method": "card", "returnUrl": RETURN_URL}
MANUAL_TRANSFER = TRANSFER | {"method": "manual", "legalName": "Samuel Rivera"}
BANK_TRANSFER = MANUAL_TRANSFER | {"method": "bank", "bankLinkId": "{bank_link_id}"}
CSRF_FIELD = {"csrf_token": "{csrf_token}"}
CODE_FORM = CSRF_FIELD | {"code": "{redeem_code}"}

ACCOUNT_CASES = [
    RouteCase("POST /auth/code", PUBLIC, json={"phone": "+12025550143"}),
    RouteCase(
        "POST /auth/verify", PUBLIC, json={"phone": "{recipient_phone}", "code": "{sign_in_code}"}
    ),
    RouteCase("DELETE /auth/session", ANY_USER),
    RouteCase("DELETE /auth/sessions", ANY_USER),
    RouteCase("GET /me", ANY_USER),
    RouteCase("PATCH /me", ANY_USER, json={"displayName": "Ada"}),
    # The sender has a balance.
    RouteCase("DELETE /me", ANY_USER._replace(sender=409)),
    RouteCase("GET /me/deletion", ANY_USER),
    RouteCase("POST /me/email/code", ANY_USER, json={"email": "ada@example.com"}),
    RouteCase(
        "POST /me/email/verify",
        SENDER._replace(unrelated_user=422, recipient=422),
        json={"email": EMAIL, "code": "{email_code}"},
    ),
    RouteCase("DELETE /me/email", ANY_USER),
    # All three users are verified, and the sample's one check belongs to a fourth.
    RouteCase("GET /me/identity-check", Outcomes()),
    RouteCase(
        "POST /me/identity-check",
        Outcomes(unrelated_user=409, sender=409, recipient=409),
        data=DEFAULT_FORM_FIELDS,
        files={"documentPhoto": ("document.jpg", build_photo())},
    ),
    RouteCase("GET /me/notifications", ANY_USER),
    RouteCase("PUT /me/notifications", ANY_USER, json=PREFERENCES),
    RouteCase("GET /contacts", ANY_USER, params=PAGE),
    RouteCase("GET /contacts/birthdays", ANY_USER, params=PAGE),
    RouteCase("GET /contacts/recent", ANY_USER),
    RouteCase("PUT /contacts/{contact_id}", SENDER, json=CONTACT),
    RouteCase("DELETE /contacts/{contact_id}", SENDER),
    RouteCase("POST /contacts/imports/{import_id}", ANY_USER, json={"entries": [CONTACT]}),
    RouteCase("DELETE /contacts/imports/{import_id}", ANY_USER),
    RouteCase("GET /blocks", ANY_USER, params=PAGE),
    RouteCase("POST /blocks", PARTICIPANTS, json={"dropId": "{opened_id}"}),
    RouteCase("DELETE /blocks/{blocked_user_id}", ANY_USER),
    RouteCase("POST /reports", PARTICIPANTS, json=REPORT),
    RouteCase("POST /reports", SENDER, json=REPORT | {"replyId": "{reply_id}"}),
]

DROP_CASES = [
    RouteCase("GET /drops", ANY_USER, params=PAGE | {"role": "sender", "status": "sent"}),
    RouteCase("GET /drops", ANY_USER, params={"role": "recipient"}),
    RouteCase("GET /drops/unread", ANY_USER),
    RouteCase("GET /drops/{draft_id}", SENDER),
    RouteCase("GET /drops/{scheduled_id}", SENDER),
    RouteCase("GET /drops/{sent_id}", PARTICIPANTS),
    RouteCase("PUT /drops/{draft_id}", SENDER, json=DRAFT),
    # A new draft with the sender's media.
    RouteCase("PUT /drops/{new_id}", SENDER, json={"revision": 0, "pages": DRAFT["pages"]}),
    RouteCase("DELETE /drops/{draft_id}", SENDER),
    RouteCase("POST /drops/{draft_id}/send", SENDER, json={"revision": 1}),
    RouteCase("POST /drops/{sent_id}/send", SENDER, json={"revision": 1}),
    RouteCase("POST /drops/{scheduled_id}/reschedule", SENDER, json=DELIVERY),
    RouteCase("POST /drops/{scheduled_id}/deliver", SENDER),
    RouteCase("POST /drops/{sent_id}/cancel", SENDER),
    RouteCase("POST /drops/{sent_id}/resend", SENDER),
    RouteCase("POST /drops/{sent_id}/copy", SENDER, json={"id": "{new_id}"}),
    RouteCase("POST /drops/{sent_id}/open", RECIPIENT),
    RouteCase("POST /drops/{opened_id}/check-in", RECIPIENT, json=CHECK_IN),
    RouteCase("POST /drops/{opened_id}/move", RECIPIENT, json={"placeId": "{place_id}"}),
    RouteCase("GET /drops/{opened_id}/replies", PARTICIPANTS, params=PAGE),
    RouteCase("POST /drops/{opened_id}/replies", PARTICIPANTS, json=REPLY),
    RouteCase("POST /drops/{opened_id}/replies/read", PARTICIPANTS),
    RouteCase("GET /invites/{sent_id}", ANY_USER),
    RouteCase("GET /invites/{scheduled_id}", Outcomes()),
]

MEDIA_CASES = [
    RouteCase("POST /media", ANY_USER, json=UPLOAD),
    RouteCase("POST /media", SENDER, json=UPLOAD | {"id": "{upload_id}"}),
    RouteCase(
        "PUT /media/{upload_id}", SENDER, headers={"content-range": "bytes 0-2/100"}, content=b"GIF"
    ),
    RouteCase("GET /media/{opened_media_id}", PARTICIPANTS, headers={"range": "bytes=0-9"}),
    RouteCase("GET /media/{sent_media_id}", SENDER),
    RouteCase("HEAD /media/{opened_media_id}", PARTICIPANTS),
    RouteCase("GET /media/{opened_media_id}.{extension}", PARTICIPANTS),
    RouteCase("HEAD /media/{opened_media_id}.{extension}", PARTICIPANTS),
    RouteCase("GET /media/{opened_media_id}/thumbnail", PARTICIPANTS),
    RouteCase("GET /media/{sent_media_id}/thumbnail", SENDER),
]

PLACE_CASES = [
    RouteCase("GET /places", ANY_USER, params=NAPLES | {"q": "pizza", "category": "restaurant"}),
    RouteCase("POST /places", ANY_USER, json=PLACE | NAPLES | {"accuracyMeters": 10}),
    RouteCase("GET /cities", ANY_USER, params=NAPLES | {"q": "nap"}),
    RouteCase("GET /favorites", ANY_USER),
    RouteCase("PUT /favorites/{own_place_id}", SENDER),
    RouteCase("DELETE /favorites/{own_place_id}", ANY_USER),
    RouteCase("GET /tiles/coverage", ANY_USER, params=NAPLES),
    RouteCase("GET /tiles/{zoom}/{tile_x}/{tile_y}.png", PUBLIC),
]

WALLET_CASES = [
    RouteCase("GET /wallet", ANY_USER),
    RouteCase(
        "GET /wallet/transactions", ANY_USER, params=PAGE | {"type": "topup", "month": "2027-03"}
    ),
    RouteCase("GET /wallet/statements", ANY_USER),
    RouteCase("GET /wallet/statements/{month}", ANY_USER),
    RouteCase("POST /wallet/bank-link-sessions", ANY_USER, json={"returnUrl": RETURN_URL}),
    RouteCase("POST /wallet/bank-link-sessions/{link_session_id}/complete", SENDER),
    RouteCase("GET /wallet/bank-links", ANY_USER),
    RouteCase("DELETE /wallet/bank-links/{bank_link_id}", SENDER),
    RouteCase("POST /wallet/topups", SENDER, json=BANK_TRANSFER | {"hasDebitConsent": True}),
    RouteCase("POST /wallet/topups", ANY_USER, json=CARD_TOPUP),
    RouteCase("GET /wallet/topups/{topup_id}", SENDER),
    RouteCase("POST /wallet/topups/{topup_id}/complete", SENDER),
    RouteCase("POST /wallet/withdrawals", SENDER, json=BANK_TRANSFER),
    RouteCase(
        "POST /wallet/withdrawals",
        SENDER._replace(unrelated_user=409, recipient=409),
        json=MANUAL_TRANSFER,
    ),
    RouteCase("POST /webhooks/payments", SIGNED_WEBHOOK, json={}),
    RouteCase("POST /webhooks/bank-links", SIGNED_WEBHOOK, json={}),
]

VENUE_CASES = [
    RouteCase("GET /venue/sign-in", PUBLIC, params={"code": "ACDE3467"}),
    RouteCase(
        "POST /venue/sign-in",
        PUBLIC._replace(anonymous=403),
        data=CODE_FORM | {"key": "{venue_key}"},
    ),
    RouteCase("POST /venue/sign-out", VENUE_FORM._replace(venue=SIGN_IN_REDIRECT), data=CSRF_FIELD),
    RouteCase("GET /venue", VENUE_PAGE, params={"code": "ACDE3467"}),
    # These two only redirect to /venue.
    RouteCase("GET /venue/bill", PUBLIC),
    RouteCase("GET /venue/review", PUBLIC),
    RouteCase("POST /venue/bill", VENUE_FORM, data=CODE_FORM | {"bill": "32"}),
    RouteCase("POST /venue/review", VENUE_FORM, data=CODE_FORM | {"bill": "32"}),
    RouteCase(
        "POST /venue/redemptions",
        VENUE_FORM,
        data=CODE_FORM | {"bill_cents": 1200, "submission_id": "{new_id}"},
    ),
    RouteCase("GET /venue/redemptions", VENUE_PAGE, params=PAGE),
    RouteCase("GET /venue/redemptions/{redemption_id}", VENUE_PAGE),
    RouteCase("GET /venue/payouts", VENUE_PAGE, params=PAGE),
]

PUBLIC_CASES = [
    RouteCase("GET /config", PUBLIC),
    RouteCase("GET /health/live", PUBLIC),
    RouteCase("GET /health/ready", PUBLIC),
    RouteCase("GET /openapi.json", PUBLIC),
    RouteCase("GET /d/{sent_id}", PUBLIC),
    RouteCase("GET /.well-known/apple-app-site-association", PUBLIC),
    RouteCase("GET /.well-known/assetlinks.json", PUBLIC),
    RouteCase("GET /u/{unsubscribe_token}", PUBLIC),
    RouteCase("POST /u/{unsubscribe_token}", PUBLIC),
    RouteCase("POST /u/{unsubscribe_token}/undo", PUBLIC),
]

ROUTE_CASES = [
    *ACCOUNT_CASES,
    *DROP_CASES,
    *MEDIA_CASES,
    *PLACE_CASES,
    *WALLET_CASES,
    *VENUE_CASES,
    *PUBLIC_CASES,
]
