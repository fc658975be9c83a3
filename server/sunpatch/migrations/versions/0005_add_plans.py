"""Add entitlements and the Founders counter"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.add_column("users", sa.Column("premium_until", TIMESTAMP))
    op.add_column(
        "users",
        sa.Column("subscription_renews", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_table(
        "entitlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("purchase_hash", sa.Text()),
        sa.Column("receipt", sa.Text()),
        sa.Column("expires_at", TIMESTAMP),
        sa.Column("renews", sa.Boolean(), nullable=False),
        sa.Column("check_at", TIMESTAMP),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlements")),
        sa.UniqueConstraint("purchase_hash", name=op.f("uq_entitlements_purchase_hash")),
    )
    op.create_index(op.f("ix_entitlements_user_id"), "entitlements", ["user_id"])
    op.create_index(op.f("ix_entitlements_check_at"), "entitlements", ["check_at"])
    # An existing plan becomes a grant without an expiry.
    op.execute("""
        INSERT INTO entitlements (id, user_id, source, active, renews, updated_at)
        SELECT id, id, replace(plan, 'premium', 'subscription'), true, false, now()
        FROM users WHERE plan <> 'free'
    """)

    op.create_table(
        "founders_counter",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("sold", sa.Integer(), nullable=False),
        sa.Column("cap", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_founders_counter")),
    )
    op.execute("INSERT INTO founders_counter (id, sold, cap) VALUES (1, 0, 2000)")
    op.create_table(
        "founders_sales",
        sa.Column("purchase_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("purchase_hash", name=op.f("pk_founders_sales")),
    )


def downgrade() -> None:
    op.drop_table("founders_sales")
    op.drop_table("founders_counter")
    op.drop_table("entitlements")
    op.drop_column("users", "subscription_renews")
    op.drop_column("users", "premium_until")
