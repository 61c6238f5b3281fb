"""The picture graph. `src/core/detection/features/rows.ts` reads the row that it writes."""

from pathlib import Path

import numpy as np

from vision import ball_net
from vision.ball_graph import CANDIDATE_BYTES, CANDIDATES, ball_candidates
from vision.ball_net import BallNet
from vision.builder import FLOAT, INT64, UINT8, Graph, Value

GRID_COLUMNS, GRID_ROWS = 16, 9
ROW_BYTES = CANDIDATES * CANDIDATE_BYTES + GRID_COLUMNS * GRID_ROWS + 6

MAX_SHIFT = 20
"""The largest camera movement between two steps that is undone, in pixels."""

STRIP = 16
MOTION_FLOOR, MOTION_FULL = 0.15, 0.55
"""A change counts as motion between these shares of the frame's contrast."""


def write_picture_graph(net: BallNet, path: Path) -> None:
    graph = Graph("picture")
    frames = graph.input("frames", UINT8, [1, 3, "height", "width"])
    luma = frames.cast(FLOAT)
    across, down = _strips(luma)
    shifts = graph.concat([_shift_along(across), _shift_along(down)], axis=1)

    now = luma.slice(1, 1, 2)
    sparse = now.slice(2, 1, step=4)
    brightness = _average(sparse)
    contrast = _average((sparse - brightness).op("Abs"))
    gain = (contrast + ball_net.CONTRAST_FLOOR).op("Reciprocal")

    back = _difference(luma, 0, shifts.op("Gather", 0))
    ahead = _difference(luma, 2, shifts.op("Gather", 1))
    shared = back.op("Min", ahead).op("Max", back.op("Max", ahead).op("Min", 0.0))
    inputs = graph.concat([(now - brightness) * ball_net.PICTURE_WEIGHT, back, ahead, shared], 1)

    parts = [
        ball_candidates(net, inputs, gain),
        _motion_grid(back, ahead, gain),
        shifts * 4.0 + 128.0,
        brightness.op("Max", 1.0),
        contrast,
    ]
    row = graph.concat([part.reshape(-1) for part in parts], axis=0)
    graph.save(path, "row", row.to_bytes(), [ROW_BYTES])


def _average(plane: Value) -> Value:
    return plane.op("GlobalAveragePool")


def _strips(luma: Value) -> tuple[Value, Value]:
    """Profiles `[3, strips, length]`: along x of flat strips, and along y of tall ones."""
    graph = luma.graph
    height, width = luma.length(2).reshape(1), luma.length(3).reshape(1)
    weights = np.full(STRIP, 1 / STRIP)
    flat = graph.op(
        "MatMul", weights[None], luma.op("Reshape", graph.concat([[-1, STRIP], width], 0))
    )
    tall = graph.op("Gemm", weights[None], luma.reshape(-1, STRIP), transB=1)
    return (
        flat.op("Reshape", graph.concat([[3, -1], width], 0)),
        tall.op("Reshape", graph.concat([[3], height, [-1]], 0)).op("Transpose", perm=[0, 2, 1]),
    )


def _shift_along(profiles: Value) -> Value:
    """`[2, 1]`: how far along the profiles the scene lies in the frames before and after.

    Edges are squashed to one size before they are correlated, so that the many faint ones of the
    hall outvote the few strong ones of the players. Every third strip is enough.
    """
    graph = profiles.graph
    strips = profiles.slice(1, 1, step=3)
    edges = (strips.slice(2, 2) - strips.slice(2, 0, -2)).op("Clip", -2.0, 2.0)
    template = edges.slice(0, 1, 2).slice(2, MAX_SHIFT, -MAX_SHIFT)
    match = edges.slice(0, 0, step=2).op("Conv", template).reshape(2, -1)
    distance = np.abs(np.arange(-MAX_SHIFT, MAX_SHIFT + 1.0))
    # Ties, as in a blank frame or along a net's mesh, go to the smallest movement.
    favoured: Value = (match + 1.0) * (1 - 0.004 * distance)
    best = favoured.slice(1, 1, -1).op("ArgMax", axis=1)
    left, peak, right = (match.op("GatherElements", best + at, axis=1) for at in range(3))
    fraction = (right - left) / graph.op("Max", (peak * 2.0 - left - right) * 2.0, 1e-3)
    whole = best.cast(FLOAT) - (MAX_SHIFT - 1.0)
    return whole + fraction.op("Clip", -0.49, 0.49)


def _difference(luma: Value, other: int, shift: Value) -> Value:
    """The middle frame less another, without camera movement or a change of exposure.

    It is 0 where the two do not overlap.
    """
    graph = luma.graph
    whole = shift.op("Round").slice(0, -1, -3, -1).cast(INT64)
    size = luma.op("Shape", start=2)
    lead, trail = whole.op("Neg").op("Max", 0), whole.op("Max", 0)

    def overlap(frame: int, start: Value, end: Value) -> Value:
        starts, ends = graph.concat([[frame], start], 0), graph.concat([[frame + 1], end], 0)
        return luma.op("Slice", starts, ends, [1, 2, 3])

    here, there = overlap(1, lead, size - trail), overlap(other, trail, size - lead)
    exposure = _average(here) / (_average(there) + 1e-3)
    return (here - there * exposure).op("Pad", graph.concat([[0, 0], lead, [0, 0], trail], 0))


def _motion_grid(back: Value, ahead: Value, gain: Value) -> Value:
    """The square root of the share of each cell that moves."""
    change = back.slice(2, 0, step=2).op("Abs") + ahead.slice(2, 0, step=2).op("Abs")
    moving = (change * (gain / 2.0)).op("Clip", MOTION_FLOOR, MOTION_FULL)
    rows = _shares(moving.length(2), GRID_ROWS)
    columns = _shares(moving.length(3), GRID_COLUMNS).op("Transpose")
    share = (rows @ moving @ columns - MOTION_FLOOR) / (MOTION_FULL - MOTION_FLOOR)
    return share.op("Relu").op("Sqrt") * 255.0


def _shares(length: Value, parts: int) -> Value:
    """`[parts, length]`: weights that average a line of pixels into equal parts."""
    graph = length.graph
    pixel = graph.op("Div", float(parts), length.cast(FLOAT))
    starts = graph.op("Range", 0, length, 1).cast(FLOAT) * pixel
    edges = np.arange(parts, dtype=np.float32)[:, None]
    return ((starts + pixel).op("Min", edges + 1) - starts.op("Max", edges)).op("Relu")
