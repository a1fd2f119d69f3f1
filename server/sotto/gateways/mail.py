from typing import Protocol

from flask_mail import Mail, Message


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, mail: Mail) -> None:
        self._mail = mail

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self._mail.send(Message(subject, recipients=[recipient], body=body))
