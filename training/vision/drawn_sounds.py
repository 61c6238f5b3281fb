"""Generated whistles, and the sounds that imitate them."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import signal

from vision.chance import log_uniform
from vision.whistle_net import SAMPLE_RATE, STEP_SAMPLES

Wave = NDArray[np.float64]
STEPS = 24
LENGTH = STEPS * STEP_SAMPLES
TIME = np.arange(LENGTH) / SAMPLE_RATE


@dataclass(frozen=True)
class Whistle:
    wave: Wave
    start: float
    end: float
    pitch: float


def draw_whistle(random: Generator) -> Whistle:
    """With a pea, which trills; with two or three chambers, which beat; or plain."""
    pitch = random.uniform(1950, 4400) if random.random() < 0.7 else random.uniform(3400, 4300)
    start = random.uniform(0.1, 1.2)
    end = start + log_uniform(random, 0.2, 1.2)
    pressure = _gate(start, end, random.uniform(0.01, 0.07), random.uniform(0.02, 0.12))
    pressure *= 1 + _wander(random, 8) * random.uniform(0.03, 0.2)
    arch = np.clip((2 * TIME - start - end) / (end - start), -1, 1)
    bend = 1 + (pressure - 1) * random.uniform(0.01, 0.08) - arch**2 * random.uniform(0, 0.03)
    bend += _wander(random, 10) * random.uniform(0.001, 0.006) + arch * random.normal(-0.004, 0.012)
    kind = random.choice(["pea", "chambers", "plain"], p=[0.45, 0.4, 0.15])
    ratios = np.ones(1)
    if kind == "pea":
        trill = _phase(random.uniform(20, 75) * (1 + 0.15 * _wander(random, 20)))
        bend += np.sin(trill) * random.uniform(0.008, 0.06)
        pressure *= 1 + np.sin(trill + random.uniform(0, 6)) * random.uniform(0.1, 0.9)
    elif kind == "chambers":
        gaps = np.cumsum(random.uniform(0.025, 0.09, random.integers(2, 4)))
        ratios = 1 + gaps - gaps.mean()
    roughness = log_uniform(random, 0.001, 0.025)
    overtones = [1, log_uniform(random, 0.005, 0.5), log_uniform(random, 0.003, 0.4)]
    wave = sum(
        _tone(pitch * ratio * (bend + _wander(random, 250) * roughness), overtones)
        * random.uniform(0.35, 1)
        for ratio in ratios
    )
    breath = random.standard_normal(LENGTH) * log_uniform(random, 0.003, 0.12)
    return Whistle((wave + breath) * pressure, start, end, pitch)


def draw_other(random: Generator) -> Wave:
    kinds: list[Callable[[Generator], Wave]] = [_voice, _voice, _beeps, _bird, _bird]
    kinds += [
        _cricket,
        _squeaks,
        _squeaks,
        _knocks,
        _hum,
        _hiss,
        _siren,
        _siren,
        _crowd,
        _beeps,
        _knocks,
    ]
    return kinds[random.integers(len(kinds))](random)


def in_a_room(random: Generator, wave: Wave) -> Wave:
    if random.random() < 0.3:
        return wave
    decay = TIME[:SAMPLE_RATE] * 6.9 / log_uniform(random, 0.25, 2.5)
    echo = random.standard_normal(SAMPLE_RATE) * np.exp(-decay)
    echo *= log_uniform(random, 0.15, 3) / np.linalg.norm(echo)
    echo[0] = 1
    return np.asarray(signal.fftconvolve(wave, echo)[:LENGTH])


def _wander(random: Generator, hertz: float) -> Wave:
    count = int(TIME[-1] * hertz) + 2
    return np.interp(TIME * hertz, np.arange(count), random.standard_normal(count))


def _gate(start: float, end: float, attack: float = 0.01, release: float = 0.01) -> Wave:
    return np.asarray(np.minimum((TIME - start) / attack, (end - TIME) / release + 0.5).clip(0, 1))


def _phase(hertz: Wave) -> Wave:
    return np.cumsum(hertz) * (2 * np.pi / SAMPLE_RATE)


def _tone(hertz: Wave, overtones: list[float]) -> Wave:
    phase = (_phase(hertz) % (2 * np.pi)).astype(np.float32)
    wave = np.zeros(LENGTH)
    for order, level in enumerate(overtones, 1):
        wave += np.sin(phase * order) * (hertz * order < SAMPLE_RATE / 2) * level
    return wave


def _bursts(random: Generator, length: float, rest: float, spread: float) -> tuple[Wave, Wave]:
    """A gate that opens again and again, and how far through its burst each moment is."""
    gate, through = np.zeros(LENGTH), np.zeros(LENGTH)
    start = random.uniform(0, 0.6)
    while start < TIME[-1]:
        end = start + length * (1 + random.uniform(-spread, spread))
        gate += _gate(start, end, 0.005, 0.005)
        through = np.where(start <= TIME, np.minimum(1, (TIME - start) / (end - start)), through)
        start = end + rest * (1 + random.uniform(-spread, spread))
    return gate, through


def _voice(random: Generator) -> Wave:
    """Shouts, screams, horns and creaks: overtones of a low note, one perhaps standing out."""
    note = log_uniform(random, 180, 1500)
    gate, through = _bursts(random, log_uniform(random, 0.15, 2), random.uniform(0.05, 1), 0.5)
    bend = (
        1 + _wander(random, 4) * log_uniform(random, 0.002, 0.1) + through * random.normal(0, 0.08)
    )
    bend += _wander(random, 200) * log_uniform(random, 0.001, 0.02)
    partials = np.arange(1, min(24, 7000 / note)) * note
    formant = np.exp(-(((partials - random.uniform(1200, 4200)) / 500) ** 2))
    levels = random.lognormal(0, 0.6, len(partials)) * (1 + formant * random.uniform(0, 6))
    return _tone(note * bend, list(levels * partials ** -random.uniform(0, 1))) * gate


def _crowd(random: Generator) -> Wave:
    voices = np.array([_voice(random) for _ in range(random.integers(3, 7))])
    return np.asarray(random.random(len(voices)) @ voices)


def _siren(random: Generator) -> Wave:
    """Sirens, fireworks and fans' whistling, which slide further than a referee's whistle can."""
    turns = TIME * log_uniform(random, 0.15, 2) + random.random()
    slide = np.abs(turns % 1 - 0.5) * random.uniform(0.6, 1.2) + _wander(random, 250) * 0.008
    overtones = [1, *random.uniform(0, 1.3, 4) ** 3]
    return _tone(log_uniform(random, 700, 3000) * np.exp(slide), overtones)


def _beeps(random: Generator) -> Wave:
    gate, _ = _bursts(random, log_uniform(random, 0.04, 0.6), log_uniform(random, 0.04, 0.5), 0)
    if random.random() < 0.4:
        gate *= np.sin(2 * np.pi * random.uniform(6, 16) * TIME) > 0
    overtones = [1, *random.uniform(0, 1, 4) ** 3]
    return _tone(np.full(LENGTH, random.uniform(900, 5000)), overtones) * gate


def _bird(random: Generator) -> Wave:
    length = log_uniform(random, 0.03, 0.4)
    gate, through = _bursts(random, length, log_uniform(random, 0.03, 0.5), 0.4)
    sweep = random.choice([-1, 1]) * random.uniform(0.08, 0.4)
    bend = 1 + sweep * np.sin(through * random.uniform(2, 7) + random.uniform(0, 6))
    bend += _wander(random, 5) * random.uniform(0, 0.08)
    return _tone(random.uniform(2000, 6000) * bend, [1, random.uniform(0, 0.1)]) * gate


def _cricket(random: Generator) -> Wave:
    pulses = np.maximum(0, np.sin(2 * np.pi * random.uniform(12, 60) * TIME))
    is_high = random.random() < 0.5
    length = log_uniform(random, 0.06, 2 if is_high else 0.16)
    gate, _ = _bursts(random, length, random.uniform(0.08, 0.4), 0.1)
    pitch = random.uniform(4600, 6200) if is_high else random.uniform(2200, 4800)
    return _tone(pitch * (1 - 0.03 * pulses), [1]) * pulses * gate


def _squeaks(random: Generator) -> Wave:
    gate, through = _bursts(random, log_uniform(random, 0.03, 0.13), random.uniform(0.1, 0.9), 0.6)
    bend = 1 + through * random.normal(0, 0.1) + _wander(random, 3) * 0.08
    bend += _wander(random, 60) * random.uniform(0.005, 0.04)
    return _tone(random.uniform(1800, 6000) * bend, [1, *random.uniform(0, 0.6, 2)]) * gate


def _knocks(random: Generator) -> Wave:
    """Hits, claps, glass and bells: they start at once and ring down."""
    ring = log_uniform(random, 0.01, 0.7)
    wave = np.zeros(LENGTH)
    pitches = random.uniform(300, 7000, random.integers(2, 9))
    body = sum(np.sin(2 * np.pi * pitch * TIME) * random.lognormal(0, 1) for pitch in pitches)
    crack = random.standard_normal(LENGTH) * np.exp(-TIME / log_uniform(random, 0.003, 0.05))
    knock = body * np.exp(-TIME / ring) + crack * log_uniform(random, 1, 30)
    for start in random.integers(LENGTH, size=random.integers(1, 8)):
        wave[start:] += knock[: LENGTH - start] * random.random()
    return wave


def _hum(random: Generator) -> Wave:
    """A fan, an engine or a chorus of insects: a tone that never stops."""
    rough = _wander(random, 250) * log_uniform(random, 0.0005, 0.03)
    return _tone(random.uniform(1500, 6000) * (1 + rough + 0.003 * _wander(random, 2)), [1, 0.1])


def _hiss(random: Generator) -> Wave:
    low = random.uniform(1000, 4500)
    band = [low, low + random.uniform(900, 3000)]
    sections = signal.butter(2, band, "bandpass", fs=SAMPLE_RATE, output="sos")
    gate, _ = _bursts(random, log_uniform(random, 0.08, 1), random.uniform(0.1, 1), 0.5)
    return np.asarray(signal.sosfilt(sections, random.standard_normal(LENGTH)) * gate)
