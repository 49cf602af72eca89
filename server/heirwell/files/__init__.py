"""Encrypted storage for generated PDFs."""
