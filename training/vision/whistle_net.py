"""The whistle network, and the spectrogram that it reads."""

import numpy as np
import torch
from torch import Tensor

from vision.layers import Layer, Network

SAMPLE_RATE = 16_000
STEP_SAMPLES = 1600
MARGIN_STEPS = 5
WINDOW, HOP = 512, 400
HOPS_PER_STEP = STEP_SAMPLES // HOP
BIN_HZ = SAMPLE_RATE / WINDOW
POWER_FLOOR = 1e-11

FIRST_BIN, END_BIN = 8, 200
"""The network hears 250 Hz to 6.25 kHz, so that it can tell a whistle from an overtone."""

BIN_STRIDE = 4
RANGE = 11.5
"""Anything this far below a moment's loudest bin, in nepers of power (50 dB), is taken as equal."""

LAYERS = (
    Layer(12, kernel=(4, 6), stride=(2, 2), padding=(1, 2)),
    Layer(16, kernel=(4, 4), stride=(2, 2)),
    Layer(16, dilation=(1, 3), padding=(1, 3)),
    Layer(16, dilation=(2, 8), padding=(2, 8)),
    Layer(16, dilation=(1, 14), padding=(1, 14)),
    Layer(1, kernel=(1, 1), padding=(0, 0)),
)
"""Over `[time, frequency]`. The result is a logit for each step and pitch."""

PITCH = np.linspace(-1, 1, END_BIN - FIRST_BIN, dtype=np.float32)


def new_whistle_net() -> Network:
    return Network(3, LAYERS)


def power_spectrogram(samples: Tensor) -> Tensor:
    """`[batch, hops, bins]`, where a full-scale sine has a power of 1."""
    edge = (WINDOW - HOP) // 2
    window = torch.hann_window(WINDOW) * 4 / WINDOW
    frames = torch.nn.functional.pad(samples, (edge, edge)).unfold(1, WINDOW, HOP)
    spectrum: Tensor = torch.view_as_real(torch.fft.rfft(frames * window))
    return spectrum[..., 0] ** 2 + spectrum[..., 1] ** 2


def whistle_inputs(power: Tensor) -> Tensor:
    """Each bin's level against its moment's mean, against its moment's peak, and its pitch."""
    level = (power[:, None, :, FIRST_BIN:END_BIN] + POWER_FLOOR).log()
    below = (level - level.amax(3, keepdim=True)).clamp(min=-RANGE)
    pitch = torch.from_numpy(PITCH).expand_as(below)
    return torch.cat([below - below.mean(3, keepdim=True), below, pitch], dim=1)
