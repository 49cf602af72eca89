def run_command(app, command_line):
    """Run a Flask CLI command, and return its output."""
    return app.test_cli_runner().invoke(args=command_line, catch_exceptions=False).output
