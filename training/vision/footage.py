"""The real pictures that may be trained on, as the engines would hand them to the graph."""

import json
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

Image = NDArray[Any]
ANALYSIS_WIDTH, ANALYSIS_HEIGHT = 512, 288


@dataclass
class Clip:
    name: str
    frames: Image
    """Every frame's luma, at the analysis size."""
    frames_per_step: int
    balls: dict[int, list[Image]] = field(default_factory=dict)
    """By frame, the real balls found so far: x, y, radius, and the ways back and ahead.
    A radius of 0 marks something that may or may not be a ball, and teaches nothing."""


@dataclass(frozen=True)
class Cutout:
    luma: Image
    alpha: Image


@dataclass(frozen=True)
class Footage:
    clips: list[Clip]
    empty_court: Image
    players: list[Cutout]
    balls: list[Image]
    """The faces of real balls, each a square that the ball just fills."""


def load_footage(data: Path) -> Footage:
    entries = json.loads((data / "clips/index.json").read_text())
    clips = [_load_clip(data / "clips" / entry["file"]) for entry in entries if entry["train"]]
    stills = np.array(list(_luma(data / "ball-boxes/stills.mp4")))
    boxes = json.loads((data / "ball-boxes/boxes.json").read_text())
    # The stills come from one fixed camera, so their median is the court with nobody on it.
    court = np.median(stills[::4], axis=0).astype(np.uint8)
    size = np.array(court.shape[::-1] * 2)
    players: list[Cutout] = []
    balls: list[Image] = []
    for still, shares in zip(stills, boxes, strict=True):
        in_pixels = [np.array(box) * size for box in shares]
        players += _players(still, court, in_pixels)
        balls += [_face(still, box) for box in in_pixels if _is_sharp_ball(box)]
    return Footage(clips, court, players, balls)


def _luma(path: Path) -> Iterator[Image]:
    video = cv2.VideoCapture(str(path))
    while video.grab():
        grey = cv2.cvtColor(video.retrieve()[1], cv2.COLOR_BGR2GRAY)
        yield cv2.convertScaleAbs(grey, alpha=219 / 255, beta=16)


def _load_clip(path: Path) -> Clip:
    size = (ANALYSIS_WIDTH, ANALYSIS_HEIGHT)
    frames = [cv2.resize(frame, size, interpolation=cv2.INTER_AREA) for frame in _luma(path)]
    rate = cv2.VideoCapture(str(path)).get(cv2.CAP_PROP_FPS)
    return Clip(path.stem, np.array(frames), round(rate / 10))


def _is_sharp_ball(box: Image) -> bool:
    return bool(min(box[2:]) >= 8 and max(box[2:]) < 1.25 * min(box[2:]))


def _face(still: Image, box: Image) -> Image:
    # The boxes leave a margin around the ball.
    side = round(min(box[2:]) * 0.7)
    return cv2.getRectSubPix(still, (side, side), (box[0] - 0.5, box[1] - 0.5)).astype(np.float32)


def _players(still: Image, court: Image, balls: list[Image]) -> Iterator[Cutout]:
    change = cv2.absdiff(still, court)
    mask = cv2.morphologyEx((change > 22).astype(np.uint8), cv2.MORPH_CLOSE, np.ones((3, 3)))
    _, labels, stats, _ = cv2.connectedComponentsWithStats(mask)
    for label, (left, top, width, height, area) in enumerate(stats):
        is_upright = 24 <= height <= 110 and 0.2 * height < width < height and area > 120
        holds_ball = any(
            left - 4 < x < left + width + 4 and top - 4 < y < top + height + 4 for x, y, *_ in balls
        )
        if is_upright and not holds_ball:
            box = np.s_[top : top + height, left : left + width]
            yield Cutout(still[box].astype(np.float32), (labels[box] == label).astype(np.float32))
