from http import HTTPStatus

from pydantic import Field

from sotto.api.access import create_public_blueprint
from sotto.api.schemas.base import InputText, Schema
from sotto.http.sending import submit_from_request
from sotto.services import conversations, links, prompts

public_blueprint = create_public_blueprint("senders")


class LinkStatus(Schema):
    handle: str
    paused: bool


class SubmissionHeaders(Schema):
    idempotency_key: InputText = Field(default="", alias="Idempotency-Key", max_length=200)


class Submission(Schema):
    text: InputText


class SubmissionReceipt(Schema):
    reply_token: str


class Conversation(Schema):
    message: str
    reply: str | None


class Prompt(Schema):
    text: str


@public_blueprint.get("/s/<handle>")
@public_blueprint.respond_with(LinkStatus)
def get_link_status(handle: str) -> LinkStatus:
    link = links.get_link(handle)
    return LinkStatus(handle=link.handle, paused=link.is_paused)


@public_blueprint.post("/s/<handle>/messages")
@public_blueprint.input(SubmissionHeaders, location="headers", arg_name="headers")
@public_blueprint.input(Submission, arg_name="body")
@public_blueprint.respond_with(SubmissionReceipt, HTTPStatus.CREATED)
def submit_message(handle: str, headers: SubmissionHeaders, body: Submission) -> SubmissionReceipt:
    reply_token = submit_from_request(handle, body.text, headers.idempotency_key)
    return SubmissionReceipt(reply_token=reply_token)


@public_blueprint.get("/r/<token>")
@public_blueprint.respond_with(Conversation)
def get_conversation(token: str) -> conversations.Conversation:
    return conversations.get_conversation(token)


@public_blueprint.get("/prompts/random")
@public_blueprint.respond_with(Prompt)
def get_random_prompt() -> Prompt:
    return Prompt(text=prompts.get_random_prompt())
