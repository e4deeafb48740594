import os
import subprocess
import sys

from dev.settings import SERVER_DIRECTORY


def run_python(*arguments, **environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=120,
    )


def test_worker_without_models_exits_and_names_the_install_command(tmp_path):
    process = run_python("-m", "dev.worker", MODELS_DIRECTORY=str(tmp_path))

    assert process.returncode == 1
    assert "python -m aglow.analysis.install_models" in process.stderr


def test_api_and_worker_parent_do_not_import_opencv():
    program = (
        "import sys, dev.api, dev.worker;"
        "dev.api.create_dev_app(dev.api.DevSettings());"
        "print('cv2' in sys.modules)"
    )

    assert run_python("-c", program).stdout == "False\n"
