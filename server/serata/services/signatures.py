"""Values derived from the secret key."""

import hmac

from serata.runtime import get_settings

# Without characters that look alike, such as 0 and O.
_BIO_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
_BIO_CODE_LENGTH = 5


def compute_signature(*parts: object) -> bytes:
    """Return the HMAC-SHA256 of `parts`, of which the first names the signature's purpose."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, "\n".join(map(str, parts)).encode(), "sha256")


def compute_bio_code(creator_id: int) -> str:
    """Return the code that a creator puts in their bio to show that they own the handle."""
    signature = compute_signature("bio_code", creator_id)[:_BIO_CODE_LENGTH]
    characters = (_BIO_CODE_ALPHABET[byte % len(_BIO_CODE_ALPHABET)] for byte in signature)
    return f"SERATA-{''.join(characters)}"
