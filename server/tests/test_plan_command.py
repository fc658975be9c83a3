import asyncio

import pytest

from tests.support.plans import DAY_SEC, advance_and_check, get_plan
from tests.support.processes import PROCESS_TIMEOUT_SEC, start_process
from tests.support.server import EMAIL


@pytest.fixture
def run_command(database_url):
    async def run(*arguments):
        environment = {"DATABASE_URL": database_url}
        process = await start_process(["sunpatch.plans.cli", *arguments], environment)
        outputs = await asyncio.wait_for(process.communicate(), PROCESS_TIMEOUT_SEC)
        return process.returncode, b"".join(outputs).decode()

    return run


async def test_grant_reaches_socket_of_running_server(run_command, viewer_socket):
    result = await run_command("grant", f" {EMAIL.upper()}", "Founders")
    assert result == (0, f"{EMAIL} is on founders\n")
    assert (await viewer_socket.receive("account"))["account"]["plan"] == "founders"


async def test_grant_expires_after_its_days(run_command, server, owner):
    await run_command("grant", EMAIL, "premium", "--days", "2")
    await advance_and_check(server, DAY_SEC)
    assert await get_plan(server, owner) == "premium"
    await advance_and_check(server, DAY_SEC)
    assert await get_plan(server, owner) == "free"


async def test_revoke_ends_grant(run_command, server, owner):
    await server.set_plan("premium")
    assert await run_command("revoke", EMAIL) == (0, f"{EMAIL} is on free\n")
    await advance_and_check(server, 0)
    assert await get_plan(server, owner) == "free"


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["nobody@example.com", "premium"], "No account has email=nobody@example.com"),
        ([EMAIL, "founders", "--days", "3"], "never expires"),
        ([EMAIL, "premium", "--days", "0"], "--days must be from 1"),
        ([EMAIL, "premium", "--days", "3651"], "--days must be from 1"),
    ],
)
async def test_invalid_grant_is_explained(run_command, arguments, expected_message):
    exit_code, output = await run_command("grant", *arguments)
    assert exit_code != 0
    assert expected_message in output
    assert "Traceback" not in output
