from sqlalchemy import event

from serata.database import db


def count_statements(action):
    """Return how many SQL statements `action` runs once the process's caches are warm."""
    action()
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        action()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)
