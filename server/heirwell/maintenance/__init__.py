"""Operator tasks: removal of expired data, and key rotation."""
