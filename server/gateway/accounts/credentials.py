"""Normalizes, validates and hashes what a citizen types: address, password and sign-in code."""

import asyncio
import hmac
import re
import secrets
import unicodedata
import uuid

from passlib.context import CryptContext
from pydantic import TypeAdapter, ValidationError

from gateway.accounts import errors
from gateway.citizens.schemas import SignInEmail
from gateway.settings import Settings

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200
MIN_DISTINCT_CHARACTERS = 5
CODE_LENGTH = 6
# Whitespace, and the invisible characters that come with text copied from a message.
INVISIBLE_CHARACTERS = re.compile(r"[\s\u200b-\u200f\u202a-\u202e\u2060\ufeff]")

email_adapter: TypeAdapter[str] = TypeAdapter(SignInEmail)
# Argon2id at 19 MiB, so that a burst of sign-ins cannot exhaust a process's memory.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def parse_email(value: str) -> str:
    try:
        return email_adapter.validate_python(INVISIBLE_CHARACTERS.sub("", value))
    except ValidationError:
        raise errors.InvalidEmailError from None


def normalize_password(password: str) -> str:
    """Ignore the Unicode form, which differs between keyboards, and surrounding whitespace."""
    return unicodedata.normalize("NFKC", password).strip()


def validate_new_password(password: str, *, confirmation: str, email: str) -> None:
    password = normalize_password(password)
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise errors.PasswordLengthError
    is_repetitive = len(set(password)) < MIN_DISTINCT_CHARACTERS
    if is_repetitive or password.isdigit() or password.lower() == email:
        raise errors.WeakPasswordError
    if password != normalize_password(confirmation):
        raise errors.PasswordMismatchError


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, passlib verifies a dummy, so timing does not reveal an account."""
    password = normalize_password(password)
    if len(password) > MAX_PASSWORD_LENGTH:
        return False
    return await asyncio.to_thread(password_context.verify, password, password_hash)


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def parse_code(value: str) -> str:
    code = re.sub(r"[^0-9]", "", unicodedata.normalize("NFKC", value))
    if len(code) != CODE_LENGTH:
        raise errors.MalformedCodeError
    return code


def hash_code(code: str, *, challenge_id: uuid.UUID, settings: Settings) -> bytes:
    """Hash with the secret key, because an unkeyed hash of six digits is reversed by search."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{challenge_id}:{code}".encode(), "sha256")
