"""The training loop that both networks share."""

import logging
from collections.abc import Callable

import torch
from torch import Tensor

from vision.layers import Network

REPORT_EVERY = 500
log = logging.getLogger(__name__)


def fit(network: Network, next_loss: Callable[[], Tensor], steps: int, rate: float = 1.0) -> None:
    """Muon for the hidden kernels, which learn much faster with it than with Adam at this size."""
    kernels = [conv.weight for conv in network.convs[:-1]]
    others = [it for it in network.parameters() if all(it is not kernel for kernel in kernels)]
    adam = torch.optim.Adam(others, fused=True)
    momenta = [torch.zeros_like(kernel) for kernel in kernels]
    network.train()
    total = 0.0
    for step in range(steps):
        pace = rate * min(1, (step + 1) / 50, (steps - step) / (0.7 * steps))
        network.zero_grad()
        loss = next_loss()
        torch.autograd.backward(loss)
        adam.param_groups[0]["lr"] = 4e-3 * pace
        adam.step()
        for kernel, momentum in zip(kernels, momenta, strict=True):
            _muon_step(kernel, momentum, 0.015 * pace)
        total += loss.item()
        if (step + 1) % REPORT_EVERY == 0:
            log.info("step %d of %d: loss %.4f", step + 1, steps, total / REPORT_EVERY)
            total = 0.0
    network.eval()


@torch.no_grad()
def _muon_step(kernel: Tensor, momentum: Tensor, rate: float) -> None:
    """Steps along the nearest orthogonal matrix to the momentum (Jordan and others, 2024)."""
    assert kernel.grad is not None
    momentum.lerp_(kernel.grad, 0.1)
    update = kernel.grad.lerp(momentum, 0.9).reshape(len(kernel), -1)
    update /= update.norm() + 1e-9
    for _ in range(5):
        gram = update @ update.T
        update = 3.4445 * update + (2.0315 * gram @ gram - 4.775 * gram) @ update
    kernel.mul_(1 - 0.02 * rate).sub_(update.reshape(kernel.shape), alpha=rate)
