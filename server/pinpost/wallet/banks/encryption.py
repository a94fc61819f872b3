"""Encryption of provider tokens at rest, with a key derived from SECRET_KEY."""

import base64

from cryptography.fernet import Fernet

from pinpost.config import Settings
from pinpost.hashing import compute_keyed_hash
from pinpost.providers.bank_linker import BankCredentials
from pinpost.wallet.banks.models import BankLink


def encrypt_token(settings: Settings, token: str) -> str:
    return _create_cipher(settings).encrypt(token.encode()).decode()


def decrypt_token(settings: Settings, encrypted_token: str) -> str:
    return _create_cipher(settings).decrypt(encrypted_token).decode()


def decrypt_credentials(settings: Settings, bank_link: BankLink) -> BankCredentials:
    assert bank_link.encrypted_access_token, f"bank_link_id={bank_link.id} has no access token"
    access_token = decrypt_token(settings, bank_link.encrypted_access_token)
    return BankCredentials(access_token, bank_link.provider_account_id)


def _create_cipher(settings: Settings) -> Fernet:
    key = bytes.fromhex(compute_keyed_hash(settings, "encryption_key", "bank_tokens"))
    return Fernet(base64.urlsafe_b64encode(key))
