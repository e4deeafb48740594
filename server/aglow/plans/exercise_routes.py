from fastapi import APIRouter

from aglow.accounts.authentication import CurrentUser
from aglow.core.schemas import Page
from aglow.exercises.catalogue import get_exercises, get_routines
from aglow.exercises.schemas import Exercise, YogaRoutine

router = APIRouter(tags=["exercises"])


@router.get("/exercises")
async def list_exercises(_user: CurrentUser) -> Page[Exercise]:
    return Page(items=list(get_exercises()), next_cursor=None)


@router.get("/yoga-routines")
async def list_yoga_routines(_user: CurrentUser) -> Page[YogaRoutine]:
    return Page(items=list(get_routines()), next_cursor=None)
