from pinpost.auth.codes import consume_code, consume_code_request_limits, issue_code
from pinpost.auth.errors import AccountSuspendedError
from pinpost.auth.schemas import SignInResult
from pinpost.auth.sessions import create_session_token
from pinpost.drops.delivery import link_waiting_drops
from pinpost.runtime import Context, Runtime
from pinpost.safety.blocks import transfer_blocks_from_deleted_account
from pinpost.users.service import get_or_create_user, is_phone_suspended


async def send_sign_in_code(runtime: Runtime, phone: str, client_address: str) -> None:
    """Send the code directly: an outbox row would store it in plain text."""
    async with runtime.begin_transaction() as context:
        code = await issue_code(context, phone)
        await consume_code_request_limits(context, phone, client_address)
    text = f"Your Pinpost code is {code}. It works for 10 minutes. Never share it."
    await runtime.providers.sms_sender.send_sms(phone, text)


async def verify_sign_in_code(context: Context, phone: str, code: str) -> SignInResult:
    await consume_code(context, phone, code)
    if await is_phone_suspended(context, phone):
        raise AccountSuspendedError("the account of this phone number is suspended")
    user = await get_or_create_user(context, phone)
    await transfer_blocks_from_deleted_account(context, user.id, phone)
    await link_waiting_drops(context, user.id, phone)
    token = create_session_token(context, user.id)
    return SignInResult(token=token, user_id=user.id, is_new_user=not user.display_name)
