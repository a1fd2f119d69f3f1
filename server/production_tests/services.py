"""The services around the server. Each listens on a free loopback port."""

import re
import ssl
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult, LoginPassword

from dev.deployment.processes import LOOPBACK_HOST, ServerProcess, find_free_port, wait_until
from sotto.config import REPOSITORY_DIRECTORY

REFUSED_RECIPIENT = "refused@example.com"
SMTP_LOGIN = LoginPassword(b"sotto", b"smtp-password")

NGINX_MAIN_CONFIG = """
daemon off;
master_process off;
pid nginx.pid;
error_log stderr info;
events {}
http {
    access_log nginx-access.log;
    client_body_temp_path temp;
    fastcgi_temp_path temp;
    proxy_temp_path temp;
    scgi_temp_path temp;
    uwsgi_temp_path temp;
    include site.conf;
}
"""


class MailSink:
    """An aiosmtpd handler that keeps the latest mail of each recipient."""

    def __init__(self):
        self._mail_by_recipient = {}

    async def handle_DATA(self, _server, _session, envelope):
        [recipient] = envelope.rcpt_tos
        if recipient == REFUSED_RECIPIENT:
            return f"550 <{recipient}>: no such user"
        self._mail_by_recipient[recipient] = message_from_bytes(
            envelope.content, policy=policy.default
        )
        return "250 OK"

    def wait_for_code(self, recipient):
        mail = wait_until(lambda: self._mail_by_recipient.get(recipient))
        return re.search(r"\d{6}", mail.get_body().get_content())[0]


def create_smtp_server(mail_sink, certificate):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(tls_context)
    return Controller(
        mail_sink,
        LOOPBACK_HOST,
        find_free_port(),
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=_authenticate_login,
    )


def _authenticate_login(_server, _session, _envelope, _mechanism, login):
    return AuthResult(success=login == SMTP_LOGIN, handled=False)


def create_database_proxy(directory, engine):
    """Relays TCP to PostgreSQL. Killing it cuts only the connections that pass through it."""
    with engine.connect() as connection:
        info = connection.connection.driver_connection.info
        is_unix_socket = info.host.startswith("/")
        target = (
            f"UNIX-CONNECT:{info.host}/.s.PGSQL.{info.port}"
            if is_unix_socket
            else f"TCP:{info.host}:{info.port},nodelay"
        )
    port = find_free_port()
    listener = f"TCP-LISTEN:{port},bind={LOOPBACK_HOST},backlog=128,fork,nodelay,reuseaddr"
    return ServerProcess(["socat", listener, target], directory / "socat.log", port=port)


def create_tls_proxy(directory, upstream_port, certificate):
    """Runs nginx on the sample configuration, with only its addresses and key paths replaced."""
    certificate.cert_chain_pems[0].write_to_path(directory / "fullchain.pem")
    certificate.private_key_pem.write_to_path(directory / "privkey.pem")
    port = find_free_port()
    sample_config = (REPOSITORY_DIRECTORY / "deploy" / "nginx.conf").read_text()
    (directory / "site.conf").write_text(
        re.sub(r"listen \[::\].*", "", sample_config)
        .replace("listen 80", f"listen {LOOPBACK_HOST}:{find_free_port()}")
        .replace("listen 443", f"listen {LOOPBACK_HOST}:{port}")
        .replace(":8000;", f":{upstream_port};")
        .replace("/etc/sotto/tls", str(directory))
    )
    (directory / "nginx.conf").write_text(NGINX_MAIN_CONFIG)
    command = ["nginx", "-p", str(directory), "-c", "nginx.conf", "-e", "stderr"]
    return ServerProcess(command, directory / "nginx.log", port=port)
