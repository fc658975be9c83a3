from tests.support.socket import create_id


def create_event_fields(**overrides):
    fields = {"eventType": "bark", "confidence": 0.9, "durationSec": 1, "ageSec": 0}
    return {"id": create_id()} | fields | overrides


def create_interval_fields(**overrides):
    return {"id": create_id(), "durationSec": 0, "ageSec": 0, "ongoing": True} | overrides
