"""Maps OpenStreetMap tags and Overture categories to a PlaceCategory."""

from functools import cache

from pinpost.places.models import PlaceCategory

OSM_VALUES = {
    ("amenity", PlaceCategory.RESTAURANT): (
        "restaurant cafe fast_food food_court ice_cream pub bar biergarten"
    ),
    ("amenity", PlaceCategory.ACTIVITY): (
        "theatre cinema arts_centre planetarium music_venue nightclub public_bath"
    ),
    ("tourism", PlaceCategory.ACTIVITY): "museum attraction gallery zoo aquarium theme_park",
    ("leisure", PlaceCategory.ACTIVITY): (
        "amusement_arcade bowling_alley escape_game golf_course ice_rink miniature_golf sauna"
        " stadium trampoline_park water_park"
    ),
    ("shop", PlaceCategory.RESTAURANT): "bakery pastry deli",
    # amenity=social_facility alone also covers commercial care homes.
    ("office", PlaceCategory.CHARITY): "charity ngo foundation",
    ("social_facility", PlaceCategory.CHARITY): "food_bank soup_kitchen shelter clothing_bank",
    ("amenity", PlaceCategory.CHARITY): "food_bank animal_shelter",
}
OSM_CATEGORIES = {
    (key, value): category
    for (key, category), values in OSM_VALUES.items()
    for value in values.split()
}

# Each also matches as a suffix: "restaurant" covers "thai_restaurant".
OVERTURE_LABELS = {
    PlaceCategory.RESTAURANT: (
        "restaurant cafe coffee_shop tea_room bar pub gastropub beer_garden brewery bistro"
        " brasserie diner steakhouse bakery delicatessen sandwich_shop bagel_shop ice_cream_shop"
        " frozen_yoghurt_shop gelato desserts dessert_shop donuts donut_shop bubble_tea"
        " food_truck food_stand food_court eat_and_drink food_and_drink eatery"
    ),
    PlaceCategory.ACTIVITY: (
        "museum art_gallery zoo aquarium planetarium observatory botanical_garden amusement_park"
        " water_park theatre theater cinema music_venue comedy_club opera_and_ballet karaoke"
        " bowling_alley escape_rooms escape_room arcade golf_course skating_rink ski_resort"
        " stadium_arena spas spa winery distillery tours cooking_school castle palace"
    ),
    PlaceCategory.CHARITY: (
        "charity_organization food_banks food_bank homeless_shelter animal_shelter"
        " animal_rescue_service non_governmental_association volunteer_association"
        " community_services_non_profits"
    ),
}


@cache
def classify_overture_category(label: str) -> PlaceCategory | None:
    for category, suffixes in OVERTURE_LABELS.items():
        if any(f"_{label}".endswith(f"_{suffix}") for suffix in suffixes.split()):
            return category
    return None
