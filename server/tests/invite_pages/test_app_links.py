import pytest

from tests.support.clients import read_error, read_json

APPLE_URL = "/.well-known/apple-app-site-association"
ANDROID_URL = "/.well-known/assetlinks.json"


async def test_apple_association_covers_invites_and_the_plaid_redirect(client, settings):
    settings.apple_team_id = "ABCDE12345"
    settings.plaid_redirect_uri = "https://pinpost.example.com/plaid/return"

    association = read_json(await client.get(APPLE_URL))

    assert association["applinks"]["details"] == [
        {
            "appIDs": ["ABCDE12345.app.pinpost.mobile"],
            "components": [{"/": "/d/*"}, {"/": "/plaid/return"}],
        }
    ]


async def test_android_asset_links_list_each_certificate(client, settings):
    settings.android_certificate_fingerprints = "AA:01, bb:02"

    assert read_json(await client.get(ANDROID_URL)) == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.pinpost.mobile",
                "sha256_cert_fingerprints": ["AA:01", "BB:02"],
            },
        }
    ]


@pytest.mark.parametrize("url", [APPLE_URL, ANDROID_URL])
async def test_unconfigured_platform_has_no_file(client, url):
    assert read_error(await client.get(url)) == (404, "not_found")
