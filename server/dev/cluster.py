"""`python -m dev.cluster DIRECTORY PORT` becomes a PostgreSQL server that a test may kill.

It listens on loopback only and trusts the role `postgres`. DIRECTORY is initialized if empty.
"""

import os
import pwd
import shutil
import subprocess
import sys
from pathlib import Path

DEBIAN_INSTALL_DIRECTORY = Path("/usr/lib/postgresql")


def find_binary_directory() -> Path:
    """Debian keeps the server's programs off PATH."""
    initdb = shutil.which("initdb") or max(
        DEBIAN_INSTALL_DIRECTORY.glob("*/bin/initdb"), default=None
    )
    if initdb is None:
        raise SystemExit("initdb is not on PATH. Install PostgreSQL's server programs.")
    return Path(initdb).resolve().parent


def drop_root_privileges(data_directory: Path) -> None:
    """PostgreSQL refuses to run as root."""
    user = pwd.getpwnam("postgres")
    os.chown(data_directory, user.pw_uid, user.pw_gid)
    os.setgroups([])
    os.setgid(user.pw_gid)
    os.setuid(user.pw_uid)


def main() -> None:
    data_directory, port = Path(sys.argv[1]).resolve(), sys.argv[2]
    binary_directory = find_binary_directory()
    os.chdir(data_directory)
    if os.getuid() == 0:
        drop_root_privileges(data_directory)
    if not (data_directory / "PG_VERSION").exists():
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        subprocess.run([binary_directory / "initdb", *options, "--no-sync", "."], check=True)
    postgres = str(binary_directory / "postgres")
    os.execv(postgres, [postgres, "-D", ".", "-h", "127.0.0.1", "-p", port, "-k", ""])


if __name__ == "__main__":
    main()
