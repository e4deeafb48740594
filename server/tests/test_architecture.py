"""The import, commit and lock rules of docs/architecture.md."""

import ast
from collections import defaultdict
from graphlib import TopologicalSorter
from pathlib import Path

import pytest

import aglow

PACKAGE_DIRECTORY = Path(aglow.__file__).parent
PURE_PACKAGES = {"analysis", "coach", "exercises", "ingredients", "safety", "styles", "text"}
# Modules of `core` that hold only types and constants.
PURE_CORE_MODULES = {
    f"aglow.core.{name}" for name in ("clock", "profile_types", "schemas", "settings")
}
INFRASTRUCTURE_LIBRARIES = {"boto3", "celery", "fastapi", "redis", "sqlalchemy", "starlette"}
# Commands that live in a domain's package and build the production dependencies.
COMMAND_FILES = {"privacy/replay.py"}

SOURCES = {
    path.relative_to(PACKAGE_DIRECTORY).as_posix(): path.read_text()
    for path in PACKAGE_DIRECTORY.rglob("*.py")
}
ROOT_MODULES = {file_name.removesuffix(".py") for file_name in SOURCES if "/" not in file_name}


def list_imports(source):
    for node in ast.walk(ast.parse(source)):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield node.module


@pytest.fixture(scope="module")
def imported_modules():
    """Maps each package of `aglow` to the modules that it imports."""
    modules = defaultdict(set)
    for file_name, source in SOURCES.items():
        if "/" in file_name and file_name not in COMMAND_FILES:
            modules[file_name.split("/")[0]].update(list_imports(source))
    return modules


@pytest.fixture(scope="module")
def imported_packages(imported_modules):
    return {
        package: {name.split(".")[1] for name in modules if name.startswith("aglow.")} - {package}
        for package, modules in imported_modules.items()
    }


def find_files_containing(*fragments):
    return {name for name, source in SOURCES.items() if any(text in source for text in fragments)}


def test_core_imports_no_other_package(imported_packages):
    assert imported_packages["core"] == set()


def test_runtime_imports_no_domain(imported_packages):
    assert imported_packages["runtime"] <= PURE_PACKAGES | {"core"}


@pytest.mark.parametrize("package", sorted(PURE_PACKAGES))
def test_pure_package_imports_no_web_or_database_code(package, imported_modules):
    forbidden_modules = {
        name
        for name in imported_modules[package] - PURE_CORE_MODULES
        if name.split(".")[0] in INFRASTRUCTURE_LIBRARIES
        or (name.startswith("aglow.") and name.split(".")[1] not in PURE_PACKAGES)
    }

    assert forbidden_modules == set()


def test_safety_imports_nothing_of_the_coach(imported_packages):
    assert "coach" not in imported_packages["safety"]


def test_packages_form_no_import_cycle(imported_packages):
    assert set(TopologicalSorter(imported_packages).static_order()) >= set(imported_packages)


def test_no_package_imports_a_root_module(imported_packages):
    assert set().union(*imported_packages.values()) & ROOT_MODULES == set()


def test_production_code_imports_no_development_code(imported_modules):
    top_level_names = {name.split(".")[0] for names in imported_modules.values() for name in names}

    assert top_level_names & {"benchmarks", "dev", "tests", "training"} == set()


def test_only_the_transaction_owner_opens_or_commits_a_session():
    file_names = find_files_containing(".commit(", "create_session(", "create_session.begin(")

    assert file_names == {"runtime/transactions.py"}


def test_only_lock_user_locks_the_user_row():
    file_names = {
        name
        for name, source in SOURCES.items()
        for line in source.splitlines()
        if "with_for_update" in line and "(User" in line
    }

    assert file_names == {"accounts/locking.py"}
