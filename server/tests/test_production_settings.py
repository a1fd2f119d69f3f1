import os
from unittest.mock import patch

import pytest
from pydantic import ValidationError

from sotto.production import ProductionSettings

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgres://sotto@localhost/sotto",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "s" * 32,
    "PUBLIC_URL": "https://sotto.example/",
    "TRUSTED_PROXY_COUNT": "1",
    "CONTACT_EMAIL": "hello@sotto.example",
    "SOURCE_CODE_URL": "https://code.example/sotto",
    "SMTP_HOST": "localhost",
    "MAIL_SENDER": "codes@sotto.example",
}


def load_settings(**overrides):
    with patch.dict(os.environ, REQUIRED_ENVIRONMENT | overrides, clear=True):
        return ProductionSettings(_env_file=None)


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_required_setting_has_no_default(name):
    with pytest.raises(ValidationError, match=name.lower()):
        load_settings(**{name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TRUSTED_PROXY_COUNT", "two"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("SECRET_KEY", "short"),
        ("PUBLIC_URL", "sotto.example"),
        ("S3_BUCKET", "without-credentials"),
        ("BILLING_PACKAGE_NAME", "without.credentials"),
    ],
)
def test_invalid_setting_is_named(name, value):
    with pytest.raises(ValidationError, match=f"(?i){name}"):
        load_settings(**{name: value})


def test_public_url_has_no_trailing_slash():
    assert load_settings().public_url == "https://sotto.example"


def test_postgres_scheme_selects_psycopg():
    assert load_settings().sqlalchemy_url.drivername == "postgresql+psycopg"
