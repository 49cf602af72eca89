"""The plan records that devices replay and pull."""
