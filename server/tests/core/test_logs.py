import json
import subprocess
import sys

import pytest

from dev.settings import SERVER_DIRECTORY

PROGRAM = """
import logging, structlog
from aglow.core.logs import configure_logging
configure_logging()
logging.getLogger("uvicorn.error").info("WebSocket /events?token=private")
try:
    try:
        int("private")
    except ValueError as error:
        raise OSError("private") from error
except OSError:
    {logger}.exception("failure")
"""


@pytest.mark.parametrize("logger", ["structlog.get_logger()", "logging.getLogger('celery')"])
def test_exception_is_one_json_line_with_types_and_without_messages(logger):
    command = [sys.executable, "-c", PROGRAM.format(logger=logger)]

    output = subprocess.check_output(command, cwd=SERVER_DIRECTORY, text=True)

    types = [exception["type"] for exception in json.loads(output)["exceptions"]]
    assert types == ["builtins.OSError", "builtins.ValueError"]
    assert "private" not in output
