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


class SignInResponse(ApiModel):
    token: str
    account: Account
