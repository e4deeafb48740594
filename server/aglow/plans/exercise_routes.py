from fastapi import APIRouter

from aglow.accounts.authentication import CurrentUser
from aglow.core.schemas import Page
from aglow.exercises.catalogue import get_exercises
from aglow.exercises.schemas import Exercise

router = APIRouter(tags=["exercises"])


@router.get("/exercises")
async def list_exercises(_user: CurrentUser) -> Page[Exercise]:
    return Page(items=list(get_exercises()), next_cursor=None)
