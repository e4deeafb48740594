"""Loopback servers that stand in for a service with a fault."""

import socket
import threading
from contextlib import contextmanager, suppress
from socketserver import StreamRequestHandler, ThreadingTCPServer

from dev.processes import HOST


@contextmanager
def serve_tcp(handle_connection):
    """Yield the port of a server that calls `handle_connection(handler)` in a thread."""

    class Handler(StreamRequestHandler):
        def handle(self):
            with suppress(OSError):
                handle_connection(self)

    class Server(ThreadingTCPServer):
        daemon_threads = True

    with Server((HOST, 0), Handler) as server:
        threading.Thread(target=server.serve_forever, args=(0.02,), daemon=True).start()
        try:
            yield server.server_address[1]
        finally:
            server.shutdown()


def read_without_answering(handler):
    while handler.connection.recv(4096):
        pass


class SilenceableProxy:
    """Forwards connections to a loopback port. Pass `handle_connection` to `serve_tcp`."""

    def __init__(self, target_port):
        self._target_port = target_port
        self._generation = 0

    def silence_open_connections(self):
        """They stay open and carry nothing, as after a firewall has forgotten them."""
        self._generation += 1

    def handle_connection(self, handler):
        generation = self._generation

        def forward(source, destination):
            with suppress(OSError):
                while chunk := source.recv(65_536):
                    if generation == self._generation:
                        destination.sendall(chunk)
                destination.shutdown(socket.SHUT_RDWR)

        with socket.create_connection((HOST, self._target_port)) as target:
            threading.Thread(target=forward, args=(target, handler.connection), daemon=True).start()
            forward(handler.connection, target)
