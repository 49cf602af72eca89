from enum import StrEnum, auto

# fmt: off
REGIONS = (
    "AL", "AK", "AZ", "AR", "CA", "CO", "CT", "DE", "DC", "FL", "GA", "HI", "ID", "IL", "IN", "IA",
    "KS", "KY", "LA", "ME", "MD", "MA", "MI", "MN", "MS", "MO", "MT", "NE", "NV", "NH", "NJ", "NM",
    "NY", "NC", "ND", "OH", "OK", "OR", "PA", "RI", "SC", "SD", "TN", "TX", "UT", "VT", "VA", "WA",
    "WV", "WI", "WY", "OTHER",
)
# fmt: on


class RecordType(StrEnum):
    PROFILE = auto()
    BENEFICIARY = auto()
    ASSET = auto()
    DOCUMENT = auto()
    SIGNED_COPY = auto()


class MaritalStatus(StrEnum):
    SINGLE = auto()
    MARRIED = auto()
    PARTNERED = auto()
    SEPARATED = auto()
    DIVORCED = auto()
    WIDOWED = auto()


class Relationship(StrEnum):
    SPOUSE = auto()
    PARTNER = auto()
    CHILD = auto()
    STEPCHILD = auto()
    GRANDCHILD = auto()
    PARENT = auto()
    SIBLING = auto()
    FRIEND = auto()
    CHARITY = auto()
    OTHER = auto()


class AssetType(StrEnum):
    REAL_ESTATE = auto()
    BANK_ACCOUNT = auto()
    INVESTMENT = auto()
    RETIREMENT_ACCOUNT = auto()
    LIFE_INSURANCE = auto()
    VEHICLE = auto()
    PERSONAL_ITEM = auto()
    DIGITAL = auto()
    OTHER = auto()


class TransferMethod(StrEnum):
    WILL = auto()
    BENEFICIARY_DESIGNATION = auto()
    JOINT_OWNERSHIP = auto()
    TRUST = auto()


class DocumentType(StrEnum):
    WILL = auto()
    POA_FINANCIAL = auto()
    POA_HEALTHCARE = auto()
    ESTATE_PLAN = auto()


class DocumentStatus(StrEnum):
    DRAFT = auto()
    READY = auto()
