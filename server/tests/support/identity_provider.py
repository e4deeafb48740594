"""A local HTTP server that plays Apple's and Google's key, token and revocation endpoints."""

import json
import threading
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from aglow.core.clock import get_now


def generate_signing_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class MockIdentityProvider(HTTPServer):
    def __init__(self, signing_key):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.signing_key = signing_key
        self.key_id = uuid4().hex
        self.key_request_count = 0
        # Maps each unused authorization code to its subject.
        self.authorization_codes = {}
        # Maps a path to the last form posted to it.
        self.forms = {}
        # Maps a path to the (status, body) that replaces its normal response.
        self.failures = {}
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()

    def stop(self):
        self.shutdown()
        self.server_close()

    def rotate_key(self):
        self.signing_key = generate_signing_key()
        self.key_id = uuid4().hex

    def sign_token(self, claims, key=None, algorithm="RS256"):
        """A claim whose value is None is left out."""
        claims = {"exp": get_now() + timedelta(minutes=10)} | claims
        payload = {name: value for name, value in claims.items() if value is not None}
        key = None if algorithm == "none" else key or self.signing_key
        return jwt.encode(payload, key, algorithm, {"kid": self.key_id})

    def create_response(self, path, form):
        if path in self.failures:
            return self.failures[path]
        if path == "/keys":
            self.key_request_count += 1
            key = RSAAlgorithm.to_jwk(self.signing_key.public_key(), as_dict=True)
            return 200, {"keys": [key | {"kid": self.key_id, "alg": "RS256", "use": "sig"}]}
        self.forms[path] = form
        if path == "/auth/revoke":
            return 200, ""
        subject = self.authorization_codes.pop(form["code"], None)
        if subject is None:
            return 400, {"error": "invalid_grant"}
        return 200, {
            "refresh_token": "refresh-token",
            "id_token": self.sign_token({"sub": subject}),
        }


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.send_body(*self.server.create_response(self.path, {}))

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        self.send_body(*self.server.create_response(self.path, form))

    def send_body(self, status, body):
        self.send_response(status)
        self.end_headers()
        self.wfile.write((body if isinstance(body, str) else json.dumps(body)).encode())
