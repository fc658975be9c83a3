from sunpatch.accounts.schemas import Account
from sunpatch.i18n import Locale
from sunpatch.schemas import ApiModel, DeviceName, Platform


class CodeRequest(ApiModel):
    email: str
    locale: Locale


class CodeResponse(ApiModel):
    resend_after_sec: int


class VerifyRequest(ApiModel):
    email: str
    code: str
    locale: Locale
    device_name: DeviceName
    platform: Platform
    # Not a TimeZoneName, because an unknown zone must not block sign-in.
    time_zone: str | None = None


class SignInResponse(ApiModel):
    token: str
    account: Account
