"""The production entry point: `python -m sunpatch.main`."""

import gc

from sunpatch.alerts.gateway import create_push_sender
from sunpatch.app import create_app
from sunpatch.context import Context
from sunpatch.logs import configure_logging
from sunpatch.mail.smtp import SmtpMailSender
from sunpatch.outdoor.sources import create_forecast_source
from sunpatch.server import create_server
from sunpatch.settings import ProductionSettings, load_settings

# With the default of 700, collections take a quarter of the time while sockets reconnect.
YOUNG_GC_THRESHOLD = 50_000


def main() -> None:
    configure_logging()
    settings = load_settings(ProductionSettings)
    context = Context(
        settings, SmtpMailSender(settings), forecast_source=create_forecast_source(settings)
    )
    context.push.sender = create_push_sender(context)
    app = create_app(context)
    gc.freeze()
    gc.set_threshold(YOUNG_GC_THRESHOLD)
    create_server(app, settings.host, settings.port).run()


if __name__ == "__main__":
    main()
