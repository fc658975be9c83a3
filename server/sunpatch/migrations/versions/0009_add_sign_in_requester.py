"""Add the requester of a sign-in code"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("sign_in_codes", sa.Column("requester_hash", sa.Text))


def downgrade() -> None:
    op.drop_column("sign_in_codes", "requester_hash")
