from typing import Annotated

import typer

Reason = Annotated[str, typer.Option(help="Why the change is made. Stored in the audit log.")]
