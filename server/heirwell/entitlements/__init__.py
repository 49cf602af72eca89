"""Purchases, recorded from verified receipts."""
