"""Add recordings, saved clips and a Station's recording state"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

TIMESTAMP = sa.DateTime(timezone=True)


def create_video_columns() -> list[sa.Column[Any]]:
    foreign_key = sa.ForeignKey("stations.id", ondelete="CASCADE")
    return [
        sa.Column("station_id", sa.Uuid, foreign_key, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("start_at", TIMESTAMP, nullable=False),
        sa.Column("end_at", TIMESTAMP, nullable=False),
        sa.Column("storage_path", sa.Text, nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
    ]


def upgrade() -> None:
    op.add_column(
        "stations", sa.Column("recording", sa.Boolean, server_default=sa.false(), nullable=False)
    )
    op.add_column("stations", sa.Column("recording_fault", sa.String(32)))
    op.create_table(
        "recordings",
        *create_video_columns(),
        sa.Column("clock_offset", sa.Interval, nullable=False),
    )
    op.create_index("ix_recordings_timeline", "recordings", ["station_id", "end_at"])
    op.create_table(
        "clips",
        *create_video_columns(),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("thumbnail", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("clips")
    op.drop_table("recordings")
    op.drop_column("stations", "recording_fault")
    op.drop_column("stations", "recording")
