from flask import Response, stream_with_context
from pydantic import StrictBool

from sotto.api.access import create_owner_blueprint, get_owner
from sotto.api.export import AccountExport, stream_export
from sotto.api.schemas.account import Account
from sotto.api.schemas.base import InputText, Schema
from sotto.models import PauseDuration
from sotto.services import accounts, pausing

blueprint = create_owner_blueprint("account")


class AccountUpdate(Schema):
    send_page_headline: InputText | None = None
    safety_filter_on: StrictBool | None = None
    notify_on: StrictBool | None = None
    time_zone: InputText | None = None


class PauseRequest(Schema):
    duration: PauseDuration


@blueprint.get("/account")
@blueprint.respond_with(Account)
def get_account() -> Account:
    return Account.from_owner(get_owner())


@blueprint.patch("/account")
@blueprint.input(AccountUpdate, arg_name="body")
@blueprint.respond_with(Account)
def update_account(body: AccountUpdate) -> Account:
    accounts.update_account(get_owner(), **body.model_dump(exclude_unset=True))
    return Account.from_owner(get_owner())


@blueprint.delete("/account")
@blueprint.respond_empty()
def delete_account() -> None:
    accounts.delete_account(get_owner())


@blueprint.put("/account/pause")
@blueprint.input(PauseRequest, arg_name="body")
@blueprint.respond_with(Account)
def pause_link(body: PauseRequest) -> Account:
    pausing.pause_link(get_owner(), body.duration)
    return Account.from_owner(get_owner())


@blueprint.delete("/account/pause")
@blueprint.respond_with(Account)
def resume_link() -> Account:
    pausing.resume_link(get_owner())
    return Account.from_owner(get_owner())


@blueprint.get("/account/export")
@blueprint.respond_with(AccountExport)
def export_account() -> Response:
    return Response(
        stream_with_context(stream_export(get_owner())),
        mimetype="application/json",
        headers={"Content-Disposition": "attachment; filename=sotto-export.json"},
    )
