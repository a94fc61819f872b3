from pinpost.errors import ConflictError, InvalidRequestError


class ContactLimitError(ConflictError):
    code = "contact_limit_reached"


class InvalidPhoneError(InvalidRequestError):
    code = "invalid_phone"
