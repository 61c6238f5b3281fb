"""Teaches the ball network."""

import torch
from numpy.random import Generator
from torch import Tensor
from torch.nn import functional

from vision import ball_net
from vision.ball_batches import BallBatches, Batch
from vision.ball_net import CELL
from vision.fitting import fit
from vision.footage import Footage
from vision.layers import Network
from vision.scenes import CROP

_MIDDLES = (torch.arange(CROP // CELL) + 0.5) * CELL
_CENTRES = torch.stack(torch.meshgrid(_MIDDLES, _MIDDLES, indexing="xy"), dim=2).reshape(-1, 2)


def train_ball_net(
    network: Network, footage: Footage, random: Generator, steps: int, rate: float = 1.0
) -> None:
    batches = BallBatches(random, footage)

    def next_loss() -> Tensor:
        batch = batches.next()
        loss, false_peaks = _loss(network(batch.inputs), batch)
        batches.note_false_peaks(batch, false_peaks)
        return loss

    fit(network, next_loss, steps, rate)


def _loss(output: Tensor, batch: Batch) -> tuple[Tensor, Tensor]:
    """The loss, and each crop's highest score away from any ball.

    The best of the cells around a ball is the one asked to find it, since a ball on a border
    belongs to either side. Its neighbours are asked only to agree about the ball.
    """
    cells = output.flatten(2).transpose(1, 2)
    logits = cells[..., ball_net.SCORE]
    offsets = batch.balls[:, :, None, :2] - _CENTRES
    distances = offsets.abs().amax(3)
    near = distances < 0.8 * CELL
    clear = (distances > 1.1 * CELL).all(1)
    wanted = batch.visible & (distances.amin(2) <= CELL / 2)
    count = wanted.sum().clamp(min=1)

    found = logits[:, None].masked_fill(~near, -30).amax(2)[wanted]
    missed = (functional.softplus(-found) * (0.3 + 0.7 * torch.sigmoid(-found))).sum()
    scores = torch.sigmoid(logits) * clear
    false = (functional.softplus(logits) * (0.1 * clear + 0.9 * scores)).sum()

    crop, ball, cell = torch.nonzero(near & wanted[..., None], as_tuple=True)
    guess, truth = cells[crop, cell], batch.balls[crop, ball]
    errors = (
        (guess[:, ball_net.OFFSET] - offsets[crop, ball, cell] / CELL).abs().sum(1) * 1.0
        + (guess[:, ball_net.RADIUS] - truth[:, 2].log()).abs() * 0.4
        + (guess[:, ball_net.TRAVEL] - truth[:, 3:] / ball_net.TRAVEL_UNIT).abs().sum(1) * 0.25
    )
    return (missed + 1.5 * false) / count + errors.mean(), scores.detach().amax(1)
