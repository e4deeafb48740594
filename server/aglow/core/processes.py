import multiprocessing
import os
import signal
import threading
import time

PARENT_CHECK_INTERVAL_SECONDS = 0.5


def signal_on_parent_exit(signal_number: signal.Signals) -> None:
    """In a child process, send it `signal_number` once its parent is gone.

    An orphan would keep the ports that it inherited, and the program could not restart.
    """
    parent = multiprocessing.parent_process()
    if parent is None:
        return

    def watch_parent() -> None:
        while os.getppid() == parent.pid:
            time.sleep(PARENT_CHECK_INTERVAL_SECONDS)
        os.kill(os.getpid(), signal_number)

    threading.Thread(target=watch_parent, name="parent_watch", daemon=True).start()
