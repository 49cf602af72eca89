"""The development entry and its stand-ins. Production imports nothing from here."""
