"""What drawn balls fly over: crops of real clips, and courts peopled with moving figures."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from vision.chance import log_uniform
from vision.footage import Clip, Cutout, Footage, Image

CROP = 112
LABEL_FIELDS = 7


@dataclass(frozen=True)
class Scene:
    frames: Image
    """uint8 `[3, CROP, CROP]`."""
    balls: Image
    """`[count, LABEL_FIELDS]`: the real balls in it."""


def make_scene(random: Generator, footage: Footage) -> Scene:
    clip = footage.clips[random.integers(len(footage.clips))]
    if random.random() < 0.45:
        return _filmed(random, clip)
    frames = _backdrop(random, footage, clip)
    if random.random() < 0.15:
        _add_board(random, frames)
    if random.random() < 0.15:
        _add_flicker(random, frames)
    for _ in range(random.integers(1, 6)):
        if random.random() < 0.65:
            _add_cutout(random, frames, footage.players[random.integers(len(footage.players))])
        else:
            _add_figure(random, frames)
    return Scene(frames.clip(0, 255).astype(np.uint8), np.zeros((0, LABEL_FIELDS), np.float32))


def _view(random: Generator, centre: Image, scale: float) -> Image:
    """Maps a frame to a crop around `centre`, slightly turned and perhaps mirrored."""
    angle = random.normal(0, 0.08)
    cos, sin = np.cos(angle) * scale, np.sin(angle) * scale
    linear = np.array([[cos, -sin], [sin, cos]]) * [[random.choice([-1, 1])], [1]]
    return np.column_stack([linear, CROP / 2 - linear @ centre])


def _crop(random: Generator, frames: list[Image], view: Image) -> Image:
    """Some crops tremble, as a handheld camera's do once whole pixels of its shift are undone."""
    tremble = log_uniform(random, 0.15, 0.9) if random.random() < 0.35 else 0.0
    crops = []
    for index, frame in enumerate(frames):
        moved = view.copy()
        moved[:, 2] += random.normal(0, tremble, 2) * (index != 1)
        crops.append(cv2.warpAffine(frame, moved, (CROP, CROP), borderMode=cv2.BORDER_REFLECT))
    return np.array(crops)


def _filmed(random: Generator, clip: Clip) -> Scene:
    gap = clip.frames_per_step + random.choice([-1, 0, 0, 1, 2])
    now = int(random.integers(gap, len(clip.frames) - gap))
    frames = [clip.frames[now + offset] for offset in (-gap, 0, gap)]
    change = cv2.absdiff(frames[0][::4, ::4], frames[1][::4, ::4])
    weights = np.cumsum(np.minimum(change, 40).astype(np.float32) ** 2 + 0.5)
    row, column = divmod(np.searchsorted(weights, random.random() * weights[-1]), change.shape[1])
    scale = log_uniform(random, 0.6, 1.5)
    # Staying inside the frame keeps a mirrored copy of the real ball out of the crop.
    margin = CROP / 2 / scale
    known = clip.balls.get(now, [])
    subject = known[0][:2] if known and random.random() < 0.25 else np.array([column, row]) * 4
    centre = subject + random.uniform(-0.7, 0.7, 2) * margin
    view = _view(random, centre.clip(margin, np.array(frames[1].shape[::-1]) - margin), scale)
    linear, pace = view[:, :2], gap / clip.frames_per_step
    balls = [
        [
            *(linear @ (ball[:2] - 0.5) + view[:, 2] + 0.5),
            ball[2] * scale,
            *(linear @ ball[3:5] * pace),
            *(linear @ ball[5:7] * pace),
        ]
        for ball in known
    ]
    labels = np.array(balls, np.float32).reshape(-1, LABEL_FIELDS)
    inside = (np.abs(labels[:, :2] - CROP / 2) < CROP / 2 + 8).all(axis=1)
    return Scene(_crop(random, frames, view), labels[inside])


def _backdrop(random: Generator, footage: Footage, clip: Clip) -> Image:
    still = footage.empty_court if random.random() < 0.3 else random.choice(clip.frames)
    view = _view(random, random.random(2) * still.shape[::-1], log_uniform(random, 0.5, 1.3))
    still = still.copy() if random.random() < 0.75 else 251 - still
    if random.random() < 0.4:
        _add_clutter(random, still, cv2.invertAffineTransform(view) @ [CROP / 2, CROP / 2, 1])
    return _crop(random, [still] * 3, view).astype(np.float32)


def _add_clutter(random: Generator, still: Image, centre: Image) -> None:
    """Lamps, spare balls, beams and seats: ball-like or busy, but at rest."""
    for _ in range(random.integers(3, 30)):
        start = (centre + random.uniform(-70, 70, 2)).astype(int)
        end = start + random.normal(0, random.choice([0.1, 4, 40]), 2).astype(int)
        luma, width = int(random.integers(16, 236)), int(random.integers(1, 7))
        cv2.line(still, start.tolist(), end.tolist(), (luma,), width, cv2.LINE_AA)


