"""The Drops, threads, drafts and contacts of the two test logins."""

from datetime import timedelta
from uuid import uuid4

from dev.fakes.clock import FakeClock
from dev.seed.client import Json, SeedUser
from dev.seed.sample_media import draw_seascape, synthesize_tune

# The sum of the clock advances in seed_past_drops.
HISTORY_DURATION = timedelta(days=345)

PIZZERIA_ID = "starter:naples-da-michele"
DELI_ID = "starter:new-york-katzs-delicatessen"
JAZZ_CLUB_ID = "starter:new-york-blue-note"
CHARITY_ID = "starter:new-york-city-harvest"
MUSEUM_ID = "starter:paris-louvre"
PARTNER_VENUE_ID = "starter:new-york-joes-pizza"


def build_page(paper_color: str, headline: str, note: str, *media_blocks: Json) -> Json:
    blocks = [
        {"type": "text", "text": headline, "textStyle": "headline"},
        *media_blocks,
        {"type": "text", "text": note, "textStyle": "handwriting"},
    ]
    return {"id": str(uuid4()), "paperColor": paper_color, "blocks": blocks}


def build_cover(template_id: str, paper_color: str, headline: str, note: str) -> Json:
    return build_page(paper_color, headline, note) | {"artworkId": f"{template_id}-cover"}


async def build_birthday_card(sender: SeedUser) -> list[Json]:
    photo = {"type": "photo", "mediaId": await sender.upload_media("photo", draw_seascape())}
    audio = {"type": "audio", "mediaId": await sender.upload_media("audio", synthesize_tune())}
    return [
        build_cover("make-a-wish", "orange", "Happy birthday, Maya!", "Make it a big wish."),
        build_page("yellow", "Buon viaggio", "The first pizza in Naples is on me.", photo),
        build_page("blue", "Press play", "Love, Sam", audio),
    ]


async def seed_past_drops(
    clock: FakeClock, sam: SeedUser, maya: SeedUser, lena: SeedUser, jon: SeedUser
) -> None:
    pages = [build_cover("my-treat", "yellow", "Lunch is covered", "Get the pastrami.")]
    await sam.open_drop(await lena.send_drop(sam, DELI_ID, 3000, pages))

    clock.advance_time(timedelta(days=310))
    pages = [
        build_cover(
            "good-things-grow", "green", "In your name", "A few more dinners on a few more tables."
        )
    ]
    await sam.open_drop(await jon.send_drop(sam, CHARITY_ID, 5000, pages))
    pages = [
        build_cover("thanks-a-bunch", "blue", "Thanks a bunch", "The late set is the good one.")
    ]
    await jon.open_drop(await sam.send_drop(jon, JAZZ_CLUB_ID, 2500, pages))

    clock.advance_time(timedelta(days=32))
    drop_path = await sam.send_drop(maya, PIZZERIA_ID, 4500, await build_birthday_card(sam))
    await maya.redeem_drop(drop_path)
    clock.advance_time(timedelta(days=2))
    await maya.create_reply(drop_path, "text", text="Best pizza of my life. Thank you!")
    await sam.create_reply(drop_path, "text", text="Wish I was there. Enjoy it!")
    audio_id = await maya.upload_media("audio", synthesize_tune())
    await maya.create_reply(drop_path, "audio", mediaId=audio_id)

    clock.advance_time(timedelta(days=1))
    pages = [
        build_cover(
            "better-together", "violet", "Your turn", "Two slices, standing up, like a local."
        )
    ]
    await maya.send_drop(sam, PARTNER_VENUE_ID, 2000, pages)
    pages = [
        build_cover(
            "same-moon", "indigo", "Wish I were there", "Say hello to the Mona Lisa for me."
        )
    ]
    await lena.send_drop(maya, MUSEUM_ID, 3500, pages)


async def seed_upcoming_drops(
    clock: FakeClock, sender: SeedUser, lena: SeedUser, jon: SeedUser
) -> None:
    deliver_at = (clock.get_time() + timedelta(days=12)).replace(hour=8, minute=0, second=0)
    pages = [
        build_cover(
            "little-lift", "violet", "Bon voyage!", "Your first morning in Paris is sorted."
        )
    ]
    await sender.send_drop(
        lena,
        MUSEUM_ID,
        2200,
        pages,
        deliverAt=deliver_at.isoformat(),
        deliverTimeZone="Europe/Paris",
    )
    await sender.save_draft(jon, [build_page("blue", "Miss you", "Dinner soon?")])
    pages = [
        build_cover("you-are-a-star", "yellow", "You got the job!", "This calls for a sandwich.")
    ]
    await sender.save_draft(lena, pages, placeId=DELI_ID, amountCents=2500)


async def seed_contacts_and_favorites(
    clock: FakeClock, owner: SeedUser, friends: list[SeedUser]
) -> None:
    birthday = clock.get_time() + timedelta(days=5)
    contacts: list[Json] = [
        {
            "name": "Asha Patel",
            "phone": "+12025550118",
            "birthday": {"month": birthday.month, "day": birthday.day},
        },
        {"name": "Ben Carter", "email": "ben@example.com"},
        {"name": "Chloé Martin", "phone": "+12025550163"},
        *({"name": friend.name, "phone": friend.phone} for friend in friends),
    ]
    for contact in contacts:
        await owner.call_api("PUT", f"/contacts/{uuid4()}", contact)
    for place_id in (CHARITY_ID, JAZZ_CLUB_ID, PIZZERIA_ID):
        await owner.call_api("PUT", f"/favorites/{place_id}")
