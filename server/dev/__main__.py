"""The development entry point: `python -m dev`."""

import logging
from argparse import ArgumentParser, Namespace
from contextlib import suppress
from pathlib import Path

from sqlalchemy.exc import ArgumentError, DBAPIError

from dev.app import DEMO_PLANS, DevSettings, create_dev_app
from dev.database import prepare_database
from sunpatch.logs import configure_logging
from sunpatch.server import create_server
from sunpatch.settings import load_settings

DATABASE_HELP = """\
Cannot use the PostgreSQL database: {reason}

Start PostgreSQL (`sudo service postgresql start` or `brew services start postgresql`) and give
your user a role that can create databases (`sudo -u postgres createuser --createdb "$USER"`),
or set DATABASE_URL, for example postgresql://user:password@localhost:5432/sunpatch_dev."""


def parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="python -m dev", description="Run the development server.")
    parser.add_argument("--host", default="0.0.0.0")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--web-root", type=Path, help="a static web export to serve at /")
    parser.add_argument(
        "--test-controls", action="store_true", help="add /api/dev/* and raise the rate limits"
    )
    arguments = parser.parse_args()
    if arguments.web_root and not (arguments.web_root / "index.html").is_file():
        parser.error(f"--web-root {arguments.web_root.resolve()} has no index.html")
    return arguments


def main() -> None:
    arguments = parse_arguments()
    settings = load_settings(DevSettings)
    try:
        prepare_database(settings.database_url)
    except DBAPIError as error:
        raise SystemExit(DATABASE_HELP.format(reason=error.orig)) from None
    except ArgumentError:
        raise SystemExit(DATABASE_HELP.format(reason="DATABASE_URL is not a URL")) from None

    configure_logging(logging.Formatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    logging.getLogger("dev").info("Demo accounts: %s", ", ".join(DEMO_PLANS))
    app = create_dev_app(settings, arguments.web_root, arguments.test_controls)
    with suppress(KeyboardInterrupt):
        create_server(app, arguments.host, arguments.port).run()


if __name__ == "__main__":
    main()