def _add_board(random: Generator, frames: Image) -> None:
    """An advertising board whose lettering scrolls or changes."""
    height = int(random.integers(6, 24))
    top = int(random.integers(CROP - height))
    paper, ink = (int(luma) for luma in random.integers(16, 236, 2))
    board: Image = np.full((height * 2, CROP * 6), paper, np.uint8)
    text = "".join(random.choice(list("ABCDEGOQRSaeo0689.:*   "), 80))
    cv2.putText(board, text, (0, int(height * 1.7)), 0, height / 16, (ink,), 1 + height // 6)
    board = cv2.GaussianBlur(board, (5, 5), 1.1)
    speed = random.choice([4, 16]) * random.normal()
    for frame, moment in zip(frames, (-1, 0, 1), strict=True):
        left = CROP * 2 + round(speed * moment)
        frame[top : top + height] = board[::2, left : left + CROP * 2 : 2]


def _add_flicker(random: Generator, frames: Image) -> None:
    """Lamps and glints, which change without going anywhere."""
    for _ in range(random.integers(1, 5)):
        glow = np.zeros((CROP, CROP), np.float32)
        centre = random.integers(CROP, size=2).tolist()
        cv2.circle(glow, centre, int(random.integers(1, 5)), (1,), -1)
        frames += cv2.GaussianBlur(glow, (5, 5), 0.8) * random.uniform(0, 90, (3, 1, 1))


def _add_cutout(random: Generator, frames: Image, player: Cutout) -> None:
    """A real player, who moves as a whole and bends by a smooth random field."""
    scale = log_uniform(random, 0.4, 1.8)
    luma = player.luma if random.random() < 0.6 else 251 - player.luma
    luma = (luma - luma.mean()) * random.uniform(0.6, 1.3) + random.uniform(40, 190)
    layers = np.dstack([player.alpha, player.alpha * luma.clip(16, 235)])
    layers = cv2.GaussianBlur(layers, (3, 3), 0.45 / min(1, scale))
    height, width = player.alpha.shape
    centre = random.uniform(0, CROP, 2)
    pace = random.normal(0, [3.5, 2]) * random.random()
    bend = random.normal(0, random.uniform(0.3, 2.5), (2, 7, 7, 2)).astype(np.float32)
    grid = np.dstack(np.meshgrid(*[np.linspace(0, CROP - 1, 7)] * 2))
    rest = (grid - centre) / scale + [width / 2, height / 2]
    for frame, moment in zip(frames, (-1, 0, 1), strict=True):
        coarse = rest + (bend[0] - pace) * moment + bend[1] * moment**2 / 2
        field = cv2.resize(coarse.astype(np.float32), (CROP, CROP))
        warped = cv2.remap(layers, field[..., 0], field[..., 1], cv2.INTER_LINEAR)
        frame += warped[..., 1] - warped[..., 0] * frame


def _add_figure(random: Generator, frames: Image) -> None:
    """A drawn player, whose head, hands and shoes are round and move, but are no ball."""
    size = log_uniform(random, 16, 120)
    skin, hair, shirt, shorts, shoes = (int(luma) for luma in random.integers(20, 235, 5))
    hip = random.uniform(0, CROP, 2)
    if random.random() < 0.3:
        behind = frames[1, int(max(0, hip[1] - size * 0.2)), int(hip[0])]
        shirt = shorts = int(np.clip(behind + random.normal(0, 14), 16, 235))
    pace = random.normal(0, [0.09, 0.05]) * size * random.random()
    arms = random.normal(0, random.choice([0.5, 2.0]), 4)
    angles = np.array([np.pi + random.normal(0, 0.25), *arms, *random.normal(0, 0.45, 4)])
    swing = random.normal(0, [0.1, *[0.6] * 4, *[0.4] * 4]) * random.random()
    for frame, moment in zip(frames, (-1, 0, 1), strict=True):
        pose = angles + swing * (moment + random.normal(0, 0.3, len(angles)))
        bones = np.column_stack([np.sin(pose), np.cos(pose)]) * size
        root = hip + pace * moment
        neck = root + bones[0] * 0.3
        head = neck + bones[0] * 0.12
        strokes = [(root, neck, 0.16, shirt), (head, head + bones[0] * 0.02, 0.11, hair)]
        strokes.append((neck, head - bones[0] * 0.02, 0.07, skin))
        for arm, leg in ((1, 5), (3, 7)):
            elbow, knee = neck + bones[arm] * 0.18, root + bones[leg] * 0.24
            hand, foot = elbow + bones[arm + 1] * 0.2, knee + bones[leg + 1] * 0.24
            strokes += [(neck, elbow, 0.05, shirt), (elbow, hand, 0.04, skin)]
            strokes += [(root, knee, 0.08, shorts), (knee, foot, 0.05, skin)]
            strokes += [(hand, hand, 0.055, skin), (foot, foot + [size * 0.04, 0], 0.06, shoes)]
        canvas = np.zeros((CROP * 2, CROP * 2, 2), np.uint8)
        for start, end, width, luma in strokes:
            ends = [(round(x * 2), round(y * 2)) for x, y in (start, end)]
            cv2.line(canvas, ends[0], ends[1], (255, luma), max(1, round(width * size * 2)))
        small = cv2.resize(canvas, (CROP, CROP), interpolation=cv2.INTER_AREA)
        drawn = cv2.GaussianBlur(small.astype(np.float32), (3, 3), 0.55)
        frame += drawn[..., 1] - drawn[..., 0] * frame / 255
