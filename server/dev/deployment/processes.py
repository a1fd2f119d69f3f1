import os
import shutil
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self, TypeVar

import click
import psutil

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05

Result = TypeVar("Result")


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(get_result: Callable[[], Result | None]) -> Result:
    """Returns the first truthy value of `get_result`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"get_result was falsy for {WAIT_TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_executable(name: str) -> str:
    # Debian installs nginx in /usr/sbin, which is only on root's PATH.
    path = shutil.which(name) or shutil.which(name, path="/usr/sbin")
    if path is None:
        raise click.ClickException(f"Cannot find {name}: install it, or add it to PATH.")
    return path


@dataclass
class Process:
    """A command in a process group of its own, so that signals reach its children too."""

    command: Sequence[str]
    log_path: Path
    working_directory: Path | None = None
    environment: Mapping[str, str] = field(default_factory=dict)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._popen = subprocess.Popen(
                [find_executable(self.command[0]), *self.command[1:]],
                cwd=self.working_directory or self.log_path.parent,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                process_group=0,
            )

    def run_to_completion(self) -> None:
        with self:
            if self._popen.wait(WAIT_TIMEOUT_SECONDS) != 0:
                raise self._create_exit_error()

    def send_signal(self, signal_number: signal.Signals) -> None:
        os.killpg(self._popen.pid, signal_number)

    def kill(self) -> None:
        if self._popen.returncode is None:
            with suppress(ProcessLookupError):
                self.send_signal(signal.SIGKILL)
            self._popen.wait()

    def list_children(self) -> list[psutil.Process]:
        return psutil.Process(self._popen.pid).children()

    def _create_exit_error(self) -> ChildProcessError:
        return ChildProcessError(
            f"{self.command[0]} exited with {self._popen.returncode}:\n{self.log_path.read_text()}"
        )


@dataclass(kw_only=True)
class ServerProcess(Process):
    port: int

    @property
    def http_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    def start(self) -> None:
        super().start()
        try:
            wait_until(lambda: is_port_open(self.port) or self._popen.poll() is not None)
        except BaseException:
            # Ctrl-C doesn't reach another process group, and `__exit__` doesn't run yet.
            self.kill()
            raise
        if self._popen.returncode is not None:
            raise self._create_exit_error()
