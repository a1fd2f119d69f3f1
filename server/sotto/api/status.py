from typing import Literal

from sotto.api.access import create_public_blueprint
from sotto.api.schemas.base import Schema
from sotto.config import get_settings
from sotto.gateways import get_gateways
from sotto.services.retention import has_recent_purge

public_blueprint = create_public_blueprint("status")


class ServerInfo(Schema):
    public_url: str
    contact_email: str
    source_code_url: str


class Health(Schema):
    status: Literal["ok", "degraded"]
    database: Literal["ok"]
    redis: Literal["ok", "unreachable"]
    purge_task: Literal["ok", "stopped"]


@public_blueprint.get("/server-info")
@public_blueprint.respond_with(ServerInfo)
def get_server_info() -> ServerInfo:
    return ServerInfo.model_validate(get_settings())


@public_blueprint.get("/health")
@public_blueprint.respond_with(Health)
def get_health() -> Health:
    """Get Health

    Answers 503 `database_unavailable` without PostgreSQL. A degraded server answers 200, because
    it still accepts messages and must stay in the load balancer.
    """
    is_purge_ok = has_recent_purge()
    is_redis_ok = get_gateways().attempts.shared_storage.check()
    return Health(
        status="ok" if is_purge_ok and is_redis_ok else "degraded",
        database="ok",
        redis="ok" if is_redis_ok else "unreachable",
        purge_task="ok" if is_purge_ok else "stopped",
    )
