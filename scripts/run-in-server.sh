#!/bin/sh
# Runs a command of the server's virtual environment, with server/ as the working directory.
set -eu
cd "$(dirname "$0")/../server"

if [ ! -x .venv/bin/pytest ]; then
  echo "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt" >&2
  exit 1
fi

PATH="$PWD/.venv/bin:$PATH" exec "$@"
