"""The ball finder's part of the picture graph."""

import numpy as np

from vision.ball_net import (
    CELL,
    OFFSET,
    OUTPUTS,
    PATCH,
    PATCH_MOMENTS,
    PATCH_PLANES,
    PROPOSER_SAY,
    RADIUS,
    SCORE,
    TRAVEL,
    TRAVEL_UNIT,
    BallNet,
)
from vision.builder import FLOAT, INT32, Value

CANDIDATES = 12
CANDIDATE_BYTES = 10


def ball_candidates(net: BallNet, inputs: Value, gain: Value) -> Value:
    """`[CANDIDATES, CANDIDATE_BYTES]`, best first."""
    graph = inputs.graph
    size = inputs.op("Shape", start=2).slice(0, -1, -3, -1).cast(FLOAT)
    proposals, middles = _peaks(net.proposer.write(inputs, gain))
    centres = (middles + _field(proposals, OFFSET) * float(CELL)).op("Round")
    travel = _field(proposals, TRAVEL) * TRAVEL_UNIT
    verdicts = net.judge.write(_patches(inputs, size, centres, travel), gain)

    logits = _field(verdicts, SCORE) + _field(proposals, SCORE) * PROPOSER_SAY
    shares = (centres + _field(verdicts, OFFSET) * float(CELL)) / size
    place = (shares * 65536.0).op("Clip", 0.0, 65535.0)
    high = (place / 256.0).op("Floor")
    fields = [
        logits.op("Sigmoid") * 255.0,
        high,
        place - high * 256.0,
        _field(verdicts, RADIUS).op("Exp") * 16.0,
        (travel + _field(verdicts, TRAVEL) * TRAVEL_UNIT) * 2.0 + 128.0,
    ]
    _, order = graph.ops("TopK", 2, logits.reshape(-1), [CANDIDATES])
    return graph.concat(fields, axis=1).op("Gather", order)


def _field(outputs: Value, at: int | slice) -> Value:
    return (
        outputs.slice(1, at, at + 1) if isinstance(at, int) else outputs.slice(1, at.start, at.stop)
    )


def _peaks(output: Value) -> tuple[Value, Value]:
    """The outputs of the cells with the highest local peaks, and those cells' middles in pixels."""
    graph = output.graph
    logits = _field(output, SCORE)
    highest = logits.op("MaxPool", kernel_shape=[3, 3], pads=[1, 1, 1, 1])
    peaks = graph.op("Where", logits.op("Less", highest), -100.0, logits)
    _, cells = graph.ops("TopK", 2, peaks.reshape(-1), [CANDIDATES])
    found = output.reshape(OUTPUTS, -1).op("Gather", cells, axis=1).op("Transpose")
    cells, columns = cells.reshape(-1, 1), output.length(3)
    places = graph.concat([cells.op("Mod", columns), cells / columns], axis=1).cast(FLOAT)
    return found, (places + 0.5) * float(CELL)


def _patches(inputs: Value, size: Value, centres: Value, travel: Value) -> Value:
    """The same as `ball_net.patches`. Indices stay far below what float32 holds exactly."""
    graph = inputs.graph
    ways = graph.concat([np.zeros((CANDIDATES, 2)), travel], axis=1).reshape(-1, 3, 2)
    places = (centres.reshape(-1, 1, 2) + ways.op("Gather", PATCH_MOMENTS, axis=1)).op("Round")
    lines = places.op("Unsqueeze", [3]) + (np.arange(float(PATCH)) - PATCH // 2)
    lines = lines.op("Relu").op("Min", size.reshape(2, 1) - 1.0)
    width, height = size.slice(0, 0, 1), size.slice(0, 1, 2)
    planes = np.array(PATCH_PLANES, np.float32)[:, None, None]
    rows = ((lines.slice(2, 1, 2) + height * planes) * width).reshape(CANDIDATES, -1, PATCH, 1)
    indices = rows.cast(INT32) + lines.slice(2, 0, 1).cast(INT32)
    return (
        inputs.reshape(-1)
        .op("GatherElements", indices.reshape(-1))
        .op("Reshape", indices.op("Shape"))
    )
