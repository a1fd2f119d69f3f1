from sotto.http.throttles import CREDENTIAL_THROTTLE, SIGN_IN_THROTTLE, get_client_network
from sotto.models import User
from sotto.services.authentication import verify_credentials
from sotto.services.credentials import clean_email


def verify_sign_in(email: str, password: str) -> User:
    """Verifies credentials under the limits on failures per network and per email address."""
    email = clean_email(email)
    with (
        CREDENTIAL_THROTTLE.count_failure(get_client_network()),
        SIGN_IN_THROTTLE.count_failure(email),
    ):
        return verify_credentials(email, password)
