from fastapi import APIRouter

from aglow.accounts.authentication import CurrentUserId
from aglow.core.schemas import Page
from aglow.exercises.catalogue import get_exercises, get_routines
from aglow.exercises.schemas import Exercise, YogaRoutine

router = APIRouter(tags=["exercises"])


@router.get("/exercises")
async def list_exercises(_user_id: CurrentUserId) -> Page[Exercise]:
    return Page(items=list(get_exercises()), next_cursor=None)


@router.get("/yoga-routines")
async def list_yoga_routines(_user_id: CurrentUserId) -> Page[YogaRoutine]:
    return Page(items=list(get_routines()), next_cursor=None)
