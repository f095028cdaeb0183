import unicodedata

from werkzeug.security import check_password_hash, generate_password_hash

from serata.runtime import get_runtime


def hash_password(password: str) -> str:
    executor = get_runtime().password_executor
    return executor.submit(generate_password_hash, _normalize_password(password)).result()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches, taking as long when `password_hash` is `None`."""
    if password_hash is None:
        hash_password(password)
        return False
    executor = get_runtime().password_executor
    return executor.submit(
        check_password_hash, password_hash, _normalize_password(password)
    ).result()


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they send an accented letter as one code point or two.
    return unicodedata.normalize("NFC", password)
