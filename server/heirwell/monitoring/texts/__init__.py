"""The wording of every message, by reader. A subject never mentions a death."""
