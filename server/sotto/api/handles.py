from sotto.api.access import create_owner_blueprint, get_owner
from sotto.api.schemas.account import Account
from sotto.api.schemas.base import InputText, Schema
from sotto.http.throttles import HANDLE_CHANGE_THROTTLE
from sotto.services import handles

blueprint = create_owner_blueprint("handles")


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
def claim_handle(body: HandleRequest) -> Account:
    with HANDLE_CHANGE_THROTTLE.count_success(get_owner().id):
        handles.claim_handle(get_owner(), body.handle)
    return Account.from_owner(get_owner())
