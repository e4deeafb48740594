"""Creates a test member through the real analysis, planner, ticks and billing."""

from collections.abc import Callable
from datetime import date, datetime, timedelta
from functools import cache
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.concurrency import run_in_threadpool

from aglow.accounts.models import User
from aglow.accounts.passwords import hash_password
from aglow.accounts.users import create_user
from aglow.analysis.interface import Analyser, AnalysisProfile
from aglow.analysis.photo import normalise_photo
from aglow.analysis.runner import run_analysis
from aglow.analysis.schemas import AnalysisResult
from aglow.billing.service import record_purchase
from aglow.core.clock import get_local_midnight, get_now
from aglow.core.profile_types import FocusArea, SkinType
from aglow.core.storage import get_user_photo_prefix
from aglow.plans.adjusting import adjust_plan
from aglow.plans.change_log import store_changes
from aglow.plans.change_schemas import AnswerPatchTest
from aglow.plans.content_schemas import PlanOverview, TaskSlot
from aglow.plans.exercise_logs import store_exercise_logs
from aglow.plans.loading import load_profile
from aglow.plans.models import Plan, Task
from aglow.plans.schedule import get_day_date, get_member_today
from aglow.plans.schemas import ExerciseLogEntry, Tick
from aglow.plans.service import create_plan
from aglow.plans.ticks import apply_ticks
from aglow.runtime.dependencies import Dependencies
from aglow.scans.models import Scan
from aglow.scans.results import create_analysis_profile
from aglow.scans.schemas import ScanStatus
from aglow.usage.models import DailyUsage
from dev.seeds.personas import PASSWORD, Persona
from dev.seeds.portraits import paint_portrait

SCAN_HOUR = 7
SLOT_HOURS = {TaskSlot.MORNING: 8, TaskSlot.ANYTIME: 18, TaskSlot.NIGHT: 22}


def get_local_time(user: User, day: date, hour: int) -> datetime:
    instant = get_local_midnight(day, user.time_zone) + timedelta(hours=hour)
    return min(instant, get_now()).astimezone(ZoneInfo(user.time_zone))


@cache
def analyse_portrait(
    get_analyser: Callable[[], Analyser], severity: float, profile: AnalysisProfile
) -> tuple[bytes, AnalysisResult]:
    jpeg = normalise_photo(paint_portrait(severity))
    return jpeg, run_analysis(get_analyser(), jpeg, profile)


def create_scan(dependencies: Dependencies, user: User, day: date, severity: float) -> Scan:
    """Analyse and store a painted portrait. Blocks."""
    profile = create_analysis_profile(user)
    jpeg, result = analyse_portrait(dependencies.get_analyser, severity, profile)
    photo_path = f"{get_user_photo_prefix(user.id)}{uuid4()}.jpg"
    dependencies.photo_store.put(photo_path, jpeg)
    return Scan(
        id=uuid4(),
        user_id=user.id,
        photo_path=photo_path,
        status=ScanStatus.DONE,
        usage_date=day,
        created_at=get_local_time(user, day, SCAN_HOUR),
        **result.model_dump(mode="json", by_alias=False),
    )


def create_scan_usage(user: User, scan: Scan) -> DailyUsage:
    return DailyUsage(
        user_id=user.id,
        date=scan.usage_date,
        resets_at=get_local_midnight(scan.usage_date + timedelta(days=1), user.time_zone),
        chat_count=0,
        scan_count=1,
        scan_attempt_count=1,
    )


async def pass_patch_test(session: AsyncSession, user: User, plan: Plan, day: int) -> None:
    [patch_test] = PlanOverview.model_validate(plan.overview).patch_tests
    answer_date = get_day_date(plan.start_date, day)
    answer = AnswerPatchTest(
        type="answer_patch_test",
        id=uuid4(),
        date=answer_date,
        changed_at=get_local_time(user, answer_date, SCAN_HOUR),
        step_id=patch_test.step_id,
        is_calm=True,
    )
    await store_changes(session, user, [answer], answer_date)
    await adjust_plan(session, user, await load_profile(session, user), plan, answer_date)


async def complete_tasks(session: AsyncSession, user: User, plan: Plan, persona: Persona) -> None:
    ticks, logs = [], []
    query = select(Task).where(
        Task.plan_id == plan.id, Task.day <= persona.plan_day, Task.is_visible
    )
    for task in await session.scalars(query.order_by(Task.day, Task.position)):
        is_partial_day = task.day in (*persona.partial_days, persona.plan_day)
        if is_partial_day and task.slot != TaskSlot.MORNING:
            continue
        task_date = get_day_date(plan.start_date, task.day)
        done_at = get_local_time(user, task_date, SLOT_HOURS[TaskSlot(task.slot)])
        ticks.append(Tick(change_id=uuid4(), task_id=task.id, done=True, changed_at=done_at))
        if task.exercise_id is not None:
            logs.append(
                ExerciseLogEntry(id=uuid4(), exercise_id=task.exercise_id, completed_at=done_at)
            )
    await apply_ticks(session, user, ticks)
    await store_exercise_logs(session, user, logs)


async def add_history(
    dependencies: Dependencies, session: AsyncSession, user: User, persona: Persona
) -> None:
    today = get_member_today(user.time_zone, user.day_start)
    start_date = today - timedelta(days=persona.plan_day - 1)
    scans = [
        await run_in_threadpool(
            create_scan, dependencies, user, get_day_date(start_date, day), severity
        )
        for day, severity in persona.scans
    ]
    session.add_all([*scans, *(create_scan_usage(user, scan) for scan in scans)])
    plan = await create_plan(session, user, scans[0], start_date)
    user.photo_consent = True
    user.created_at = user.disclaimer_accepted_at = plan.created_at = scans[0].created_at
    if persona.patch_test_day:
        await pass_patch_test(session, user, plan, persona.patch_test_day)
    if persona.has_ticks:
        await complete_tasks(session, user, plan, persona)


async def create_member(
    dependencies: Dependencies, session: AsyncSession, persona: Persona, email: str, time_zone: str
) -> User:
    user = await create_user(session, email, time_zone, await hash_password(PASSWORD))
    user.email_confirmed_at = get_now()
    user.display_name = persona.display_name
    user.birth_year = 1998
    user.skin_type = SkinType.COMBINATION
    user.goals = [FocusArea.SKIN, FocusArea.JAWLINE, FocusArea.PUFFINESS]
    if persona.concern:
        user.concern = persona.concern
        user.has_sensitive_skin = user.is_pregnant = user.uses_prescription = False
    if persona.is_premium:
        purchase = dependencies.purchase_verifier.verify_receipt("apple", "dev:yearly", user.id)
        await session.run_sync(record_purchase, purchase, user.id)
    if persona.scans:
        await add_history(dependencies, session, user, persona)
    return user
