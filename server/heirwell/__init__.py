"""The Heirwell API server."""
