"""Training batches. Scenes and throws cost more to make than to learn from, so both are pooled."""

from dataclasses import dataclass
from multiprocessing.connection import Connection

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from vision.ball_net import CONTRAST_FLOOR, ball_inputs
from vision.chance import log_uniform
from vision.drawn_balls import draw_throw, paste
from vision.footage import Footage, Image
from vision.scenes import CROP, LABEL_FIELDS, Scene, make_scene

BATCH = 32
MAX_BALLS = 6
POOL, FIRST_POOL = 6000, 600
FRESH_SCENES, FRESH_THROWS = 5, 3
"""How many of each are made for every batch."""

FAINTEST_BALL = 20.0
"""A ball that changes its frame less than this, by `paste`'s measure, is not asked for. The bar
rises with noise and with what else moves there, or the network learns to guess at any commotion."""

ABSENT = -1000.0


@dataclass(frozen=True)
class Batch:
    inputs: Tensor
    balls: Tensor
    """`[BATCH, MAX_BALLS, LABEL_FIELDS]`; unused places are far outside the crop."""
    visible: Tensor
    scenes: Image


class BallBatches:
    def __init__(self, random: Generator, footage: Footage) -> None:
        self.random = random
        self.footage = footage
        self.scenes = [make_scene(random, footage) for _ in range(FIRST_POOL)]
        self.throws = [draw_throw(random, footage.balls) for _ in range(FIRST_POOL)]
        self.hardness = np.full(POOL, 0.5)
        self.grain = np.array([self._grain() for _ in range(200)])

    def next(self) -> Batch:
        self._refresh()
        weights = self.hardness[: len(self.scenes)] + 0.15
        chosen = self.random.choice(len(weights), BATCH, p=weights / weights.sum())
        frames = np.empty((BATCH, 3, CROP, CROP), np.float32)
        balls = np.full((BATCH, MAX_BALLS, LABEL_FIELDS), ABSENT, np.float32)
        visible = np.zeros((BATCH, MAX_BALLS), bool)
        for index, scene in enumerate(chosen):
            self._compose(self.scenes[scene], frames[index], balls[index], visible[index])
        inputs = ball_inputs(torch.from_numpy(frames))
        return Batch(inputs, torch.from_numpy(balls), torch.from_numpy(visible), chosen)

    def note_false_peaks(self, scenes: Image, scores: Image) -> None:
        """Scenes that fool the network are shown more often and stay in the pool longer."""
        self.hardness[scenes] = (self.hardness[scenes] + scores) / 2

    def _refresh(self) -> None:
        for _ in range(FRESH_SCENES):
            scene = make_scene(self.random, self.footage)
            if len(self.scenes) < POOL:
                self.scenes.append(scene)
            else:
                easier = min(self.random.integers(POOL, size=2), key=lambda at: self.hardness[at])
                self.scenes[easier], self.hardness[easier] = scene, 0.3
        self.throws += [draw_throw(self.random, self.footage.balls) for _ in range(FRESH_THROWS)]
        del self.throws[:-POOL]

    def _grain(self) -> Image:
        noise = self.random.standard_normal((CROP, CROP), np.float32)
        clumped = cv2.GaussianBlur(noise, (5, 5), self.random.uniform(0.2, 1.2))
        return np.asarray(clumped / clumped.std())

    def _compose(self, scene: Scene, frames: Image, balls: Image, visible: Image) -> None:
        random = self.random
        frames[:] = scene.frames
        real = min(len(scene.balls), MAX_BALLS)
        balls[:real], visible[:real] = scene.balls[:real], scene.balls[:real, 2] > 0
        noise = log_uniform(random, 0.2, 3.0)
        for index in range(real, min(MAX_BALLS, real + int(random.integers(1, 5)))):
            balls[index], strength = self._add_ball(frames)
            visible[index] = strength > FAINTEST_BALL + 5 * noise
        frames += self.grain[random.integers(len(self.grain), size=3)] * noise
        # The graph levels by the whole frame's brightness and contrast, which a crop only hints at.
        brightness = (frames[1, ::8].mean() + random.normal(110, 25)) / 2
        frames -= random.normal(brightness, 0.4, (3, 1, 1)).astype(np.float32)
        frames *= 1 / (log_uniform(random, 14, 60) + CONTRAST_FLOOR)

    def _add_ball(self, frames: Image) -> tuple[Image, float]:
        random = self.random
        throw = self.throws[random.integers(len(self.throws))]
        x, y = (int(at) for at in random.integers(0, CROP, 2))
        behind = float(frames[1, y, x])
        is_lighter = behind < 45 or (behind < 200 and random.random() < 0.85 - behind / 330)
        difference = random.uniform(2, 12) ** 2 * (1 if is_lighter else -1)
        luma = min(225.0, max(30.0, behind + difference))
        hidden = random.choice([0, 2]) if random.random() < 0.08 else None
        around = np.s_[max(0, y - 5) : y + 6, max(0, x - 5) : x + 6]
        commotion = min(cv2.norm(frames[1][around], frames[other][around]) for other in (0, 2))
        strengths = [
            0.0 if index == hidden else paste(frames[index], sprite, x, y, luma)
            for index, sprite in enumerate(throw.sprites)
        ]
        label = throw.label.copy()
        label[:2] += x, y
        return label, strengths[1] - 0.45 * commotion


def serve_batches(line: Connection, random: Generator, footage: Footage) -> None:
    """Runs in a second process, one batch ahead. Each batch is answered with its false peaks."""
    torch.set_num_threads(1)
    batches = BallBatches(random, footage)
    line.send(batches.next())
    while True:
        line.send(batches.next())
        batches.note_false_peaks(*line.recv())
