from pinpost.errors import ConflictError, InvalidRequestError


class UnderageApplicantError(InvalidRequestError):
    code = "underage_applicant"


class InvalidDocumentPhotoError(InvalidRequestError):
    code = "invalid_document_photo"


class IdentityCheckPendingError(ConflictError):
    code = "identity_check_pending"


class IdentityAlreadyVerifiedError(ConflictError):
    code = "identity_already_verified"
