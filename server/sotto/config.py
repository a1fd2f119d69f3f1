from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import AfterValidator, Field, HttpUrl, NonNegativeInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
MAX_REQUEST_BYTES = 64 * 1024
DATABASE_CONNECT_TIMEOUT_SECONDS = 5
TRANSACTION_POOL_SIZE = 5
AUTOCOMMIT_POOL_SIZE = 10
AUTOCOMMIT_BIND_KEY = "autocommit"

ENGINE_OPTIONS = {
    "hide_parameters": True,
    # An overflow connection is closed after one use, which costs more than waiting for the pool.
    "max_overflow": 0,
    "pool_timeout": 10,
    "connect_args": {
        "connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
        # These close a connection whose peer vanished without a FIN or RST.
        "keepalives_idle": 30,
        "tcp_user_timeout": 10_000,
        "options": "-c timezone=UTC",
    },
}

Url = Annotated[str, AfterValidator(lambda url: str(HttpUrl(url)).rstrip("/"))]


class Settings(BaseSettings):
    """Settings that every entry point has, read from the environment and the root `.env`."""

    model_config = SettingsConfigDict(
        env_file=REPOSITORY_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: Url
    trusted_proxy_count: NonNegativeInt
    contact_email: str
    source_code_url: Url
    play_store_url: Url | None = None
    app_store_url: Url | None = None
    prompts_path: Path = REPOSITORY_DIRECTORY / "assets" / "data" / "prompts.json"

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    def create_flask_config(self) -> dict[str, object]:
        # Flask gets no SECRET_KEY, which turns off its unused cookie sessions.
        return {
            "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
            "SQLALCHEMY_DATABASE_URI": self.sqlalchemy_url,
            "SQLALCHEMY_ENGINE_OPTIONS": ENGINE_OPTIONS | {"pool_size": TRANSACTION_POOL_SIZE},
            "SQLALCHEMY_BINDS": {
                AUTOCOMMIT_BIND_KEY: {
                    **ENGINE_OPTIONS,
                    "url": self.sqlalchemy_url,
                    "pool_size": AUTOCOMMIT_POOL_SIZE,
                    "isolation_level": "AUTOCOMMIT",
                    "skip_autocommit_rollback": True,
                }
            },
        }


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
