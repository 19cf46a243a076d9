import time


def wait_until(condition):
    deadline = time.monotonic() + 60
    while not condition():
        assert time.monotonic() < deadline, "The condition was not met within 60 seconds."
        time.sleep(0.05)
