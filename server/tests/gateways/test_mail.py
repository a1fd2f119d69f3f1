from flask import Flask
from flask_mail import Mail

from sotto.gateways.mail import SmtpMailer


def test_mail_is_sent_from_the_configured_address():
    app = Flask(__name__)
    app.config.update(MAIL_SUPPRESS_SEND=True, MAIL_DEFAULT_SENDER="codes@sotto.example")
    mail = Mail(app)

    with app.app_context(), mail.record_messages() as outbox:
        SmtpMailer(mail).send_mail("sam@example.com", "Subject", "Body")

    assert [(item.sender, item.recipients, item.subject, item.body) for item in outbox] == [
        ("codes@sotto.example", ["sam@example.com"], "Subject", "Body")
    ]
