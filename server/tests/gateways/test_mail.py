import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from flask import Flask
from flask_mail import Mail

from dev.deployment.processes import LOOPBACK_HOST, find_free_port
from sotto.gateways.mail import SmtpMailer


def test_mail_is_sent_from_the_configured_address():
    app = Flask(__name__)
    app.config.update(MAIL_SUPPRESS_SEND=True, MAIL_DEFAULT_SENDER="codes@sotto.example")
    mail = Mail(app)

    with app.app_context(), mail.record_messages() as outbox:
        SmtpMailer().send_mail("sam@example.com", "Subject", "Body")

    assert [(item.sender, item.recipients, item.subject, item.body) for item in outbox] == [
        ("codes@sotto.example", ["sam@example.com"], "Subject", "Body")
    ]


@pytest.fixture(params=[("tls_context", "MAIL_USE_TLS"), ("ssl_context", "MAIL_USE_SSL")])
def app_with_untrusted_server(request):
    controller_option, config_key = request.param
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    trustme.CA().issue_cert(LOOPBACK_HOST).configure_cert(context)
    controller = Controller(None, LOOPBACK_HOST, find_free_port(), **{controller_option: context})
    controller.start()
    app = Flask(__name__)
    app.config.update({config_key: True}, MAIL_SERVER=LOOPBACK_HOST, MAIL_PORT=controller.port)
    Mail(app)
    yield app
    controller.stop()


def test_untrusted_certificate_is_refused(app_with_untrusted_server):
    with app_with_untrusted_server.app_context(), pytest.raises(ssl.SSLCertVerificationError):
        SmtpMailer().send_mail("sam@example.com", "Subject", "Body")
