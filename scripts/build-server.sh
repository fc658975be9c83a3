#!/usr/bin/env bash
# Writes the server's wheel, and the locked versions of its dependencies, to build/server.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory="$PWD/build/server"
poetry -C server build --format wheel --clean --output "$output_directory"
poetry -C server run python -m pip freeze --exclude-editable >"$output_directory/constraints.txt"
