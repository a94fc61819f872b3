from pinpost.errors import ConflictError, InvalidRequestError


class RedeemCodeIncorrectError(InvalidRequestError):
    code = "redeem_code_incorrect"


class TooFarFromPlaceError(ConflictError):
    code = "too_far_from_place"


class LocationImpreciseError(ConflictError):
    code = "location_imprecise"


class CannotMoveToCharityError(InvalidRequestError):
    code = "cannot_move_to_charity"
