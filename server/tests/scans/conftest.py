from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine

from aglow.core.clock import get_now
from aglow.scans.photo_deletion import delete_due_photos
from tests.support.scans import DISTANT_FUTURE


@pytest.fixture
def analyser(caching_analyser):
    """The real analyser; set `analyser.analyse.side_effect` to inject a fault."""
    return Mock(wraps=caching_analyser)


@pytest.fixture
def dependencies(dependencies, analyser):
    photo_store = Mock(wraps=dependencies.photo_store)
    return replace(dependencies, get_analyser=lambda: analyser, photo_store=photo_store)


@pytest.fixture
def photo_store(dependencies):
    """The directory store; set a method's `side_effect` to inject a fault."""
    return dependencies.photo_store


@pytest.fixture
def premium_member(create_member):
    return create_member(premium_until=DISTANT_FUTURE)


@pytest.fixture
def list_remaining_photos(job_context, photo_store):
    """Return the stored keys once every reservation has expired and been swept."""

    def list_remaining_photos():
        with time_machine.travel(get_now() + timedelta(minutes=1)):
            delete_due_photos(job_context)
        return photo_store.list_keys("photos/")

    return list_remaining_photos
