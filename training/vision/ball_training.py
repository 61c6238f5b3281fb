"""Teaches the ball finder's two networks together."""

import torch
from numpy.random import Generator
from torch import Tensor, multiprocessing
from torch.nn import functional

from vision.ball_batches import Batch, serve_batches
from vision.ball_net import (
    CELL,
    OFFSET,
    PROPOSER_SAY,
    RADIUS,
    SCORE,
    TRAVEL,
    TRAVEL_UNIT,
    BallNet,
    patches,
)
from vision.fitting import fit
from vision.footage import Footage
from vision.scenes import CROP

JUDGED_BALLS, JUDGED_FALSE_PEAKS = 56, 72
FALSE_PEAK_WEIGHT = 4.0
"""A whole frame has far more false peaks for each ball than a crop has."""

_MIDDLES = (torch.arange(CROP // CELL) + 0.5) * CELL
_CENTRES = torch.stack(torch.meshgrid(_MIDDLES, _MIDDLES, indexing="xy"), dim=2).reshape(-1, 2)


def train_ball_net(net: BallNet, footage: Footage, random: Generator, steps: int) -> None:
    line, far_end = multiprocessing.Pipe()
    maker = multiprocessing.Process(target=serve_batches, args=(far_end, random, footage))
    maker.start()
    far_end.close()

    def next_losses() -> dict[str, Tensor]:
        batch = line.recv()
        losses, false_peaks = _losses(net, batch)
        line.send((batch.scenes, false_peaks.numpy()))
        return losses

    try:
        fit([net.proposer, net.judge], next_losses, steps)
    finally:
        maker.terminate()


def _losses(net: BallNet, batch: Batch) -> tuple[dict[str, Tensor], Tensor]:
    """The losses, and each crop's highest final score away from any ball.

    The best of the cells around a ball is the one asked to find it, since a ball on a border
    belongs to either side. Its neighbours are asked only to agree about the ball.
    """
    output = net.proposer(batch.inputs)
    cells = output.flatten(2).transpose(1, 2)
    logits = cells[..., SCORE]
    distances = (batch.balls[:, :, None, :2] - _CENTRES).abs().amax(3)
    clear = (distances > 1.1 * CELL).all(1)
    wanted = batch.visible & (distances.amin(2) <= CELL / 2)
    near = (distances < 0.8 * CELL) & wanted[..., None]

    ball_crops, balls = torch.nonzero(wanted, as_tuple=True)
    found, ball_cells = logits[ball_crops].masked_fill(~near[ball_crops, balls], -30).max(1)
    missed = functional.softplus(-found) * (0.3 + 0.7 * torch.sigmoid(-found))
    false = functional.softplus(logits) * (0.1 + 0.9 * torch.sigmoid(logits)) * clear
    crop, ball, cell = torch.nonzero(near, as_tuple=True)

    heat = output[:, SCORE : SCORE + 1].detach()
    is_peak = (heat == functional.max_pool2d(heat, 3, 1, 1)).flatten(1) & clear
    worst = logits.detach().masked_fill(~is_peak, -30).flatten().topk(JUDGED_FALSE_PEAKS).indices
    truth = batch.balls[ball_crops, balls][:JUDGED_BALLS]
    count = len(truth)
    crops = torch.cat([ball_crops[:count], worst // len(_CENTRES)])
    places = torch.cat([ball_cells[:count], worst % len(_CENTRES)])
    verdicts, centres = _judge(net, batch.inputs, crops, cells[crops, places].detach(), places)
    right, wrong = verdicts[:count, SCORE], verdicts[count:, SCORE]

    losses = {
        "proposed": (missed.sum() + false.sum()) / len(found),
        "proposed place": _error(cells[crop, cell], _CENTRES[cell], batch.balls[crop, ball]),
        "judged": functional.softplus(-right).mean()
        + FALSE_PEAK_WEIGHT * functional.softplus(wrong).mean(),
        "judged place": _error(verdicts[:count], centres[:count], truth),
    }
    scores = torch.sigmoid(wrong.detach())
    return losses, torch.zeros(len(cells)).scatter_reduce(0, crops[count:], scores, "amax")


def _judge(
    net: BallNet, inputs: Tensor, crops: Tensor, proposals: Tensor, cells: Tensor
) -> tuple[Tensor, Tensor]:
    """The final outputs for some proposals, and the centres that their offsets count from."""
    centres = (_CENTRES[cells] + proposals[:, OFFSET] * CELL).round()
    seen = patches(inputs, crops, centres, proposals[:, TRAVEL] * TRAVEL_UNIT)
    kept = torch.zeros(proposals.shape[1])
    kept[SCORE], kept[TRAVEL] = PROPOSER_SAY, 1
    return net.judge(seen).flatten(1) + proposals * kept, centres


def _error(guess: Tensor, centres: Tensor, truth: Tensor) -> Tensor:
    offset = (guess[:, OFFSET] - (truth[:, :2] - centres) / CELL).abs().sum(1)
    radius = (guess[:, RADIUS] - truth[:, 2].log()).abs()
    travel = (guess[:, TRAVEL] - truth[:, 3:] / TRAVEL_UNIT).abs().sum(1)
    return (offset + 0.4 * radius + 0.3 * travel).mean()
