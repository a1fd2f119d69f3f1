from datetime import datetime

from pydantic import Field

from sotto.api.access import create_owner_blueprint, get_owner, get_session
from sotto.api.schemas.base import InputText, Schema
from sotto.services import push

blueprint = create_owner_blueprint("push")


class PushRegistration(Schema):
    token: InputText = Field(min_length=1, max_length=256)


class NotificationRequest(Schema):
    owner_id: InputText


class PendingNotification(Schema):
    message_id: str
    created_at: datetime


class PendingNotificationList(Schema):
    items: list[PendingNotification]


@blueprint.post("/push/register")
@blueprint.input(PushRegistration, arg_name="body")
@blueprint.respond_empty()
def register_device(body: PushRegistration) -> None:
    push.register_device(get_session(), body.token)


@blueprint.post("/push/notify")
@blueprint.input(NotificationRequest, arg_name="body")
@blueprint.respond_empty()
def send_test_notification(body: NotificationRequest) -> None:
    push.send_test_notification(get_owner(), body.owner_id)


@blueprint.get("/push/pending")
@blueprint.respond_with(PendingNotificationList)
def list_pending_notifications() -> PendingNotificationList:
    return PendingNotificationList(
        items=[
            PendingNotification(message_id=message.id, created_at=message.created_at)
            for message in push.list_pending_messages(get_session())
        ]
    )
