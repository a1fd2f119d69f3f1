from pathlib import Path

import click
from pydantic import ValidationError

from sotto.cli.console import ConsoleGroup, escape_text
from sotto.models import AdKind
from sotto.services import ads

ads_group = ConsoleGroup("ads", help="Manage banner and video ads.")


@ads_group.command("add")
@click.argument("kind", type=click.Choice(AdKind, case_sensitive=False))
@click.argument("media_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--sponsor-name", required=True)
@click.option("--headline", required=True)
@click.option("--target-url", required=True, help="The web page that a tap opens.")
@click.option("--duration-seconds", type=int, help="The length of a video, rounded down.")
def add_ad(media_path: Path, **options: object) -> None:
    """Upload a PNG or JPEG banner, or an MP4 video, and start showing it."""
    try:
        details = ads.AdDetails.model_validate(options)
    except ValidationError as error:
        [first_error, *_] = error.errors()
        option_name = "--" + str(first_error["loc"][0]).replace("_", "-")
        reason = first_error["msg"].removeprefix("Value error, ")
        raise click.BadParameter(reason, param_hint=option_name) from error
    click.echo(f"Added {details.kind} {ads.add_ad(details, media_path).id}.")


@ads_group.command("list")
def list_ads() -> None:
    """List all ads."""
    lines = [
        escape_text(f"{ad.id}  {ad.kind:<6}  {ad.sponsor_name}: {ad.headline}  {ad.target_url}")
        for ad in ads.list_ads()
    ]
    click.echo("\n".join(lines) or "No ads.")


@ads_group.command("remove")
@click.argument("ad_id")
def remove_ad(ad_id: str) -> None:
    """Stop showing an ad and delete its media."""
    ads.remove_ad(ad_id)
    click.echo(f"Removed ad {ad_id}.")
