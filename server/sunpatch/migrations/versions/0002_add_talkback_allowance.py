"""Add the time zone and the talkback allowance"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)
USER_COLUMNS: list[tuple[str, sa.Text | sa.Date | sa.DateTime | sa.Integer, str]] = [
    ("time_zone", sa.Text(), "UTC"),
    ("talkback_week_start", sa.Date(), "1970-01-05"),
    ("talkback_started_at", TIMESTAMP, "1970-01-05 00:00:00+00"),
    ("talkback_resets_at", TIMESTAMP, "1970-01-12 00:00:00+00"),
    ("talkback_used_sec", sa.Integer(), "0"),
    ("talkback_previous_used_sec", sa.Integer(), "0"),
]


def upgrade() -> None:
    for name, column_type, default in USER_COLUMNS:
        op.add_column("users", sa.Column(name, column_type, server_default=default, nullable=False))
    op.create_table(
        "talkback_usages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("started_at", TIMESTAMP, nullable=False),
        sa.Column("used_sec", sa.Integer(), nullable=False),
        sa.Column("granted_sec", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_talkback_usages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_talkback_usages")),
    )
    op.create_index(op.f("ix_talkback_usages_started_at"), "talkback_usages", ["started_at"])


def downgrade() -> None:
    op.drop_table("talkback_usages")
    for name, _, _ in USER_COLUMNS:
        op.drop_column("users", name)
