from pinpost.errors import ConflictError, InvalidRequestError


class RevisionConflictError(ConflictError):
    code = "revision_conflict"


class InvalidDropStatusError(ConflictError):
    code = "invalid_drop_status"


class DropIncompleteError(InvalidRequestError):
    code = "drop_incomplete"


class EmptyCardError(InvalidRequestError):
    code = "empty_card"


class SelfRecipientError(InvalidRequestError):
    code = "self_recipient"


class InvalidDeliveryTimeError(InvalidRequestError):
    code = "invalid_delivery_time"
