"""Production API entry point: `python -m aglow.main`."""

import signal
import sys
from typing import Any

import uvicorn
from fastapi import FastAPI

from aglow.app import create_app, warm_up_app
from aglow.core.logs import configure_logging
from aglow.core.metrics import serve_metrics
from aglow.core.processes import signal_on_parent_exit
from aglow.production import create_production_dependencies, load_settings_or_exit

UVICORN_OPTIONS: dict[str, Any] = {
    "access_log": False,
    "log_config": None,
    "server_header": False,
    "timeout_graceful_shutdown": 20,
    # Above the 60 s after which proxies usually drop an idle connection, so the proxy closes first.
    "timeout_keep_alive": 75,
    # A new process answers its supervisor only after its imports.
    "timeout_worker_healthcheck": 60,
    # A phone sends one message, with its access token.
    "ws_max_size": 4096,
    "ws_per_message_deflate": False,
}


def create_production_app() -> FastAPI:
    """Called in each process that serves requests."""
    configure_logging()
    signal_on_parent_exit(signal.SIGTERM)
    return warm_up_app(create_app(create_production_dependencies()))


def main() -> None:
    configure_logging()
    settings = load_settings_or_exit()
    # Uvicorn raises SIGTERM again after its shutdown; the default action would skip the clean-up.
    signal.signal(signal.SIGTERM, lambda signal_number, frame: sys.exit())
    with serve_metrics(settings.metrics_host, settings.api_metrics_port):
        uvicorn.run(
            "aglow.main:create_production_app",
            factory=True,
            host=settings.api_host,
            port=settings.api_port,
            workers=settings.api_process_count,
            forwarded_allow_ips=settings.forwarded_allow_ips,
            **UVICORN_OPTIONS,
        )


if __name__ == "__main__":
    main()
