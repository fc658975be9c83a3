"""Add pets and a Station's location"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

ENUM = sa.String(32)


def upgrade() -> None:
    op.add_column("stations", sa.Column("latitude", sa.Double))
    op.add_column("stations", sa.Column("longitude", sa.Double))
    op.create_table(
        "pets",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "station_id", sa.Uuid, sa.ForeignKey("stations.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("species", ENUM, nullable=False),
        sa.Column("breed", sa.Text),
        sa.Column("breed_id", sa.Text),
        sa.Column("size", ENUM, nullable=False),
        sa.Column("brachycephalic", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("pets")
    op.drop_column("stations", "longitude")
    op.drop_column("stations", "latitude")
