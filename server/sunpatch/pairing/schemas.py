from datetime import datetime
from uuid import UUID

from sunpatch.schemas import ApiModel, DeviceName, Platform, StationName
from sunpatch.stations.schemas import Station


class PairingCode(ApiModel):
    id: UUID
    code: str
    created_at: datetime
    expires_in_sec: int


class RedeemRequest(ApiModel):
    code: str
    device_name: DeviceName
    platform: Platform
    name: StationName


class RedeemResponse(ApiModel):
    token: str
    station: Station
