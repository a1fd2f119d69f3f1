from datetime import datetime

from pydantic import Field, StrictBool

from sotto import models
from sotto.api.access import allow_web_session, create_owner_blueprint, get_owner, get_owner_id
from sotto.api.schemas.base import InputText, Schema
from sotto.services import inbox, messages, reports
from sotto.services.text import MAX_MESSAGE_LENGTH

blueprint = create_owner_blueprint("messages")


class Reply(Schema):
    text: str
    created_at: datetime


class Message(Schema):
    id: str
    text: str
    created_at: datetime
    read: bool
    reply: Reply | None


class MessagePage(Schema):
    items: list[Message]
    next_cursor: str | None


class MessageCounts(Schema):
    unread: int
    unanswered: int


class MessageQuery(Schema):
    filter: inbox.InboxFilter = inbox.InboxFilter.ALL
    cursor: InputText = ""
    limit: int = Field(default=20, ge=1, le=100)
    query: InputText = Field(default="", max_length=MAX_MESSAGE_LENGTH)


class MessageUpdate(Schema):
    read: StrictBool


class BulkDeleteRequest(Schema):
    ids: list[InputText] = Field(max_length=1000)


class ReplyRequest(Schema):
    text: InputText


class ReportRequest(Schema):
    reason: models.ReportReason


@allow_web_session
@blueprint.get("/messages")
@blueprint.input(MessageQuery, location="query", arg_name="parameters")
@blueprint.respond_with(MessagePage)
def list_messages(parameters: MessageQuery) -> inbox.InboxPage:
    return inbox.list_messages(
        get_owner_id(),
        limit=parameters.limit,
        cursor=parameters.cursor,
        inbox_filter=parameters.filter,
        query=parameters.query,
    )


@allow_web_session
@blueprint.get("/messages/counts")
@blueprint.respond_with(MessageCounts)
def count_messages() -> inbox.InboxCounts:
    return inbox.count_messages(get_owner_id())


@blueprint.post("/messages/bulk-delete")
@blueprint.input(BulkDeleteRequest, arg_name="body")
@blueprint.respond_empty()
def delete_messages(body: BulkDeleteRequest) -> None:
    messages.delete_messages(get_owner(), body.ids)


@blueprint.post("/messages/mark-all-read")
@blueprint.respond_empty()
def mark_all_read() -> None:
    messages.mark_all_read(get_owner())


@allow_web_session
@blueprint.get("/messages/<id>")
@blueprint.respond_with(Message)
def get_message(id: str) -> models.Message:
    return inbox.get_message(get_owner(), id)


@blueprint.patch("/messages/<id>")
@blueprint.input(MessageUpdate, arg_name="body")
@blueprint.respond_with(Message)
def update_message(id: str, body: MessageUpdate) -> models.Message:
    return messages.set_read_state(get_owner(), id, body.read)


@blueprint.delete("/messages/<id>")
@blueprint.respond_empty()
def delete_message(id: str) -> None:
    messages.delete_message(get_owner(), id)


@blueprint.post("/messages/<id>/reply")
@blueprint.input(ReplyRequest, arg_name="body")
@blueprint.respond_with(Message)
def save_reply(id: str, body: ReplyRequest) -> models.Message:
    return messages.save_reply(get_owner(), id, body.text)


@blueprint.delete("/messages/<id>/reply")
@blueprint.respond_empty()
def delete_reply(id: str) -> None:
    messages.delete_reply(get_owner(), id)


@blueprint.post("/messages/<id>/report")
@blueprint.input(ReportRequest, arg_name="body")
@blueprint.respond_empty()
def report_message(id: str, body: ReportRequest) -> None:
    reports.report_message(get_owner(), id, body.reason)
