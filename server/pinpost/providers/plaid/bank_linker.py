"""BankLinker on Plaid Hosted Link."""

from collections.abc import Mapping
from uuid import UUID

from plaid.model.accounts_get_request import AccountsGetRequest
from plaid.model.country_code import CountryCode
from plaid.model.item_public_token_exchange_request import ItemPublicTokenExchangeRequest
from plaid.model.item_remove_request import ItemRemoveRequest
from plaid.model.link_token_create_hosted_link import LinkTokenCreateHostedLink
from plaid.model.link_token_create_request import LinkTokenCreateRequest
from plaid.model.link_token_create_request_user import LinkTokenCreateRequestUser
from plaid.model.link_token_get_request import LinkTokenGetRequest
from plaid.model.products import Products

from pinpost.providers.bank_linker import BankAccount, BankCredentials, HostedLink
from pinpost.providers.clock import Clock
from pinpost.providers.errors import ProviderRejectedError
from pinpost.providers.plaid import responses
from pinpost.providers.plaid.client import PlaidClient, PlaidRejectedError
from pinpost.providers.plaid.webhooks import WebhookVerifier

ACCOUNT_NAMES_BY_SUBTYPE = {
    "checking": "Checking",
    "savings": "Savings",
    "cash management": "Cash management",
}
REVOCATION_WEBHOOK_CODES = {"USER_PERMISSION_REVOKED", "USER_ACCOUNT_REVOKED"}
REMOVED_ITEM_ERROR_CODES = {"ITEM_NOT_FOUND", "INVALID_ACCESS_TOKEN"}


class PlaidBankLinker:
    def __init__(self, client: PlaidClient, clock: Clock, webhook_url: str) -> None:
        self._client = client
        self._webhook_url = webhook_url
        self._webhook_verifier = WebhookVerifier(client, clock)

    async def create_hosted_link(self, user_id: UUID, return_url: str) -> HostedLink:
        request = LinkTokenCreateRequest(
            client_name="Pinpost",
            language="en",
            country_codes=[CountryCode("US")],
            user=LinkTokenCreateRequestUser(client_user_id=str(user_id)),
            products=[Products("transfer")],
            webhook=self._webhook_url,
            redirect_uri=self._client.settings.redirect_uri,
            hosted_link=LinkTokenCreateHostedLink(
                is_mobile_app=True, completion_redirect_uri=return_url
            ),
        )
        response = await self._client.call_api(
            "link_token_create", request, responses.LinkTokenCreateResponse
        )
        return HostedLink(response.link_token, response.hosted_link_url)

    async def fetch_linked_account(self, link_token: str) -> BankAccount | None:
        public_token = await self._fetch_public_token(link_token)
        if public_token is None:
            return None
        item = await self._client.call_api(
            "item_public_token_exchange",
            ItemPublicTokenExchangeRequest(public_token=public_token),
            responses.TokenExchangeResponse,
        )
        response = await self._client.call_api(
            "accounts_get",
            AccountsGetRequest(access_token=item.access_token),
            responses.AccountsResponse,
        )
        for account in response.accounts:
            if account.subtype in ACCOUNT_NAMES_BY_SUBTYPE:
                return BankAccount(
                    credentials=BankCredentials(item.access_token, account.account_id),
                    institution_name=response.item.institution_name or "Bank",
                    account_name=ACCOUNT_NAMES_BY_SUBTYPE[account.subtype],
                    mask=account.mask,
                    item_id=item.item_id,
                )
        await self._remove_item(item.access_token)
        raise ProviderRejectedError(f"item_id={item.item_id} has no checking or savings account")

    async def revoke_access(self, credentials: BankCredentials) -> None:
        await self._remove_item(credentials.access_token)

    async def read_revoked_item_id(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        await self._webhook_verifier.verify_signature(body, headers)
        webhook = responses.Webhook.model_validate_json(body)
        return webhook.item_id if webhook.webhook_code in REVOCATION_WEBHOOK_CODES else None

    async def _fetch_public_token(self, link_token: str) -> str | None:
        response = await self._client.call_api(
            "link_token_get",
            LinkTokenGetRequest(link_token=link_token),
            responses.LinkTokenGetResponse,
        )
        for session in response.link_sessions:
            if session.results and session.results.item_add_results:
                return session.results.item_add_results[0].public_token
        return None

    async def _remove_item(self, access_token: str) -> None:
        request = ItemRemoveRequest(access_token=access_token)
        try:
            await self._client.call_api("item_remove", request, responses.EmptyResponse)
        except PlaidRejectedError as error:
            if error.error_code not in REMOVED_ITEM_ERROR_CODES:
                raise
