"""Counts the SQL statements of a request."""

from sqlalchemy import event

from tests.support.route_calls import CALL_FACTORIES


async def count_queries(household, route):
    """A statement that is sent with many sets of parameters counts once."""
    call = await CALL_FACTORIES[route](household)
    autocommit_engine = household.app.state.autocommit_engine.sync_engine
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(autocommit_engine, "before_cursor_execute", record_statement, named=True)
    try:
        response = await call.send(call.build_request(route))
    finally:
        event.remove(autocommit_engine, "before_cursor_execute", record_statement)
    assert not response.is_error, response.text
    return len(statements)
