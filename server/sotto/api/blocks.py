from sotto.api.access import create_owner_blueprint, get_owner
from sotto.api.schemas.base import Schema
from sotto.services import blocks

blueprint = create_owner_blueprint("blocks")


class Block(Schema):
    message_id: str


class BlockList(Schema):
    items: list[Block]


@blueprint.get("/blocks")
@blueprint.respond_with(BlockList)
def list_blocks() -> BlockList:
    """List Blocks

    Each item names the message that the owner blocked from, and never another message of its
    sender. That message may since have been deleted or reported.
    """
    return BlockList(items=blocks.list_blocks(get_owner()))


@blueprint.post("/messages/<id>/block")
@blueprint.respond_empty()
def block_sender(id: str) -> None:
    blocks.block_sender(get_owner(), id)


@blueprint.delete("/blocks")
@blueprint.respond_empty()
def unblock_all_senders() -> None:
    blocks.unblock_all_senders(get_owner())
