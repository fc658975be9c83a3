"""Add schedules"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("stations", sa.Column("monitoring_toggled_at", sa.DateTime(timezone=True)))
    op.create_table(
        "schedules",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "station_id",
            sa.Uuid,
            sa.ForeignKey("stations.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("days", sa.ARRAY(sa.SmallInteger), nullable=False),
        sa.Column("start_time", sa.Text, nullable=False),
        sa.Column("end_time", sa.Text, nullable=False),
        sa.Column("enabled", sa.Boolean, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("schedules")
    op.drop_column("stations", "monitoring_toggled_at")
