"""A MySQL server of a test's own, which it may kill."""

import getpass
import subprocess
from contextlib import contextmanager, suppress

import pymysql

from serata.database import build_engine_url
from tests.support.processes import HOST, ManagedProcess, find_free_port


@contextmanager
def run_mysql(directory):
    """Yield the `ManagedProcess` of a new server in `directory`, and the URL of a database."""
    port = find_free_port()
    data_directory = directory / "data"
    command = [
        "mysqld",
        "--no-defaults",
        f"--user={getpass.getuser()}",
        f"--datadir={data_directory}",
    ]
    subprocess.run([*command, "--initialize-insecure"], check=True, capture_output=True)
    options = [f"--bind-address={HOST}", f"--port={port}", "--socket=mysql.sock", "--mysqlx=OFF"]
    with ManagedProcess(
        [*command, *options], directory / "mysql.log", is_ready=lambda: _is_mysql_ready(port)
    ) as process:
        yield process, build_engine_url(f"mysql://root@{HOST}:{port}/serata_test")


def _is_mysql_ready(port):
    with suppress(pymysql.OperationalError), pymysql.connect(host=HOST, port=port, user="root"):
        return True
    return False
