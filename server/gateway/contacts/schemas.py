"""The app applies the same rules; tests/contacts/contact_cases.json tests both."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field

from gateway.schemas import Schema, Text, UtcDatetime

MAX_INPUT_LENGTH = 320
MAX_EMAIL_LENGTH = 254
# Zero-width and direction marks, which are included in a value copied from an address book.
INVISIBLE_CHARACTERS = re.compile("[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
# "(0)" is the national prefix, which is not dialed after a country code.
PHONE_SEPARATORS = re.compile("\\(0\\)|[ \t\r\n()./\u2010-\u2015\u2212-]")
PHONE_PATTERN = re.compile(r"\+[1-9][0-9]{7,14}")
EMAIL_PATTERN = re.compile(
    r"[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*"
    r"@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]"
)


def clean_input(value: str) -> str:
    return INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFKC", value)).strip()


def normalize_phone(value: str) -> str:
    phone = re.sub("^00", "+", PHONE_SEPARATORS.sub("", clean_input(value)))
    if re.fullmatch("[0-9]+", phone):
        raise ValueError("expected a country code, such as +359")
    if not PHONE_PATTERN.fullmatch(phone):
        raise ValueError("expected + and 8 to 15 digits")
    return phone


def normalize_email(value: str) -> str:
    email = clean_input(value).lower()
    if len(email) > MAX_EMAIL_LENGTH or not EMAIL_PATTERN.fullmatch(email):
        raise ValueError("expected an address such as name@example.org")
    return email


class ContactsInput(Schema):
    phone: Annotated[Text, Field(max_length=MAX_INPUT_LENGTH), AfterValidator(normalize_phone)]
    email: Annotated[Text, Field(max_length=MAX_INPUT_LENGTH), AfterValidator(normalize_email)]


class ContactDetails(Schema):
    citizen_id: str
    phone: str
    email: str
    updated_at: UtcDatetime
