"""Production worker entry point: `python -m aglow.worker`."""

import logging
import sys
from collections.abc import Callable
from pathlib import Path

from aglow.analysis.model_files import MODEL_FILES, ModelsNotInstalledError
from aglow.core.logs import configure_logging
from aglow.core.metrics import serve_metrics
from aglow.job_registry import JOBS, PERIODIC_JOBS
from aglow.production import create_production_dependencies, load_settings_or_exit
from aglow.runtime.consumer import WorkerOptions
from aglow.runtime.dependencies import Dependencies
from aglow.runtime.supervisor import Supervisor


def exit_unless_models_installed(models_directory: Path) -> None:
    try:
        for model_file in MODEL_FILES:
            model_file.get_verified_path(models_directory)
    except ModelsNotInstalledError as error:
        sys.exit(str(error))


def run_worker(
    create_dependencies: Callable[[], Dependencies],
    scan_process_count: int | None,
    log_level: int = logging.INFO,
) -> None:
    """Run until the process is told to stop. macOS pickles `create_dependencies` by its name."""
    configure_logging(log_level)
    settings = create_dependencies().settings
    exit_unless_models_installed(settings.models_directory)
    jobs = [*JOBS, *PERIODIC_JOBS]
    options = WorkerOptions(settings, create_dependencies, jobs, scan_process_count, log_level)
    Supervisor(options, PERIODIC_JOBS).run()


def main() -> None:
    configure_logging()
    settings = load_settings_or_exit()
    with serve_metrics(settings.metrics_host, settings.worker_metrics_port):
        run_worker(create_production_dependencies, settings.worker_process_count)


if __name__ == "__main__":
    main()
