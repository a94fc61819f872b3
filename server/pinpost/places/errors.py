from pinpost.errors import ConflictError, InvalidRequestError


class UnknownCityError(InvalidRequestError):
    code = "unknown_city"


class TooManyFavoritesError(ConflictError):
    code = "too_many_favorites"
