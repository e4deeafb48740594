"""Password hashing. Callers hold no database connection while they await these functions."""

import asyncio
import base64
import hashlib
import os
import unicodedata

import bcrypt

from aglow.core.threads import create_low_priority_pool

BCRYPT_ROUNDS = 12

# Half the cores, in a pool of its own: a burst of logins queues here and delays nothing else.
HASHING_POOL = create_low_priority_pool(max((os.cpu_count() or 1) // 2, 1), "bcrypt")


def prehash_password(password: str) -> bytes:
    """Fit any password into bcrypt's 72 bytes, however the keyboard encoded its characters."""
    normalised_password = unicodedata.normalize("NFKC", password)
    return base64.b64encode(hashlib.sha256(normalised_password.encode()).digest())


async def hash_password(password: str) -> str:
    password_hash = await asyncio.get_running_loop().run_in_executor(
        HASHING_POOL, bcrypt.hashpw, prehash_password(password), bcrypt.gensalt(BCRYPT_ROUNDS)
    )
    return password_hash.decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes equally long without a `password_hash`, so timing does not reveal an account."""
    if password_hash is None:
        await hash_password(password)
        return False
    return await asyncio.get_running_loop().run_in_executor(
        HASHING_POOL, bcrypt.checkpw, prehash_password(password), password_hash.encode()
    )
