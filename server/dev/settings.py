from pathlib import Path

from pydantic import NonNegativeInt, SecretStr

from sotto.config import REPOSITORY_DIRECTORY, Settings, Url


class DevelopmentSettings(Settings):
    """One process with no Redis: tasks run inline."""

    database_url: str = "postgresql:///sotto"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: Url = "http://localhost:8000"
    trusted_proxy_count: NonNegativeInt = 0
    contact_email: str = "hello@sotto.example"
    source_code_url: Url = "https://sotto.example/source"
    storage_directory: Path = REPOSITORY_DIRECTORY / "server" / "build" / "storage"

    def create_flask_config(self) -> dict[str, object]:
        return super().create_flask_config() | {
            "CELERY": {
                "broker_url": "memory://localhost",
                "task_always_eager": True,
                "task_eager_propagates": True,
            },
            "SOCKETIO": {"async_mode": "threading"},
            "TEMPLATES_AUTO_RELOAD": True,
        }
