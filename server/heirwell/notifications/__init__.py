"""Delivery by push, e-mail and SMS through an outbox, and the mailbox that receives replies."""
