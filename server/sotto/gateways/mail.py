import ssl
from smtplib import SMTP, SMTP_SSL
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any TLS certificate and has no timeout."""

    def configure_host(self) -> SMTP:
        tls_context = ssl.create_default_context()
        address = (self.mail.server, self.mail.port)
        host = (
            SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
            if self.mail.use_ssl
            else SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if self.mail.use_tls:
            host.starttls(context=tls_context)
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailer:
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, recipients=[recipient], body=body))
