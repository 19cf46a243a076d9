import json


def parse_log(output, event):
    """Return the lines of `event` in the captured `output`."""
    lines = map(json.loads, output.splitlines())
    return [line for line in lines if line["event"] == event]
