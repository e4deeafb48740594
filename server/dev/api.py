"""Development API entry point: `python -m dev.api`."""

import logging

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from aglow.app import create_app, warm_up_app
from aglow.core.logs import configure_logging
from aglow.main import UVICORN_OPTIONS
from dev.dependencies import create_dev_dependencies, create_mailer, create_photo_store
from dev.mail_routes import create_mail_router
from dev.seeds.routes import create_seed_router
from dev.settings import DevSettings


def create_dev_app(settings: DevSettings) -> FastAPI:
    app = create_app(create_dev_dependencies(settings))
    app.include_router(create_photo_store(settings).create_router())
    app.include_router(create_mail_router(create_mailer(settings)))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def main() -> None:
    configure_logging(logging.WARNING)
    settings = DevSettings()
    app = create_dev_app(settings)
    app.include_router(create_seed_router())
    uvicorn.run(warm_up_app(app), host=settings.api_host, port=settings.api_port, **UVICORN_OPTIONS)


if __name__ == "__main__":
    main()
