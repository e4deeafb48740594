"""Production API entry point: `uvicorn aglow.main:app`."""

from aglow.app import create_app
from aglow.logs import configure_logging
from aglow.production import create_production_dependencies

configure_logging()
app = create_app(create_production_dependencies())
