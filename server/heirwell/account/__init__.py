"""The signed-in user's own account: its address and its deletion."""
