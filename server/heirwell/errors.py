from enum import Enum

FieldErrors = dict[str, list[str]]


class ErrorCode(Enum):
    """Each member is an HTTP status and a default message."""

    CODE_INVALID = 400, "The sign-in code is incorrect."
    CODE_EXPIRED = 400, "The sign-in code is expired, used or out of attempts."
    TOKEN_REJECTED = 400, "The provider token is not valid for this app."
    PROVIDER_NOT_CONFIGURED = 400, "The sign-in provider is not configured on this server."
    UNAUTHORIZED = 401, "The session token is missing, expired or revoked."
    NOT_FOUND = 404, "The resource does not exist."
    METHOD_NOT_ALLOWED = 405, "The resource does not support this method."
    EMAIL_TAKEN = 409, "Another account holds this e-mail address."
    MONITOR_OFF = 409, "Monitoring is off."
    MONITOR_TRIGGERED = 409, "Monitoring has been triggered, which is final."
    ACCOUNT_DELETED = 410, "The account has been deleted."
    PAYLOAD_TOO_LARGE = 413, "The request body exceeds the limit of 1 MB for JSON, 10 MB for a PDF."
    INVALID_REQUEST = 422, "The request failed validation."
    LIMIT_EXCEEDED = 422, "The account has reached a storage limit."
    MONITOR_NOT_READY = 422, "Monitoring lacks a prerequisite."
    RECEIPT_REJECTED = 422, "The receipt could not be verified."
    RATE_LIMITED = 429, "Too many sign-in codes were requested in the last hour."
    VERIFIER_LIMIT_REACHED = 429, "Too many new verifiers were named in the last 24 hours."
    INTERNAL_ERROR = 500, "The server failed to process the request."
    MAIL_UNAVAILABLE = 503, "The mail server did not accept the message."
    PROVIDER_UNAVAILABLE = 503, "The sign-in provider did not respond."
    SERVICE_UNAVAILABLE = 503, "The server cannot reach its database or file storage."

    def __init__(self, status: int, default_message: str) -> None:
        self.status = status
        self.default_message = default_message

    @property
    def api_name(self) -> str:
        return self.name.lower()


class ApiError(Exception):
    """Ends the request with an error response and discards its uncommitted changes."""

    def __init__(
        self, code: ErrorCode, message: str | None = None, field_errors: FieldErrors | None = None
    ) -> None:
        super().__init__(code.name)
        self.code = code
        self.message = message or code.default_message
        self.field_errors = field_errors or {}


class InvalidFieldError(ApiError):
    def __init__(self, field_path: str, message: str) -> None:
        super().__init__(ErrorCode.INVALID_REQUEST, field_errors={field_path: [message]})
