"""JSON logs. Log ids, routes and codes only: never an email, a name, a token or message text."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def list_exception_chain(error: BaseException | None) -> list[BaseException]:
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return chain


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return the type and the stack. The message is omitted, because it can quote input."""
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }


def render_exceptions(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    if exc_info := event.pop("exc_info", None):
        error = exc_info[1] if isinstance(exc_info, tuple) else sys.exception()
        event["exceptions"] = [describe_exception(link) for link in list_exception_chain(error)]
    return event


def configure_logging(level: int = logging.INFO) -> None:
    """Write our events from `level` up, and libraries' warnings and errors, to standard output."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        render_exceptions,
    ]
    structlog.configure(
        processors=[*processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    library_handler = logging.StreamHandler(sys.stdout)
    # The root logger's level does not stop a library that sets its own.
    library_handler.setLevel(logging.WARNING)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(),
            foreign_pre_chain=[structlog.stdlib.add_logger_name, *processors],
        )
    )
    # Below WARNING, uvicorn and httpx log client addresses and whole URLs.
    logging.basicConfig(handlers=[library_handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
