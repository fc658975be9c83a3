import math
import time
from dataclasses import dataclass
from ipaddress import IPv6Address, IPv6Network, ip_address

from limits import RateLimitItem, parse_many
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis

from sunpatch.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class RateLimits:
    """HTTP rate limits, in the notation of the `limits` package."""

    code_requests_per_address: str = "30/hour"
    code_mails_per_mailbox: str = "30/day"
    code_mails_per_mailbox_and_address: str = "10/hour"
    # Each address has its initial mails, and all addresses share the further ones. Exhausting a
    # mailbox's limit, which locks its owner out, therefore takes ten addresses.
    initial_code_mails_per_mailbox_and_address: str = "2/day"
    further_code_mails_per_mailbox: str = "10/day"
    verifications_per_address: str = "60/hour"
    redemptions_per_address: str = "10/minute;30/hour"
    pairing_codes_per_account: str = "60/hour"
    segments_per_station: str = "120/minute"
    clips_per_account: str = "120/hour"
    locations_per_account: str = "30/hour"
    receipts_per_account: str = "60/hour"


def create_redis_storage(redis: Redis) -> RedisStorage:
    return RedisStorage(
        "async+redis://",
        implementation="redispy",
        key_prefix="sunpatch:limits",
        # Documented, though missing from the annotation of **options.
        connection_pool=redis.connection_pool,  # type: ignore[arg-type]
    )


class RateLimiter:
    """Counts in `redis`, and so for all processes, or without it in memory."""

    def __init__(self, redis: Redis | None) -> None:
        storage = create_redis_storage(redis) if redis else MemoryStorage()
        self._strategy = MovingWindowRateLimiter(storage)

    async def consume(self, limit: str, *keys: str) -> None:
        """Count one request for `keys`, or raise rate_limited."""
        for item in parse_many(limit):
            if not await self._strategy.hit(item, *keys):
                raise await self._create_error(item, keys)

    async def check(self, limit: str, *keys: str) -> None:
        """Raise rate_limited if `consume` would, without counting a request."""
        for item in parse_many(limit):
            if not await self._strategy.test(item, *keys):
                raise await self._create_error(item, keys)

    async def has_capacity(self, limit: str, *keys: str) -> bool:
        """Return whether `consume` would succeed, without counting a request."""
        return all([await self._strategy.test(item, *keys) for item in parse_many(limit)])

    async def _create_error(self, item: RateLimitItem, keys: tuple[str, ...]) -> ApiError:
        window = await self._strategy.get_window_stats(item, *keys)
        retry_after_sec = max(1, math.ceil(window.reset_time - time.time()))
        return ApiError(ErrorCode.RATE_LIMITED, f"Rate limit of {item} exceeded", retry_after_sec)


def get_address_key(host: str) -> str:
    """Group IPv6 addresses by /64, because one subscriber controls the whole prefix."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host
