"""The ball network: what it is given, its layers and what its output channels mean."""

import torch
from torch import Tensor

from vision.layers import Layer, Network

CELL = 8
"""Pixels to one cell of the output."""

SCORE, OFFSET, RADIUS, TRAVEL = 0, slice(1, 3), 3, slice(4, 8)
"""A logit; x and y from the cell's centre, in cells; the radius's logarithm; and x and y of the
way to the ball in the frame before, then in the frame after, in `TRAVEL_UNIT` pixels."""

TRAVEL_UNIT = 16.0

CONTRAST_FLOOR = 6.0
"""Added to a frame's contrast before dividing by it, so that a blank frame's noise stays small."""

DIFFERENCE_GAIN = 2.0

LAYERS = (
    Layer(16, kernel=(4, 4), stride=(4, 4), padding=(0, 0)),
    Layer(32, stride=(2, 2)),
    Layer(24, kernel=(1, 1), padding=(0, 0)),
    Layer(32, stride=(2, 2)),
    Layer(32),
    Layer(32, dilation=(2, 2), padding=(2, 2)),
    Layer(24, kernel=(1, 1), padding=(0, 0), joins=2),
    Layer(24),
    Layer(32, kernel=(1, 1), padding=(0, 0)),
    Layer(8, kernel=(1, 1), padding=(0, 0)),
)


def new_ball_net() -> Network:
    network = Network(4, LAYERS)
    bias = network.convs[-1].bias
    assert bias is not None
    bias.data[SCORE] = -4.0
    return network


def ball_inputs(frames: Tensor) -> Tensor:
    """From `[batch, 3, h, w]` levelled frames: the middle one, its two differences, and the part
    of them that both share, which shows only what is here now and in neither neighbour."""
    now = frames[:, 1]
    back, ahead = now - frames[:, 0], now - frames[:, 2]
    shared = torch.maximum(torch.minimum(back, ahead), torch.maximum(back, ahead).clamp(max=0))
    return torch.stack([now / DIFFERENCE_GAIN, back, ahead, shared], dim=3).permute(0, 3, 1, 2)
