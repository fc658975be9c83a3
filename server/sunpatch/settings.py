"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    HttpUrl,
    NameEmail,
    RedisDsn,
    SecretStr,
    StringConstraints,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must have at least {MIN_SECRET_LENGTH} characters, "
            f"{MIN_SECRET_DISTINCT_CHARACTERS} of them distinct; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


def split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


StrongSecret = Annotated[SecretStr, AfterValidator(validate_secret)]
StunUrl = Annotated[str, StringConstraints(pattern=r"^stuns?:\S+$")]
TurnUrl = Annotated[str, StringConstraints(pattern=r"^turns?:\S+$")]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class Settings(DatabaseSettings):
    token_secret: StrongSecret
    storage_directory: Path
    # Required to run several processes.
    redis_url: RedisDsn | None = None
    # Per account: 14 days of three Stations that record all day, plus clips.
    storage_quota_gb: float = Field(default=320, gt=0)
    stun_urls: Annotated[list[StunUrl], NoDecode, BeforeValidator(split_commas)] = []
    turn_urls: Annotated[list[TurnUrl], NoDecode, BeforeValidator(split_commas)] = []
    turn_secret: SecretStr | None = None
    turn_credential_ttl_sec: int = Field(default=3600, gt=0)
    # gorush's push route, such as http://localhost:8088/api/push.
    push_gateway_url: HttpUrl | None = None
    # The iOS app's bundle id.
    push_ios_topic: str = "app.sunpatch"
    forecast_url: HttpUrl | None = None

    @model_validator(mode="after")
    def require_turn_secret(self) -> Self:
        if self.turn_urls and self.turn_secret is None:
            raise ValueError("TURN_SECRET is required when TURN_URLS is set")
        return self


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: NameEmail

    @model_validator(mode="after")
    def require_complete_login(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class ProductionSettings(Settings, SmtpSettings):
    turn_secret: StrongSecret | None = None
    host: str = "127.0.0.1"
    port: int = 8000


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"  {str(detail['loc'][0]).upper()}: {detail['msg']}"
            if detail["loc"]
            else f"  {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None
