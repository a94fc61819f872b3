"""A picture and a tune for the seed's cards."""

import math
from array import array
from io import BytesIO

import av
from PIL import Image, ImageDraw, ImageOps

SAMPLE_RATE = 16_000
# The opening of "Happy Birthday", as frequency in hertz and duration in seconds.
TUNE = [(392, 0.4), (392, 0.2), (440, 0.6), (392, 0.6), (523, 0.6), (494, 1.2)]


def draw_seascape() -> bytes:
    sky = Image.linear_gradient("L").resize((1600, 1200))
    picture = ImageOps.colorize(sky, "#FFAE8F", "#FFF0A8")
    canvas = ImageDraw.Draw(picture)
    canvas.circle((1130, 590), 190, fill="#FFFEFB")
    canvas.polygon([(0, 780), (370, 390), (510, 500), (620, 380), (1120, 820), (0, 820)], "#7657E8")
    canvas.rectangle((0, 800, 1600, 1200), "#58B5D0")
    for left, top in [(170, 1010), (880, 910), (980, 1000)]:
        canvas.rounded_rectangle((left, top, left + 340, top + 20), 10, "#FFFEFB")
    output = BytesIO()
    picture.reduce(2).save(output, "JPEG", quality=92)
    return output.getvalue()


def synthesize_tune() -> bytes:
    samples = array("h")
    for frequency, duration in TUNE:
        for index in range(round(duration * SAMPLE_RATE)):
            seconds = index / SAMPLE_RATE
            amplitude = 12_000 * math.exp(-4 * seconds / duration)
            samples.append(round(amplitude * math.sin(math.tau * frequency * seconds)))
    frame = av.AudioFrame("s16", "mono", len(samples))
    frame.planes[0].update(samples.tobytes())
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0

    output = BytesIO()
    with av.open(output, "w", "mp4") as container:
        stream = container.add_stream("aac", SAMPLE_RATE, layout="mono")
        container.mux(stream.encode(frame) + stream.encode(None))
    return output.getvalue()
