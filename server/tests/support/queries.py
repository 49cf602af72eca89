from sqlalchemy import Engine, event


def count_queries(action):
    """Count the queries of `action` at the driver, where an executemany is one query per row."""
    query_counts = []

    def record_query(parameters, **_):
        query_counts.append(len(parameters) if isinstance(parameters, list | tuple) else 1)

    event.listen(Engine, "before_cursor_execute", record_query, named=True)
    try:
        action()
    finally:
        event.remove(Engine, "before_cursor_execute", record_query)
    return sum(query_counts)
