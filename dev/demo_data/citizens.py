from typing import Any

from dev.demo_data.yaml_files import read_yaml_file


def list_enrolments() -> list[dict[str, Any]]:
    return [citizen["enrolment"] for citizen in read_yaml_file("citizens.yaml")]


def list_account_holders() -> list[dict[str, Any]]:
    """Return the citizens who can sign in and link a phone, each with a `description`."""
    return [
        {**citizen["enrolment"], "description": citizen["description"]}
        for citizen in read_yaml_file("citizens.yaml")
        if "email" in citizen["enrolment"]
    ]
