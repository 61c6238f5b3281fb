"""The ball finder: a cheap network proposes places, and a second one looks closely at each."""

import torch
from torch import Tensor, nn

from vision.layers import Layer, Network, dense, pointwise

CELL = 8
"""Pixels to one cell of the proposer's output."""

OUTPUTS = 8
SCORE, OFFSET, RADIUS, TRAVEL = 0, slice(1, 3), 3, slice(4, 8)
"""What both networks give: a logit; x and y from the middle of the cell or patch, in cells; the
radius's logarithm; and x and y of the way to the ball in the frame before, then in the frame
after, in `TRAVEL_UNIT` pixels. The judge's logit and travel are corrections to the proposer's."""

TRAVEL_UNIT = 16.0
PROPOSER_SAY = 0.5
"""How much of the proposer's logit the judge's is added to."""

CONTRAST_FLOOR = 6.0
"""Added to a frame's contrast before dividing by it, so that a blank frame's noise stays small."""

PICTURE_WEIGHT = 0.5

PATCH = 22
PATCH_PLANES = (0, 1, 2, 3, 1, 2)
PATCH_MOMENTS = (0, 0, 0, 0, 1, 2)
"""The judge sees every input plane where the ball would be now (0), and each difference where the
ball would be in its other frame: before (1) and after (2)."""

PROPOSER = (
    Layer(12, kernel=(4, 4), stride=(4, 4), padding=(0, 0)),
    Layer(16, stride=(2, 2)),
    Layer(24, stride=(2, 2)),
    Layer(24),
    Layer(24, dilation=(2, 2), padding=(2, 2)),
    pointwise(16, joins=1),
    Layer(16),
    pointwise(24),
    pointwise(OUTPUTS),
)

JUDGE = (
    Layer(16, kernel=(4, 4), stride=(2, 2), padding=(0, 0)),
    Layer(24, padding=(0, 0)),
    Layer(32, kernel=(2, 2), stride=(2, 2), padding=(0, 0)),
    dense(64, side=4),
    dense(48),
    dense(OUTPUTS),
)


class BallNet(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.proposer = Network(4, PROPOSER)
        self.judge = Network(len(PATCH_PLANES), JUDGE)


def ball_inputs(frames: Tensor) -> Tensor:
    """From `[batch, 3, h, w]` levelled frames: the middle one, its two differences, and the part
    of them that both share, which shows only what is here now and in neither neighbour."""
    now = frames[:, 1]
    back, ahead = now - frames[:, 0], now - frames[:, 2]
    shared = torch.maximum(torch.minimum(back, ahead), torch.maximum(back, ahead).clamp(max=0))
    return torch.stack([now * PICTURE_WEIGHT, back, ahead, shared], dim=3).permute(0, 3, 1, 2)


def patches(inputs: Tensor, crops: Tensor, centres: Tensor, travel: Tensor) -> Tensor:
    """The judge's input for whole-pixel `centres` in square `inputs`, whose edges are repeated."""
    _, planes, side, _ = inputs.shape
    ways = torch.cat([torch.zeros_like(centres), travel], dim=1).reshape(-1, 3, 2)
    places = (centres[:, None] + ways[:, PATCH_MOMENTS]).round().long()
    lines = (places[..., None] + torch.arange(PATCH) - PATCH // 2).clamp(0, side - 1)
    rows = (crops[:, None, None] * side + lines[:, :, 1]) * side * planes
    columns = lines[:, :, 0] * planes + torch.tensor(PATCH_PLANES)[:, None]
    return inputs.permute(0, 2, 3, 1).take(rows[..., None] + columns[:, :, None])
