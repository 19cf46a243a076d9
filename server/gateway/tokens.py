"""Random tokens, of which the database stores only a hash."""

import base64
import hashlib
import secrets

TOKEN_BYTE_COUNT = 32


def generate_token() -> str:
    """Return 256 random bits in base32, which is case-insensitive and compact in a QR code."""
    return base64.b32encode(secrets.token_bytes(TOKEN_BYTE_COUNT)).decode().rstrip("=")


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()
