"""Write openapi.json, from which the app generates its HTTP and socket types."""

import json
from pathlib import Path
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from sunpatch.app import router
from sunpatch.realtime.messages.client import ClientMessage
from sunpatch.realtime.messages.server import ServerMessage

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def create_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Sunpatch", separate_input_output_schemas=False)
    app.include_router(router)
    document = app.openapi()
    _, socket_schema = models_json_schema(
        [(ClientMessage, "serialization"), (ServerMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = socket_schema["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_openapi_document(), indent=2) + "\n")
