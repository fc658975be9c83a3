async def list_pushes(context):
    """Return the payloads that the MemoryPushSender received."""
    await context.push.drain()
    return [push.payload for push in context.push.sender.pushes]


async def list_push_texts(context):
    return [(alert.body, alert.mode) for alert in await list_pushes(context)]


async def set_toggle(server, owner, event_type, enabled):
    body = {"eventType": event_type, "enabled": enabled}
    return await server.http.patch("/alert-settings", headers=owner.headers, json=body)


async def register_token(server, owner, token, platform="ios"):
    body = {"token": token, "platform": platform}
    return await server.http.put("/device-token", headers=owner.headers, json=body)
