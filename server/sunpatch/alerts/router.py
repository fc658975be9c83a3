from fastapi import APIRouter

from sunpatch.alerts import device_tokens, toggles
from sunpatch.alerts.schemas import AlertSettings, AlertToggle, DeviceToken, PushRegistration
from sunpatch.auth.dependencies import OwnerIdentity
from sunpatch.dependencies import AppContext

router = APIRouter(tags=["alerts"])


@router.get("/alert-settings")
async def get_alert_settings(context: AppContext, owner: OwnerIdentity) -> AlertSettings:
    return await toggles.get_settings(context, owner.user_id)


@router.patch("/alert-settings")
async def set_alert_toggle(
    context: AppContext, owner: OwnerIdentity, body: AlertToggle
) -> AlertSettings:
    return await toggles.set_toggle(context, owner.user_id, body)


@router.put("/device-token")
async def register_device_token(
    context: AppContext, owner: OwnerIdentity, body: DeviceToken
) -> PushRegistration:
    await device_tokens.register_token(context, owner, body)
    return PushRegistration(push_enabled=context.push.sender is not None)


@router.delete("/device-token", status_code=204)
async def remove_device_token(context: AppContext, owner: OwnerIdentity) -> None:
    await device_tokens.remove_token(context, owner)
