"""Account deletion without the app. A signed form field, not a cookie, links the two steps."""

from flask import Blueprint, Response, request
from itsdangerous import BadData, URLSafeTimedSerializer

from sotto.config import get_settings
from sotto.errors import AppError
from sotto.http.sign_in import verify_sign_in
from sotto.models import User
from sotto.services.accounts import delete_account, find_owner
from sotto.services.hashing import compute_keyed_hash
from sotto.site.rendering import mark_confidential, render_page

TOKEN_LIFETIME_SECONDS = 10 * 60

blueprint = Blueprint("deletion", __name__, url_prefix="/delete-account")
blueprint.after_request(mark_confidential)


@blueprint.get("", strict_slashes=False)
@blueprint.get("/confirm")
def show_sign_in_form() -> Response:
    return render_page("deletion/sign_in.html")


@blueprint.post("")
def submit_sign_in_form() -> Response:
    email = request.form.get("email", "")
    try:
        owner = verify_sign_in(email, request.form.get("password", ""))
    except AppError as error:
        return render_page(
            "deletion/sign_in.html", error.status_code, email=email, error_message=error.message
        )
    deletion_token = _create_serializer().dumps([owner.id, _compute_password_digest(owner)])
    return render_page("deletion/confirm.html", handle=owner.handle, deletion_token=deletion_token)


@blueprint.post("/confirm")
def submit_confirmation_form() -> Response:
    deletion_token = request.form.get("deletion_token", "")
    owner = _find_token_owner(deletion_token)
    if owner is None:
        return render_page(
            "deletion/sign_in.html", 403, error_message="Your sign-in expired. Sign in again."
        )

    confirmation = request.form.get("confirmation", "")
    if confirmation.strip().upper() != "DELETE":
        return render_page(
            "deletion/confirm.html",
            422,
            handle=owner.handle,
            deletion_token=deletion_token,
            confirmation=confirmation,
            error_message="Type DELETE to confirm.",
        )

    delete_account(owner)
    return render_page("deletion/done.html")


def _create_serializer() -> URLSafeTimedSerializer:
    secret_key = get_settings().secret_key.get_secret_value()
    return URLSafeTimedSerializer(secret_key, salt="account-deletion")


def _find_token_owner(deletion_token: str) -> User | None:
    try:
        owner_id, password_digest = _create_serializer().loads(
            deletion_token, max_age=TOKEN_LIFETIME_SECONDS
        )
    except BadData:
        return None
    owner = find_owner(owner_id)
    return owner if owner and _compute_password_digest(owner) == password_digest else None


def _compute_password_digest(owner: User) -> str:
    """Changes at a password reset, which therefore invalidates the deletion token."""
    return compute_keyed_hash("deletion-token", owner.password_hash).hex()
