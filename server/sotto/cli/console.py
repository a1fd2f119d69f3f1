import click
from flask.cli import AppGroup

from sotto.errors import AppError


class ConsoleGroup(AppGroup):
    """Prints a refusal as one line instead of a traceback."""

    def invoke(self, ctx: click.Context) -> object:
        try:
            return super().invoke(ctx)
        except AppError as error:
            raise click.ClickException(error.message) from error


def escape_text(text: str) -> str:
    """Escapes control and formatting characters, which could rewrite the moderator's terminal."""
    return "".join(
        character if character.isprintable() else character.encode("unicode_escape").decode()
        for character in text
    )
