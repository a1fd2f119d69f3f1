import shutil
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

from dev.deployment.processes import LOOPBACK_HOST, Process, ServerProcess, find_free_port
from sotto.config import REPOSITORY_DIRECTORY, Settings

SERVER_DIRECTORY = REPOSITORY_DIRECTORY / "server"


@dataclass(frozen=True)
class Release:
    """Creates the production processes. Each writes a log file in `directory`."""

    directory: Path
    environment: Mapping[str, str]

    def run_flask_command(self, *arguments: str) -> None:
        command = ["flask", "--app=sotto.wsgi", *arguments]
        self._create_process("console", command).run_to_completion()

    def create_celery_process(self, subcommand: str, *arguments: str) -> Process:
        command = ["celery", "--quiet", "--app=sotto.worker", subcommand, *arguments]
        return self._create_process(f"celery-{subcommand}", command)

    def create_web_server(self, worker_count: int) -> ServerProcess:
        port = find_free_port()
        return ServerProcess(
            ["gunicorn", f"--bind={LOOPBACK_HOST}:{port}", f"--workers={worker_count}"],
            self.directory / f"gunicorn-{port}.log",
            self.directory / "server",
            self.environment,
            port=port,
        )

    def _create_process(self, name: str, command: list[str]) -> Process:
        log_path = self.directory / f"{name}.log"
        return Process(command, log_path, self.directory / "server", self.environment)


def install_release(
    directory: Path, settings: Settings, redis_port: int, **environment_overrides: str
) -> Release:
    """Copies the server without `dev/` and the developer's `.env`, and applies the migrations."""
    for name in ("sotto", "migrations"):
        shutil.copytree(SERVER_DIRECTORY / name, directory / "server" / name)
    for name in ("gunicorn.conf.py", "pyproject.toml"):
        shutil.copy(SERVER_DIRECTORY / name, directory / "server")
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}",
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "TRUSTED_PROXY_COUNT": "1",
        "CONTACT_EMAIL": settings.contact_email,
        "SOURCE_CODE_URL": settings.source_code_url,
        "PROMPTS_PATH": str(settings.prompts_path),
        "SMTP_HOST": LOOPBACK_HOST,
        "MAIL_SENDER": "codes@sotto.example",
    }
    release = Release(directory, environment | environment_overrides)
    release.run_flask_command("db", "upgrade")
    return release


def create_s3_environment(port: int) -> dict[str, str]:
    return {
        "S3_ENDPOINT_URL": f"http://{LOOPBACK_HOST}:{port}",
        "S3_BUCKET": "ads",
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": "test",
    }


def create_redis_server(directory: Path) -> ServerProcess:
    port = find_free_port()
    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
    return ServerProcess(command, directory / "redis.log", port=port)
