"""Check-ins, the verifiers' confirmation of a death, and the beneficiaries' notices."""
