"""Operator tasks: removal of expired data, key rotation and recovery from a backup."""
