"""Teaches the whistle network. Sounds are mixed as power spectrograms, which is cheap."""

import json
import subprocess
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from scipy import signal
from torch import Tensor
from torch.nn import functional

from vision import drawn_sounds, whistle_net
from vision.chance import log_uniform
from vision.drawn_sounds import LENGTH, STEPS, Wave, Whistle, in_a_room
from vision.fitting import fit
from vision.layers import Network
from vision.whistle_net import BIN_HZ, BIN_STRIDE, END_BIN, FIRST_BIN, SAMPLE_RATE

BATCH = 16
POOL = 2000
STEP_MIDDLES = (torch.arange(STEPS) + 0.5) / 10
COLUMN_HZ = (torch.arange(FIRST_BIN, END_BIN, BIN_STRIDE) + (BIN_STRIDE - 1) / 2) * BIN_HZ


@dataclass(frozen=True)
class Blast:
    power: Tensor
    start: float
    end: float
    pitch: float


def train_whistle_net(network: Network, data: Path, random: Generator, steps: int) -> None:
    real_whistles, real_others = _load_sounds(data)

    def recorded(waves: list[Wave]) -> Wave:
        return _excerpt(random, waves[random.integers(len(waves))])

    def blast(whistle: Whistle) -> Blast:
        power = _power(in_a_room(random, whistle.wave))
        return Blast(power, whistle.start, whistle.end, whistle.pitch)

    blasts = [blast(drawn_sounds.draw_whistle(random)) for _ in range(POOL)]
    blasts += [blast(_locate(recorded(real_whistles))) for _ in range(POOL // 20)]
    others = [_power(in_a_room(random, drawn_sounds.draw_other(random))) for _ in range(POOL * 2)]
    others += [_power(in_a_room(random, recorded(real_others))) for _ in range(POOL)]
    hardness = np.full(len(others), 0.3)
    noises = [_power(random.standard_normal(LENGTH)) for _ in range(50)]

    def next_losses() -> dict[str, Tensor]:
        chosen = [blasts[index] for index in random.integers(len(blasts), size=BATCH // 2)]
        # Sounds that have fooled the network come up more often.
        odds = hardness + 0.05
        decoys = random.choice(len(others), BATCH // 2, p=odds / odds.sum())
        mixes = [_mix(random, it.power, (it.start, it.end), others, noises) for it in chosen]
        for decoy in decoys:
            start = random.uniform(0, 1.5)
            span = (start, start + random.uniform(0.2, 1.5))
            mixes.append(_mix(random, others[decoy], span, others, noises))
        logits = network(whistle_net.whistle_inputs(torch.stack(mixes)))[:, 0]
        fooled = logits[len(chosen) :].detach().amax((1, 2)).sigmoid().numpy()
        hardness[decoys] = (hardness[decoys] + fooled) / 2
        return _losses(logits, chosen)

    fit([network], next_losses, steps)


def _load_sounds(data: Path) -> tuple[list[Wave], list[Wave]]:
    """The trainable whistles, and all other trainable sounds."""
    entries = json.loads((data / "sounds/index.json").read_text())
    whistles: list[Wave] = []
    others: list[Wave] = []
    for name in (entry["file"] for entry in entries if entry["train"]):
        decode = ["ffmpeg", "-v", "error", "-i", str(data / "sounds" / name)]
        raw = subprocess.check_output([*decode, *f"-ac 1 -ar {SAMPLE_RATE} -f f64le -".split()])
        (whistles if name.startswith("whistle/") else others).append(np.frombuffer(raw))
    return whistles, others


def _excerpt(random: Generator, wave: Wave) -> Wave:
    """`LENGTH` samples at another pitch, around a loud moment."""
    shifted = signal.resample_poly(wave, int(random.integers(17, 28)), 20)
    energy = np.cumsum(shifted**2)
    moment = int(np.searchsorted(energy, random.random() * energy[-1]))
    first = moment + LENGTH - int(LENGTH * random.uniform(0.25, 0.6))
    return np.pad(shifted, LENGTH)[first : first + LENGTH]


def _locate(wave: Wave) -> Whistle:
    """Finds the blast in a recording of one, as the loud stretch of the whistle band."""
    lowest = round(1800 / BIN_HZ)
    band = _power(wave)[:, lowest:].numpy()
    loud = np.flatnonzero(band.sum(1) > band.sum(1).max() / 10) * whistle_net.HOP / SAMPLE_RATE
    return Whistle(wave, loud[0], loud[-1], float(band.sum(0).argmax() + lowest) * BIN_HZ)


def _power(wave: Wave) -> Tensor:
    """Scaled so that the loudest moment has a power of 1."""
    power = whistle_net.power_spectrogram(torch.from_numpy(wave).float()[None])[0, :, :END_BIN]
    return power / (power.sum(1).max() + 1e-12)


def _colour(random: Generator, tilt: float, ripple: float) -> Tensor:
    bins = np.arange(END_BIN)
    bumps = np.interp(bins, np.linspace(0, END_BIN, 12), random.normal(0, ripple, 12))
    return torch.from_numpy(np.exp(bumps) * ((bins + 8) / 100) ** -tilt).float()


def _mix(
    random: Generator,
    subject: Tensor,
    span: tuple[float, float],
    others: list[Tensor],
    noises: list[Tensor],
) -> Tensor:
    def pick(pool: list[Tensor]) -> Tensor:
        return pool[random.integers(len(pool))]

    noise_level = log_uniform(random, 3e-3, 2) if random.random() < 0.8 else 1e-5
    mix = pick(noises) * _colour(random, random.uniform(0, 2.5), 0.6) * noise_level
    mix += subject
    for _ in range(random.integers(0, 3)):
        mix += pick(others) * log_uniform(random, 0.02, 1.5)
    if random.random() < 0.3:
        # A file's edges, and gaps in its sound, are digital silence.
        start, end = span
        hops = SAMPLE_RATE / whistle_net.HOP
        mix[: max(0, round((start - random.uniform(-0.03, 0.2)) * hops))] = 0
        mix[round((end + random.uniform(0, 0.6)) * hops) :] = 0
    return mix * _colour(random, random.normal(0, 0.4), 0.5) * 0.01


def _losses(logits: Tensor, blasts: list[Blast]) -> dict[str, Tensor]:
    """The first mixes hold `blasts`. Their edges and echoes count neither way."""
    start, end, pitch = torch.tensor([[it.start, it.end, it.pitch] for it in blasts]).T[..., None]
    sounding = (start + 0.02 < STEP_MIDDLES) & (end - 0.02 > STEP_MIDDLES)
    quiet = torch.ones(logits.shape[:2], dtype=torch.bool)
    quiet[: len(blasts)] = (start - 0.08 > STEP_MIDDLES) | (end + 0.35 < STEP_MIDDLES)
    off_pitch = ((COLUMN_HZ - pitch).abs() > 100)[:, None]
    heard = logits[: len(blasts)].masked_fill(off_pitch, -30).amax(2)[sounding]
    false = functional.softplus(logits.amax(2)) * quiet
    return {
        "missed": functional.softplus(-heard).sum() / max(1, len(heard)),
        "false": 3 * false.mean() + false.amax(1).mean(),
    }
