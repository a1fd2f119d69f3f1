import json
import secrets
from functools import cache
from pathlib import Path

from sotto.config import get_settings


def get_random_prompt() -> str:
    return secrets.choice(_load_prompts(get_settings().prompts_path))


@cache
def _load_prompts(prompts_path: Path) -> tuple[str, ...]:
    return tuple(row["text"] for row in json.loads(prompts_path.read_bytes()))
