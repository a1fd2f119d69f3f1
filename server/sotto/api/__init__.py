from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Flask, Response, abort, request

from sotto.api import (
    account,
    ads,
    auth,
    blocks,
    filter_terms,
    handles,
    messages,
    pairing,
    purchases,
    push,
    senders,
    status,
)
from sotto.api.access import register_login_manager
from sotto.api.error_handlers import register_error_handlers
from sotto.api.json_provider import PydanticJsonProvider
from sotto.api.sockets import register_sockets
from sotto.services.text import validate_url_encoding

api_blueprint = APIBlueprint("api", __name__)
for resource_blueprint in (
    account.blueprint,
    ads.blueprint,
    auth.blueprint,
    auth.public_blueprint,
    blocks.blueprint,
    filter_terms.blueprint,
    handles.blueprint,
    messages.blueprint,
    pairing.blueprint,
    pairing.public_blueprint,
    purchases.blueprint,
    push.blueprint,
    senders.public_blueprint,
    status.public_blueprint,
):
    api_blueprint.register_blueprint(resource_blueprint)


@api_blueprint.before_request
def validate_query_string() -> None:
    validate_url_encoding(request.query_string)


@api_blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def register_api(app: Flask) -> None:
    app.config.from_object("apiflask.settings")
    app.json = PydanticJsonProvider(app)
    app.before_request(_reject_nul_in_path)
    app.register_blueprint(api_blueprint)
    register_error_handlers(app)
    register_login_manager(app)
    register_sockets(app)


def _reject_nul_in_path() -> None:
    # PostgreSQL rejects NUL even in a lookup, and no stored identifier contains one.
    if "\0" in request.path:
        abort(HTTPStatus.NOT_FOUND)
