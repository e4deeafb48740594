"""Writes the files that the app derives from the server: `python -m dev.generate`."""

import json
from pathlib import Path

from aglow.accounts.field_types import TIME_ZONES
from aglow.app import create_app
from aglow.chat.schemas import MAX_MESSAGE_LENGTH
from aglow.exercises.catalogue import get_exercises, get_routines
from aglow.ingredients.labels import MAX_LABEL_LENGTH
from aglow.products.schemas import MAX_CHANGE_COUNT, MAX_PRODUCT_COUNT, MAX_PRODUCT_NAME_LENGTH
from aglow.styles.catalogue import get_style_catalogue
from dev.dependencies import create_dev_dependencies
from dev.form_limits import collect_form_limits
from dev.settings import SERVER_DIRECTORY


def write_json(path: Path, content: object) -> None:
    path.write_text(json.dumps(content, indent=2, ensure_ascii=False) + "\n", encoding="utf-8")


def main() -> None:
    write_json(SERVER_DIRECTORY / "openapi.json", create_app(create_dev_dependencies()).openapi())
    write_json(
        SERVER_DIRECTORY.parent / "src/config/accountLimits.generated.json", collect_form_limits()
    )
    write_json(SERVER_DIRECTORY.parent / "src/config/timeZones.generated.json", sorted(TIME_ZONES))
    write_json(
        SERVER_DIRECTORY.parent / "src/config/chatLimits.generated.json",
        {"maxMessageLength": MAX_MESSAGE_LENGTH},
    )
    write_json(
        SERVER_DIRECTORY.parent / "src/config/shelfLimits.generated.json",
        {
            "maxChangeCount": MAX_CHANGE_COUNT,
            "maxLabelLength": MAX_LABEL_LENGTH,
            "maxNameLength": MAX_PRODUCT_NAME_LENGTH,
            "maxProductCount": MAX_PRODUCT_COUNT,
        },
    )
    write_json(
        SERVER_DIRECTORY.parent / "src/assets/exercises.generated.json",
        [exercise.model_dump(mode="json") for exercise in get_exercises()],
    )
    write_json(
        SERVER_DIRECTORY.parent / "src/assets/yogaRoutines.generated.json",
        [routine.model_dump(mode="json") for routine in get_routines()],
    )
    write_json(
        SERVER_DIRECTORY.parent / "src/assets/styles.generated.json",
        get_style_catalogue().model_dump(mode="json"),
    )


if __name__ == "__main__":
    main()
