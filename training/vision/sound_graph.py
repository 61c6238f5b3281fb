"""The sound graph. `src/core/detection/features/rows.ts` reads the rows that it writes."""

import math
from pathlib import Path

import numpy as np

from vision import whistle_net
from vision.builder import FLOAT, Graph, Value
from vision.layers import Network
from vision.whistle_net import BIN_HZ, HOP, MARGIN_STEPS, POWER_FLOOR, STEP_SAMPLES, WINDOW

ROW_BYTES = 7
WHISTLE_BAND_HZ = (2000, 4500)
CROWD_BAND_HZ = (400, 2000)
PITCH_UNIT_HZ = 25.0
BLOCKS_PER_STEP = 10
BLOCKS_BEFORE_IMPACT = 6


def write_sound_graph(network: Network, path: Path) -> None:
    graph = Graph("sound")
    samples = graph.input("samples", FLOAT, [1, "samples"])
    power = _power_spectrogram(samples)
    steps = samples.reshape(-1, STEP_SAMPLES)
    loudness = _decibels((steps * steps).mean(1) * 2.0)
    whistle, pitch = _whistle(network, power)
    rise, level = _impact(samples)
    fields = [
        _level_byte(loudness),
        _level_byte(_band(power, WHISTLE_BAND_HZ)),
        _level_byte(_band(power, CROWD_BAND_HZ)),
        whistle * 255.0,
        pitch / PITCH_UNIT_HZ,
        rise * 4.0,
        _level_byte(level),
    ]
    rows = graph.concat(fields, axis=1).slice(0, MARGIN_STEPS, -MARGIN_STEPS)
    graph.save(path, "rows", rows.to_bytes(), ["steps", ROW_BYTES])


def _decibels(power: Value) -> Value:
    return (power + POWER_FLOOR).op("Log") * (10 / math.log(10))


def _level_byte(decibels: Value) -> Value:
    return (decibels + 100.0) * 2.0


def _power_spectrogram(samples: Value) -> Value:
    """`[hops, bins]`. The runtime works out the Fourier basis once, on loading."""
    graph = samples.graph
    times, bins = np.arange(WINDOW), np.arange(whistle_net.END_BIN)
    turns = graph.op("Mul", bins[:, None, None], times).op("Mod", WINDOW)
    angles = turns.cast(FLOAT) * (2 * np.pi / WINDOW)
    window = np.hanning(WINDOW + 1)[:-1] * 4 / WINDOW
    basis = graph.concat([angles.op("Cos"), angles.op("Sin")], axis=0) * window
    edge = (WINDOW - HOP) // 2
    parts = samples.reshape(1, 1, -1).op("Conv", basis, strides=[HOP], pads=[edge, edge])
    power = (parts * parts).reshape(2, len(bins), -1).op("ReduceSum", [0], keepdims=0)
    return power.op("Transpose")


def _band(power: Value, hertz: tuple[int, int]) -> Value:
    first, end = (round(edge / BIN_HZ) for edge in hertz)
    hann_bandwidth = 1.5
    each_hop = power.slice(1, first, end).op("ReduceSum", [1]) / hann_bandwidth
    return _decibels(each_hop.reshape(-1, whistle_net.HOPS_PER_STEP).mean(1))


def _whistle(network: Network, power: Value) -> tuple[Value, Value]:
    """For each step, how likely a whistle is, and its pitch in hertz."""
    level = (power.slice(1, whistle_net.FIRST_BIN) + POWER_FLOOR).op("Log")
    below = (level - level.max(1)).op("Max", -whistle_net.RANGE)
    planes = [below - below.mean(1), below, below * 0.0 + whistle_net.PITCH]
    inputs = power.graph.concat(planes, axis=0).reshape(1, 3, -1, len(whistle_net.PITCH))
    logits = network.write(inputs).op("Squeeze", [0, 1])
    column = logits.op("ArgMax", axis=1).cast(FLOAT)
    stride = whistle_net.BIN_STRIDE
    pitch = (column * float(stride) + (whistle_net.FIRST_BIN + (stride - 1) / 2)) * BIN_HZ
    return logits.max(1).op("Sigmoid"), pitch


def _impact(samples: Value) -> tuple[Value, Value]:
    """Each step's sharpest rise of a 10 ms block over those before it, and its loudest block.

    The samples are differenced first: that drops wind and hum, and keeps the crack of a hit.
    """
    line = samples.reshape(1, 1, -1).op("Pad", [0, 0, 1, 0, 0, 0])
    crack = line.slice(2, 1) - line.slice(2, 0, -1)
    blocks = (crack * crack).reshape(-1, STEP_SAMPLES // BLOCKS_PER_STEP).mean(1).reshape(1, 1, -1)
    # The block just before is left out, since a hit may start in its last samples.
    history = np.append(np.full(BLOCKS_BEFORE_IMPACT, 1 / BLOCKS_BEFORE_IMPACT), [0, 0])
    before = blocks.op("Conv", history[None, None], pads=[len(history) - 1, 0])
    level = _decibels(blocks)
    rise = level - _decibels(before + 1e-8)
    return rise.reshape(-1, BLOCKS_PER_STEP).max(1), level.reshape(-1, BLOCKS_PER_STEP).max(1)
