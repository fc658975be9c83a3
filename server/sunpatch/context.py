from dataclasses import dataclass, field

from sqlalchemy.ext.asyncio import async_sessionmaker

from sunpatch.alerts.push import PushDispatcher
from sunpatch.batcher import Batcher
from sunpatch.clock import Clock
from sunpatch.cluster.bus import InProcessBus, MessageBus
from sunpatch.cluster.locks import Locks, RedisLocks
from sunpatch.cluster.redis_bus import RedisBus
from sunpatch.cluster.redis_client import create_redis_client
from sunpatch.database import create_database_engine
from sunpatch.mail.sender import MailSender
from sunpatch.outdoor.forecast import ForecastSource
from sunpatch.plans.billing import Billing, NoStoreBilling
from sunpatch.rate_limits import RateLimiter, RateLimits
from sunpatch.realtime.hub import Hub
from sunpatch.settings import Settings
from sunpatch.storage.blob_store import BlobStore
from sunpatch.storage.disk import DiskBlobStore


@dataclass
class Context:
    """The dependencies of one server process. The entry point supplies the fields."""

    settings: Settings
    mail_sender: MailSender
    clock: Clock = field(default_factory=Clock)
    rate_limits: RateLimits = field(default_factory=RateLimits)
    billing: Billing = field(default_factory=NoStoreBilling, kw_only=True)
    forecast_source: ForecastSource | None = None

    def __post_init__(self) -> None:
        self.engine = create_database_engine(self.settings.database_url)
        self.database = async_sessionmaker(self.engine, expire_on_commit=False)
        redis_url = self.settings.redis_url
        redis = create_redis_client(str(redis_url)) if redis_url else None
        self.bus: MessageBus = RedisBus(redis) if redis else InProcessBus()
        self.locks = RedisLocks(redis) if redis else Locks()
        self.rate_limiter = RateLimiter(redis)
        self.blob_store: BlobStore = DiskBlobStore(self.settings.storage_directory)
        self.hub = Hub()
        self.batcher = Batcher[Context](self)
        self.push = PushDispatcher()
