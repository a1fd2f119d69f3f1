"""One deployment serves all tests. Each test has its own owner and IP addresses."""

import pytest
import trustme
from celery import Celery
from moto.server import ThreadedMotoServer
from sqlalchemy import NullPool, create_engine

from dev.databases import create_temporary_database
from dev.deployment.processes import LOOPBACK_HOST, find_free_port, wait_until
from dev.deployment.release import create_redis_server, create_s3_environment, install_release
from dev.settings import DevelopmentSettings
from production_tests.clients import Client, create_owner_client
from production_tests.services import (
    SMTP_LOGIN,
    MailSink,
    create_database_proxy,
    create_smtp_server,
    create_tls_proxy,
)
from tests.factories import Session, create_owner


@pytest.fixture(scope="session")
def deployment_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("deployment")


@pytest.fixture(scope="session")
def engine():
    with create_temporary_database(DevelopmentSettings().sqlalchemy_url) as database_url:
        engine = create_engine(database_url, poolclass=NullPool)
        Session.configure(bind=engine)
        yield engine


@pytest.fixture(scope="session")
def database_proxy(deployment_directory, engine):
    with create_database_proxy(deployment_directory, engine) as process:
        yield process


@pytest.fixture(scope="session")
def redis_server(deployment_directory):
    with create_redis_server(deployment_directory) as process:
        yield process


@pytest.fixture(scope="session")
def mail_sink():
    return MailSink()


@pytest.fixture(scope="session")
def ca_certificate_path(deployment_directory):
    return str(deployment_directory / "authority.pem")


@pytest.fixture(scope="session")
def certificate(ca_certificate_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(ca_certificate_path)
    return authority.issue_cert(LOOPBACK_HOST)


@pytest.fixture(scope="session")
def smtp_environment(mail_sink, certificate, ca_certificate_path):
    controller = create_smtp_server(mail_sink, certificate)
    controller.start()
    yield {
        "SMTP_PORT": str(controller.port),
        "SMTP_USERNAME": SMTP_LOGIN.login.decode(),
        "SMTP_PASSWORD": SMTP_LOGIN.password.decode(),
        "SSL_CERT_FILE": ca_certificate_path,
    }
    controller.stop()


@pytest.fixture(scope="session")
def s3_environment():
    port = find_free_port()
    server = ThreadedMotoServer(LOOPBACK_HOST, port, verbose=False)
    server.start()
    environment = create_s3_environment(port)
    Client(environment["S3_ENDPOINT_URL"]).put(f"/{environment['S3_BUCKET']}").raise_for_status()
    yield environment
    server.stop()


@pytest.fixture(scope="session")
def release(
    deployment_directory, engine, database_proxy, redis_server, smtp_environment, s3_environment
):
    """The migrated release, with its Celery worker and beat running."""
    proxied_url = engine.url.set(host=LOOPBACK_HOST, port=database_proxy.port)
    settings = DevelopmentSettings.model_construct(
        database_url=proxied_url.render_as_string(hide_password=False),
        public_url="https://localhost",
    )
    release = install_release(
        deployment_directory, settings, redis_server.port, **smtp_environment, **s3_environment
    )
    with (
        release.create_celery_process("worker", "--concurrency=1"),
        release.create_celery_process("beat"),
    ):
        yield release


@pytest.fixture(scope="session")
def web_server(release):
    """Has one worker, so that throttles are exact in memory too."""
    with release.create_web_server(worker_count=1) as process:
        yield process


@pytest.fixture(scope="session")
def tls_proxy(deployment_directory, web_server, certificate):
    with create_tls_proxy(deployment_directory, web_server.port, certificate) as process:
        yield process


@pytest.fixture(autouse=True)
def wait_until_healthy(client):
    wait_until(client.is_healthy)


@pytest.fixture
def client(web_server):
    return Client(web_server.http_url)


@pytest.fixture
def tls_client(tls_proxy, ca_certificate_path):
    client = Client(f"https://{LOOPBACK_HOST}:{tls_proxy.port}")
    client.verify = ca_certificate_path
    return client


@pytest.fixture
def celery_client(release):
    with Celery(broker=release.environment["REDIS_URL"], set_as_current=False) as celery:
        yield celery


@pytest.fixture
def owner(release):
    return create_owner()


@pytest.fixture
def phone_client(web_server, owner):
    return create_owner_client(web_server.http_url, owner)
