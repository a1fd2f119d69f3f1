import secrets
import unicodedata
from functools import cache

from argon2.exceptions import VerifyMismatchError
from email_validator import EmailNotValidError, validate_email

from sotto.errors import InvalidInputError
from sotto.gateways import get_gateways
from sotto.services.text import IGNORABLE_PATTERN, validate_characters

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    return unicodedata.normalize("NFKC", IGNORABLE_PATTERN.sub("", email)).strip().lower()


def clean_email(email: str) -> str:
    normalized_email = normalize_email(email)
    if len(normalized_email) > MAX_EMAIL_LENGTH or not _is_valid_email(normalized_email):
        raise InvalidInputError("invalid_email", "Enter a valid email address.")
    return normalized_email


def hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise InvalidInputError(
            "invalid_password",
            f"Use a password of {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters.",
        )
    return get_gateways().passwords.hash(_normalize_password(password))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Takes as long for a null `password_hash`, so timing doesn't reveal who has an account."""
    try:
        return get_gateways().passwords.verify(
            password_hash or _get_dummy_hash(), _normalize_password(password)
        )
    except VerifyMismatchError:
        return False


def _is_valid_email(email: str) -> bool:
    try:
        validate_email(email, check_deliverability=False)
    except EmailNotValidError:
        return False
    return True


def _normalize_password(password: str) -> str:
    # Keyboards differ in how they encode accented letters.
    return unicodedata.normalize("NFKC", validate_characters(password))


@cache
def _get_dummy_hash() -> str:
    return get_gateways().passwords.hash(secrets.token_hex())
