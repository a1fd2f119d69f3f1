import hmac

from sotto.config import get_settings


def compute_keyed_hash(purpose: str, *values: str) -> bytes:
    """Returns an HMAC under SECRET_KEY. `purpose` keeps equal values unlinkable across uses."""
    key = get_settings().secret_key.get_secret_value()
    return hmac.digest(key.encode(), "\0".join((purpose, *values)).encode(), "sha256")
