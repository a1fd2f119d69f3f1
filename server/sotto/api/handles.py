from http import HTTPStatus

from sotto.api.access import create_owner_blueprint, get_owner
from sotto.api.schemas.account import Account
from sotto.api.schemas.base import InputText, Schema
from sotto.services import handles
from sotto.web.throttles import limiter

blueprint = create_owner_blueprint("handles")

# Each change reserves the old handle, so unlimited changes could reserve every good name.
throttle_handle_changes = limiter.limit(
    "10 per day",
    key_func=lambda: get_owner().id,
    deduct_when=lambda response: response.status_code == HTTPStatus.OK,
)


class HandleRequest(Schema):
    handle: InputText


class HandleAvailability(Schema):
    handle: str
    available: bool
    link: str


@blueprint.get("/handles/<handle>")
@blueprint.respond_with(HandleAvailability)
def check_availability(handle: str) -> handles.HandleAvailability:
    return handles.check_availability(get_owner(), handle)


@blueprint.post("/handles")
@blueprint.input(HandleRequest, arg_name="body")
@blueprint.respond_with(Account)
@throttle_handle_changes
def claim_handle(body: HandleRequest) -> Account:
    handles.claim_handle(get_owner(), body.handle)
    return Account.from_owner(get_owner())
