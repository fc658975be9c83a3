"""Add DeviceTokens, alert toggles, alert episodes and a Station's alert state"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

TIMESTAMP = sa.DateTime(timezone=True)
ENUM = sa.String(32)


def create_reference(name: str, table: str, **options: Any) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey(f"{table}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid, foreign_key, nullable=False, **options)


def upgrade() -> None:
    op.add_column("stations", sa.Column("offline_alert_armed_at", TIMESTAMP))
    op.add_column(
        "stations",
        sa.Column("battery_alert_sent", sa.Boolean, server_default=sa.false(), nullable=False),
    )
    op.execute(
        "UPDATE stations SET offline_alert_armed_at = last_heartbeat WHERE status != 'offline'"
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text, primary_key=True),
        create_reference("user_id", "users", index=True),
        create_reference("device_id", "devices", unique=True),
        sa.Column("platform", ENUM, nullable=False),
    )
    op.create_table(
        "alert_toggles",
        create_reference("user_id", "users", primary_key=True),
        sa.Column("type", ENUM, primary_key=True),
        sa.Column("enabled", sa.Boolean, nullable=False),
    )
    op.create_table(
        "alert_episodes",
        create_reference("station_id", "stations", primary_key=True),
        sa.Column("type", ENUM, primary_key=True),
        sa.Column("first_event_at", TIMESTAMP),
        sa.Column("last_event_at", TIMESTAMP),
        sa.Column("alerted_at", TIMESTAMP),
    )


def downgrade() -> None:
    op.drop_table("alert_episodes")
    op.drop_table("alert_toggles")
    op.drop_table("device_tokens")
    op.drop_column("stations", "battery_alert_sent")
    op.drop_column("stations", "offline_alert_armed_at")
