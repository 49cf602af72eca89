"""The signal that tells a user's connected devices to pull."""
