from functools import partial
from typing import Literal, Self

from argon2 import PasswordHasher
from flask import Flask
from flask_mail import Mail
from limits.storage import RedisStorage
from pydantic import FilePath, RedisDsn, SecretStr, model_validator

from sotto.api.sockets import socketio
from sotto.app import create_app
from sotto.config import Settings, Url
from sotto.gateways import Gateways
from sotto.gateways.attempts import AttemptCounter
from sotto.gateways.events import SocketEventPublisher
from sotto.gateways.mail import SmtpMailer
from sotto.gateways.passwords import ThreadedPasswordHasher
from sotto.gateways.play import GooglePlayClient, create_authorized_session
from sotto.gateways.storage import S3Storage, create_s3_client
from sotto.logs import configure_logging

# Each emit waits for Redis, so a single thread falls behind concurrent sends.
EVENT_THREAD_COUNT = 16
THROTTLE_STORAGE_TIMEOUT_SECONDS = 0.25
# Above redis-py's default of 100, a burst of requests would force the fallback to memory.
THROTTLE_STORAGE_MAX_CONNECTIONS = 5000
BROKER_TIMEOUT_SECONDS = 2
BROKER_TRANSPORT_OPTIONS = {
    "socket_timeout": BROKER_TIMEOUT_SECONDS,
    "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
    "max_retries": 0,
    # With it, the worker crashes if Redis fails while a task waits for a retry. It would only
    # redeliver a task after an hour, when its mailed code has expired.
    "ack_emulation": False,
}


class ProductionSettings(Settings):
    redis_url: RedisDsn
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str
    s3_bucket: str | None = None
    s3_access_key_id: str = ""
    s3_secret_access_key: SecretStr = SecretStr("")
    s3_region: str = "us-east-1"
    s3_endpoint_url: Url | None = None
    billing_package_name: str | None = None
    billing_service_account_file: FilePath | None = None

    @model_validator(mode="after")
    def validate_optional_groups(self) -> Self:
        for names in (
            ("s3_bucket", "s3_access_key_id", "s3_secret_access_key"),
            ("billing_package_name", "billing_service_account_file"),
        ):
            if len({bool(getattr(self, name)) for name in names}) > 1:
                raise ValueError(f"Set all or none of {', '.join(names).upper()}")
        return self

    def create_flask_config(self) -> dict[str, object]:
        redis_url = str(self.redis_url)
        return super().create_flask_config() | {
            "CELERY": {
                "broker_url": redis_url,
                "broker_transport_options": BROKER_TRANSPORT_OPTIONS,
                "broker_connection_max_retries": None,
                "task_publish_retry": False,
            },
            "SOCKETIO": {"async_mode": "gevent", "message_queue": redis_url},
            "MAIL_SERVER": self.smtp_host,
            "MAIL_PORT": self.smtp_port,
            "MAIL_USE_TLS": self.smtp_security == "starttls",
            "MAIL_USE_SSL": self.smtp_security == "tls",
            "MAIL_USERNAME": self.smtp_username,
            "MAIL_PASSWORD": self.smtp_password.get_secret_value(),
            "MAIL_DEFAULT_SENDER": self.mail_sender,
        }


def create_production_app() -> Flask:
    configure_logging()
    settings = ProductionSettings()
    gateways = Gateways(
        mailer=SmtpMailer(),
        events=SocketEventPublisher(socketio, EVENT_THREAD_COUNT),
        attempts=_create_attempt_counter(settings),
        passwords=ThreadedPasswordHasher(PasswordHasher()),
        storage=_create_storage(settings),
        play=_create_play_client(settings),
    )
    app = create_app(settings, gateways)
    Mail(app)
    return app


def _create_attempt_counter(settings: ProductionSettings) -> AttemptCounter:
    storage = RedisStorage(
        str(settings.redis_url),
        wrap_exceptions=True,
        max_connections=THROTTLE_STORAGE_MAX_CONNECTIONS,
        socket_timeout=THROTTLE_STORAGE_TIMEOUT_SECONDS,
        socket_connect_timeout=THROTTLE_STORAGE_TIMEOUT_SECONDS,
    )
    return AttemptCounter(storage)


def _create_storage(settings: ProductionSettings) -> S3Storage | None:
    if settings.s3_bucket is None:
        return None
    create_client = partial(
        create_s3_client,
        endpoint_url=settings.s3_endpoint_url,
        region=settings.s3_region,
        access_key_id=settings.s3_access_key_id,
        secret_access_key=settings.s3_secret_access_key.get_secret_value(),
    )
    return S3Storage(create_client, settings.s3_bucket)


def _create_play_client(settings: ProductionSettings) -> GooglePlayClient | None:
    if settings.billing_package_name is None or settings.billing_service_account_file is None:
        return None
    session = create_authorized_session(settings.billing_service_account_file)
    return GooglePlayClient(session, settings.billing_package_name)
