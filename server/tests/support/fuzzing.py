"""Runs Hypothesis properties against a server on the test's own event loop."""

import asyncio
import os

from hypothesis import HealthCheck, Phase, given, seed, settings

SEED = int(os.environ.get("FUZZ_SEED", "20260314"))
# Multiplies the number of examples, for a longer search than CI's.
EXAMPLE_FACTOR = int(os.environ.get("FUZZ_FACTOR", "1"))


async def check_property(strategy, check_example, example_count):
    """Call the synchronous `check_example` in a thread, so that the server can answer it."""

    # No shrinking: the server's state persists between examples, so a replay can differ.
    @seed(SEED)
    @settings(
        max_examples=example_count * EXAMPLE_FACTOR,
        phases=[Phase.generate],
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def run_examples(example):
        check_example(example)

    await asyncio.to_thread(run_examples)
