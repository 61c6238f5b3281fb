"""Drawn balls in flight: three sprites each, one step apart."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from vision.chance import log_uniform
from vision.footage import Image

FACE = 24
GRAVITY = 0.93
"""In ball radii a step squared: 9.81 m/s² for a radius of 105 mm and steps of 0.1 s."""

MAX_TRAVEL = 60.0

_ACROSS, _DOWN = np.meshgrid(*[np.linspace(-1, 1, FACE, dtype=np.float32)] * 2)
_DEPTH = np.sqrt(np.maximum(0, 1 - _ACROSS**2 - _DOWN**2))
_NORMALS = np.stack([_ACROSS, _DOWN, _DEPTH], axis=2)
_DISC = np.clip((1.04 - np.hypot(_ACROSS, _DOWN)) * FACE / 2, 0, 1)


@dataclass(frozen=True)
class Sprite:
    left: int
    top: int
    alpha: Image
    shade: Image
    """Already multiplied by `alpha`. About 1 in the mean."""


@dataclass(frozen=True)
class Throw:
    sprites: list[Sprite]
    label: Image
    """x, y, radius, and the ways back and ahead, in pixels."""


def draw_throw(random: Generator, real_faces: list[Image]) -> Throw:
    is_close = random.random() < 0.1
    radius = random.uniform(5, 13) if is_close else max(1.2, random.lognormal(np.log(2.9), 0.42))
    back, ahead = _travel(random, radius)
    centre = random.random(2)
    shutter = log_uniform(random, 0.02, 0.4)
    softness = log_uniform(random, 0.3, 1.2)
    faces = _real_faces(random, real_faces) if random.random() < 0.3 else _drawn_faces(random)
    places = [centre + back, centre, centre + ahead]
    velocities = [-back, ahead if random.random() < 0.5 else -back, ahead]
    sprites = [
        _sprite(face, place, radius, velocity * shutter, softness)
        for face, place, velocity in zip(faces, places, velocities, strict=True)
    ]
    return Throw(sprites, np.array([*centre, radius, *back, *ahead], np.float32))


def _velocity(random: Generator, radius: float) -> Image:
    speed = min(MAX_TRAVEL * random.uniform(0.7, 1), radius * random.lognormal(np.log(3.6), 0.75))
    angle = random.uniform(0, 2 * np.pi)
    # Seen from behind the court, most flights are nearly upright.
    narrowing = 0.3 if random.random() < 0.35 else 1.0
    return np.array([np.cos(angle) * narrowing * speed, np.sin(angle) * speed])


def _travel(random: Generator, radius: float) -> tuple[Image, Image]:
    velocity = _velocity(random, radius)
    fall = np.array([0, GRAVITY * radius / 2]) * random.uniform(0.5, 1.3)
    # Frames seldom lie exactly on the steps, and a shaking camera is undone only to a pixel.
    early, late = random.uniform(0.8, 1.2, 2) if random.random() < 0.4 else (1.0, 1.0)
    back = fall - velocity * early + random.normal(0, 0.3, 2)
    ahead = fall + velocity * late + random.normal(0, 0.3, 2)
    if random.random() < 0.16:
        touched = random.random()
        ahead = ahead * touched + _velocity(random, radius) * (1 - touched)
    return (back, ahead) if random.random() < 0.5 else (ahead, back)


def _drawn_faces(random: Generator) -> list[Image]:
    light = np.array([random.normal(0, 0.5), random.normal(-0.8, 0.4), random.uniform(0, 1)])
    lit = np.maximum(0, _NORMALS @ (light / np.linalg.norm(light)))
    shading = 1 + random.uniform(0, 1.0) * (lit - 0.5)
    depth, bands = random.uniform(0, 0.6), random.uniform(2, 6)
    axis, spin = random.normal(size=3), random.uniform(0.1, 1.5)
    faces = []
    for _ in range(3):
        axis = axis / np.linalg.norm(axis) + random.normal(0, spin, 3)
        panels = np.tanh(3 * np.sin(_NORMALS @ (axis / np.linalg.norm(axis)) * bands + spin * 9))
        faces.append(shading * (1 + depth * panels))
    return faces


def _real_faces(random: Generator, real_faces: list[Image]) -> list[Image]:
    faces = [cv2.resize(real_faces[i], (FACE, FACE)) for i in random.choice(len(real_faces), 3)]
    return [face / face.mean() for face in faces]


def _sprite(face: Image, place: Image, radius: float, smear: Image, softness: float) -> Sprite:
    """Draws at twice the size or more, then averages down as an engine does."""
    zoom = 4 if radius < 3 else 2
    reach = np.ceil(radius + np.abs(smear) / 2 + 2).astype(int)
    corner = np.floor(place).astype(int) - reach
    width, height = (int(side) for side in 2 * reach + 1)
    scale = 2 * radius * zoom / FACE
    origin = (place - corner - radius) * zoom + (scale - 1) / 2
    layers = np.dstack([_DISC, face * _DISC]).astype(np.float32)
    moments = int(min(12, 1 + np.hypot(*smear) / max(1, radius / 2)))
    canvas = np.zeros((height * zoom, width * zoom, 2), np.float32)
    for moment in (np.arange(moments) + 0.5) / moments - 0.5:
        x, y = origin + smear * moment * zoom
        matrix = np.array([[scale, 0, x], [0, scale, y]])
        canvas += cv2.warpAffine(layers, matrix, (width * zoom, height * zoom))
    small: Image = cv2.resize(canvas, (width, height), interpolation=cv2.INTER_AREA) / moments
    small = cv2.GaussianBlur(small, (5, 5), softness)
    return Sprite(int(corner[0]), int(corner[1]), small[..., 0].copy(), small[..., 1].copy())


def paste(frame: Image, sprite: Sprite, x: int, y: int, luma: float) -> float:
    """Returns how much the frame changed, as the root of the summed squares."""
    left, top = x + sprite.left, y + sprite.top
    height, width = sprite.alpha.shape
    target = frame[max(0, top) : max(0, top + height), max(0, left) : max(0, left + width)]
    if target.size == 0:
        return 0.0
    skip_y, skip_x = max(0, -top), max(0, -left)
    part = np.s_[skip_y : skip_y + target.shape[0], skip_x : skip_x + target.shape[1]]
    change = sprite.shade[part] * luma - sprite.alpha[part] * target
    target += change
    return float(cv2.norm(change))
