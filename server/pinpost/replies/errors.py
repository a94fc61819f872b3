from pinpost.errors import ConflictError


class DropNotOpenedError(ConflictError):
    code = "drop_not_opened"
