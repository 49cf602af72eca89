"""The scheduled jobs and the process that runs them."""
