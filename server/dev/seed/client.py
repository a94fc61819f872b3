"""An API client for one seeded user, so that the seed obeys the same rules as the app."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

import httpx

from dev.fakes.outcomes import Outcome

Json = dict[str, Any]


@dataclass(frozen=True)
class SeedUser:
    http_client: httpx.AsyncClient
    name: str
    phone: str
    token: str

    async def call_api(self, method: str, path: str, body: Json | None = None) -> Json:
        response = await self._send_request(method, path, {}, json=body)
        return response.json() if response.content else {}

    async def upload_media(self, kind: str, content: bytes) -> str:
        media_id = str(uuid4())
        size = len(content)
        upload = {"id": media_id, "kind": kind, "contentType": "application/octet-stream"}
        await self.call_api("POST", "/media", upload | {"bytes": size})
        headers = {"Content-Range": f"bytes 0-{size - 1}/{size}"}
        await self._send_request("PUT", f"/media/{media_id}", headers, content=content)
        return media_id

    async def download_media(self, media_id: str) -> bytes:
        return (await self._send_request("GET", f"/media/{media_id}", {})).content

    async def save_draft(self, recipient: "SeedUser", pages: list[Json], **fields: object) -> Json:
        draft = {"recipientName": recipient.name, "recipientPhone": recipient.phone, "pages": pages}
        return await self.call_api("PUT", f"/drops/{uuid4()}", {"revision": 0, **draft, **fields})

    async def send_drop(
        self,
        recipient: "SeedUser",
        place_id: str,
        amount_cents: int,
        pages: list[Json],
        **fields: object,
    ) -> str:
        """Return the path of the new Drop."""
        draft = await self.save_draft(
            recipient, pages, placeId=place_id, amountCents=amount_cents, **fields
        )
        drop_path = f"/drops/{draft['id']}"
        await self.call_api("POST", f"{drop_path}/send", {"revision": draft["revision"]})
        return drop_path

    async def open_drop(self, drop_path: str) -> Json:
        return await self.call_api("POST", f"{drop_path}/open")

    async def redeem_drop(self, drop_path: str) -> None:
        drop = await self.open_drop(drop_path)
        reading = {"lat": drop["place"]["lat"], "lon": drop["place"]["lon"], "accuracyMeters": 10}
        await self.call_api(
            "POST", f"{drop_path}/check-in", reading | {"redeemCode": drop["redeemCode"]}
        )

    async def create_reply(self, drop_path: str, kind: str, **fields: str) -> None:
        reply = {"id": str(uuid4()), "kind": kind, **fields}
        await self.call_api("POST", f"{drop_path}/replies", reply)

    async def link_bank(self) -> None:
        path = "/wallet/bank-link-sessions"
        link_session = await self.call_api("POST", path, {"returnUrl": "pinpost://wallet"})
        await self.http_client.post(link_session["hostedUrl"], data={"outcome": Outcome.SUCCESS})
        await self.call_api("POST", f"{path}/{link_session['id']}/complete")

    async def _send_request(
        self, method: str, path: str, headers: dict[str, str], **options: Any
    ) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.token}", **headers}
        response = await self.http_client.request(method, path, headers=headers, **options)
        if response.is_error:
            raise RuntimeError(f"seed request {method} {path} failed: {response.text}")
        return response
