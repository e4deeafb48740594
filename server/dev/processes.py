"""Runs servers as child processes on free loopback ports, for tests and benchmarks."""

import os
import random
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

import httpx

from dev.settings import SERVER_DIRECTORY

HOST = "127.0.0.1"
# Below the ephemeral range, so that no outgoing connection takes the port of a stopped server.
PORT_RANGE = range(20_000, 32_000)
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1
HTTP_CLIENT = httpx.Client(headers={"Connection": "close"}, timeout=30, trust_env=False)

ResultT = TypeVar("ResultT")

allocated_ports: set[int] = set()


def allocate_port() -> int:
    while True:
        port = random.SystemRandom().choice(PORT_RANGE)
        if port not in allocated_ports and not is_listening(port):
            allocated_ports.add(port)
            return port


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


def fetch_text(url: str) -> str | None:
    """Return the body of a successful GET, or None."""
    try:
        return HTTP_CLIENT.get(url).raise_for_status().text
    except httpx.HTTPError:
        return None


def wait_until(condition: Callable[[], ResultT | None], description: str) -> ResultT:
    """Return the first truthy result of `condition`, or raise TimeoutError."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {WAIT_TIMEOUT_SECONDS} s until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@dataclass(kw_only=True)
class ServerProcess:
    """A server in a process group of its own. It can be started again after it has ended."""

    command: Sequence[str]
    port: int
    log_file: Path
    is_ready: Callable[[], object]
    environment: Mapping[str, str] = field(default_factory=dict)
    directory: Path = SERVER_DIRECTORY
    user: str | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    process: subprocess.Popen[bytes] | None = None

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.port}"

    def launch(self) -> None:
        """Start the process unless it runs, without waiting for it."""
        if self.process is not None:
            return
        with self.log_file.open("ab") as log:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.directory,
                env={"PATH": os.environ["PATH"], **self.environment},
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
                user=self.user,
                start_new_session=True,
            )

    def start(self) -> None:
        """Start the process unless it runs, and wait until it is ready."""
        self.launch()
        wait_until(lambda: self.has_exited() or self.is_ready(), f"{self.log_file.stem} is ready")
        if self.has_exited():
            raise RuntimeError(f"{self.command} exited:\n{self.log_file.read_text()[-4000:]}")

    def has_exited(self) -> bool:
        return self.process is None or self.process.poll() is not None

    def signal_group(self, signal_number: signal.Signals) -> None:
        if self.process is not None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal_number)

    def terminate(self) -> None:
        """Send SIGTERM to the main process only, as a supervisor does."""
        if self.process is not None:
            self.process.terminate()

    def kill_main_process(self) -> None:
        """Leave the children to notice that their parent is gone, and wait for the port."""
        if self.process is not None:
            self.process.kill()
            try:
                wait_until(lambda: not is_listening(self.port), f"port {self.port} is closed")
            finally:
                self.kill()

    def wait_for_exit(self) -> int:
        """Return the exit status."""
        if self.process is None:
            raise RuntimeError(f"{self.command} was not started")
        exit_status = self.process.wait(WAIT_TIMEOUT_SECONDS)
        self.kill()
        return exit_status

    def kill(self) -> None:
        """End the process and its children at once, as a crash would."""
        if self.process is not None:
            self.signal_group(self.kill_signal)
            self.process.wait(WAIT_TIMEOUT_SECONDS)
            self.process = None
            wait_until(lambda: not is_listening(self.port), f"port {self.port} is closed")

    @contextmanager
    def pause(self) -> Iterator[None]:
        """Suspend the process and its children for the block. Their sockets stay open."""
        self.signal_group(signal.SIGSTOP)
        try:
            yield
        finally:
            self.signal_group(signal.SIGCONT)


@dataclass(kw_only=True)
class ApiProcess(ServerProcess):
    metrics_url: str


def create_api_process(
    environment: Mapping[str, str], log_directory: Path, module: str = "aglow.main"
) -> ApiProcess:
    """`module` reads API_HOST and API_PORT, and serves /health."""
    port, metrics_port = allocate_port(), allocate_port()
    addresses = {"API_HOST": HOST, "API_PORT": str(port), "API_METRICS_PORT": str(metrics_port)}
    return ApiProcess(
        command=[sys.executable, "-m", module],
        port=port,
        metrics_url=f"http://{HOST}:{metrics_port}/metrics",
        log_file=log_directory / f"api-{port}.log",
        is_ready=lambda: fetch_text(f"http://{HOST}:{port}/health"),
        environment={**environment, **addresses},
    )


def create_worker_process(
    environment: Mapping[str, str], log_directory: Path, module: str = "aglow.worker"
) -> ServerProcess:
    """The process's `url` serves the metrics, and it is ready after its first job."""
    port = allocate_port()
    return ServerProcess(
        command=[sys.executable, "-m", module],
        port=port,
        log_file=log_directory / f"worker-{port}.log",
        is_ready=lambda: "aglow_job_duration" in (fetch_text(f"http://{HOST}:{port}") or ""),
        environment={**environment, "WORKER_METRICS_PORT": str(port)},
    )
