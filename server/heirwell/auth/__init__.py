"""Sign-in, sessions and the users that they belong to."""
