"""A bare signalling relay with no accounts or database: `python -m dev.relay`.

A client connects to `/<its id>` and sends JSON whose `peerId` names the recipient. As on the real
server, the recipient receives it with `peerId` naming the sender.
"""

import asyncio
import json
from argparse import ArgumentParser
from contextlib import suppress

from websockets.asyncio.server import Server, ServerConnection, serve
from websockets.exceptions import ConnectionClosed


async def start_relay(host: str, port: int) -> Server:
    clients: dict[str, ServerConnection] = {}

    async def relay_messages(connection: ServerConnection) -> None:
        assert connection.request
        client_id = connection.request.path.removeprefix("/")
        clients[client_id] = connection
        try:
            async for text in connection:
                message = json.loads(text)
                if peer := clients.get(message["peerId"]):
                    with suppress(ConnectionClosed):
                        await peer.send(json.dumps(message | {"peerId": client_id}))
        finally:
            if clients.get(client_id) is connection:
                del clients[client_id]

    return await serve(relay_messages, host, port, compression=None)


async def main() -> None:
    parser = ArgumentParser(prog="python -m dev.relay", description="Run the bare relay.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8001)
    arguments = parser.parse_args()
    server = await start_relay(arguments.host, arguments.port)
    await server.serve_forever()


if __name__ == "__main__":
    asyncio.run(main())
