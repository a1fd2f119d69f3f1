from datetime import datetime
from http import HTTPStatus

from flask import request

from sotto import models
from sotto.api.access import (
    allow_web_session,
    create_owner_blueprint,
    create_public_blueprint,
    get_owner,
    get_session,
)
from sotto.api.schemas.base import InputText, Schema
from sotto.http.throttles import PAIRING_THROTTLE, get_client_network
from sotto.services import pairing
from sotto.services.handles import create_link_url, require_handle
from sotto.services.sessions import encode_token
from sotto.services.streaks import get_current_streak

blueprint = create_owner_blueprint("pairing")
public_blueprint = create_public_blueprint("public_pairing")


class PairingCode(Schema):
    code: str
    expires_at: datetime


class PairingRequest(Schema):
    code: InputText


class WebAuthentication(Schema):
    token: str
    expires_at: datetime


class WebSession(Schema):
    id: str
    browser_name: str | None
    system_name: str | None
    created_at: datetime
    expires_at: datetime


class WebSessionList(Schema):
    items: list[WebSession]


class ViewerProfile(Schema):
    handle: str
    link: str
    send_page_headline: str | None
    streak_days: int
    expires_at: datetime


@blueprint.post("/pair/code")
@blueprint.respond_with(PairingCode, HTTPStatus.CREATED)
def create_pairing_code() -> models.PairingCode:
    return pairing.create_pairing_code(get_owner())


@public_blueprint.post("/pair/redeem")
@public_blueprint.input(PairingRequest, arg_name="body")
@public_blueprint.respond_with(WebAuthentication)
def redeem_pairing_code(body: PairingRequest) -> WebAuthentication:
    with PAIRING_THROTTLE.count_failure(get_client_network()):
        session = pairing.redeem_pairing_code(body.code, request.user_agent.string)
    return WebAuthentication(token=encode_token(session), expires_at=session.expires_at)


@blueprint.get("/pair/sessions")
@blueprint.respond_with(WebSessionList)
def list_web_sessions() -> WebSessionList:
    return WebSessionList(items=pairing.list_web_sessions(get_owner()))


@blueprint.delete("/pair/sessions/<id>")
@blueprint.respond_empty()
def revoke_web_session(id: str) -> None:
    pairing.revoke_web_session(get_owner(), id)


@allow_web_session
@blueprint.get("/pair/profile")
@blueprint.respond_with(ViewerProfile)
def get_viewer_profile() -> ViewerProfile:
    owner = get_owner()
    handle = require_handle(owner)
    return ViewerProfile(
        handle=handle,
        link=create_link_url(handle),
        send_page_headline=owner.send_page_headline,
        streak_days=get_current_streak(owner).days,
        expires_at=get_session().expires_at,
    )
