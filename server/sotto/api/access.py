"""Authentication of owner routes. A web session is refused unless the view opts in."""

from collections.abc import Callable
from functools import cached_property
from typing import TypeVar

from flask import Flask, Request, current_app, request
from flask_login import LoginManager, UserMixin, current_user

from sotto.api.blueprint import JsonBlueprint
from sotto.errors import ForbiddenError, SessionEndedError
from sotto.models import AuthSession, SessionKind, User
from sotto.services.sessions import SessionIdentity, identify_session, load_session

OWNER_TAG = "Owner"
PUBLIC_TAG = "Public"

View = TypeVar("View", bound=Callable[..., object])

web_session_views: set[Callable[..., object]] = set()


class Principal(UserMixin):
    def __init__(self, identity: SessionIdentity) -> None:
        self.id = identity.owner_id
        self.identity = identity

    @cached_property
    def session(self) -> AuthSession:
        """Loaded on first use, because inbox pages and counts need only `identity`."""
        return load_session(self.identity.session_id)


def register_login_manager(app: Flask) -> None:
    app.config["SESSION_PROTECTION"] = None
    LoginManager(app, add_context_processor=False).request_loader(_load_principal)


def _load_principal(incoming_request: Request) -> Principal | None:
    authorization = incoming_request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return Principal(identify_session(authorization.token))


def create_public_blueprint(name: str) -> JsonBlueprint:
    return JsonBlueprint(name, __name__, tag=PUBLIC_TAG)


def create_owner_blueprint(name: str) -> JsonBlueprint:
    blueprint = JsonBlueprint(name, __name__, tag=OWNER_TAG)
    blueprint.before_request(_authorize_request)
    return blueprint


def allow_web_session(view: View) -> View:
    """Must be the outermost decorator, so that it receives the registered view."""
    web_session_views.add(view)
    return view


def get_session() -> AuthSession:
    return _get_principal().session


def get_owner_id() -> str:
    return _get_principal().id


def get_owner() -> User:
    return get_session().owner


def _get_principal() -> Principal:
    principal: object = current_user
    if not isinstance(principal, Principal):
        raise SessionEndedError
    return principal


def _authorize_request() -> None:
    view = current_app.view_functions[str(request.endpoint)]
    if _get_principal().identity.kind is SessionKind.WEB and view not in web_session_views:
        raise ForbiddenError("read_only_session", "This browser can only read. Use the app.")
