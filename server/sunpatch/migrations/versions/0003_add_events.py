"""Add Events, monitoring intervals and a Station's monitoring state"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)
ENUM = sa.String(32)


def create_station_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("microphone_available", sa.Boolean, server_default=sa.true(), nullable=False),
        sa.Column("motion_sensitivity", ENUM, server_default="medium", nullable=False),
        sa.Column("time_zone", sa.Text),
        sa.Column("last_event_type", ENUM),
        sa.Column("last_event_at", TIMESTAMP),
        sa.Column("last_sound_at", TIMESTAMP),
        sa.Column("listening_since", TIMESTAMP),
    ]


def create_station_key() -> sa.Column[Any]:
    foreign_key = sa.ForeignKey("stations.id", ondelete="CASCADE")
    return sa.Column("station_id", sa.Uuid, foreign_key, primary_key=True)


def upgrade() -> None:
    for column in create_station_columns():
        op.add_column("stations", column)
    op.create_table(
        "events",
        create_station_key(),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("type", ENUM, nullable=False),
        sa.Column("confidence", sa.Double),
        sa.Column("duration_sec", sa.Integer),
        sa.Column("occurred_at", TIMESTAMP, nullable=False),
    )
    op.create_index("ix_events_timeline", "events", ["station_id", "type", "occurred_at", "id"])
    op.create_table(
        "monitoring_intervals",
        create_station_key(),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("started_at", TIMESTAMP, nullable=False),
        sa.Column("ended_at", TIMESTAMP, nullable=False),
    )
    op.create_index(
        "ix_monitoring_intervals_timeline", "monitoring_intervals", ["station_id", "ended_at"]
    )


def downgrade() -> None:
    op.drop_table("monitoring_intervals")
    op.drop_table("events")
    for column in create_station_columns():
        op.drop_column("stations", column.name)
