from pathlib import Path
from urllib.parse import quote


class PrintingMailer:
    """Prints each mail, and keeps the newest one per recipient in a file for browser tests."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def send(self, recipient: str, subject: str, body: str) -> None:
        text = f"To: {recipient}\nSubject: {subject}\n\n{body}"
        print(text, flush=True)
        self._directory.mkdir(parents=True, exist_ok=True)
        self._get_path(recipient).write_text(text)

    def read_newest_mail(self, recipient: str) -> str:
        try:
            return self._get_path(recipient).read_text()
        except OSError:
            return ""

    def _get_path(self, recipient: str) -> Path:
        return self._directory / f"{quote(recipient, safe='@')}.txt"
