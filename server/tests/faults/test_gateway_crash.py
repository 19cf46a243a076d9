from tests.faults.workload import EXPECTED_COUNTS, count_stored_writes


async def test_killed_gateway_keeps_each_acknowledged_write_once(workload, start_gateway, engine):
    gateway = await start_gateway()

    async with workload.run(gateway.url):
        gateway.process.kill()
        await workload.wait_for_failure()
        await start_gateway(port=gateway.port)

    assert await count_stored_writes(engine) == EXPECTED_COUNTS
    assert workload.failure_counts.keys() == {"no response"}
