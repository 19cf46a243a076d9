"""What pg_restore does to devices. tests/user_records/test_restore.py covers notes and entries."""

import subprocess

import pytest

from tests.support.logs import parse_log
from tests.support.processes import run_module


@pytest.fixture
def restore_backup(phone, database_url, tmp_path):
    """Back the database up with Maria's phone linked, and return a function that restores it."""
    path = tmp_path / "backup.dump"
    subprocess.run(["pg_dump", "--format=custom", f"--file={path}", database_url], check=True)
    command = ["pg_restore", "--clean", "--single-transaction", f"--dbname={database_url}", path]
    return lambda: subprocess.run(command, check=True)


async def test_device_linked_since_the_backup_is_invalid_and_not_revoked(
    restore_backup, link_phone
):
    new_phone = await link_phone("c-maria")

    restore_backup()

    assert (await new_phone.get("/revisions")).json()["code"] == "invalid_credential"


async def test_logged_revocation_is_applied_again(
    restore_backup, record_system, phone, environment, capsys
):
    await record_system.delete("/citizens/c-maria/devices")
    [line] = parse_log(capsys.readouterr().out, "device_revoked")
    restore_backup()

    result = run_module("gateway.cli", "revoke-devices", line["device_id"], environment=environment)

    assert result.stdout.endswith("Devices revoked: 1.\n")
    assert (await phone.get("/revisions")).json()["code"] == "revoked"
