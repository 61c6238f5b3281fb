"""The training loop that all the networks share."""

import logging
from collections import defaultdict
from collections.abc import Callable, Sequence

import torch
from torch import Tensor, nn

from vision.layers import Network

REPORT_EVERY = 500
log = logging.getLogger(__name__)


def fit(
    networks: Sequence[Network], next_losses: Callable[[], dict[str, Tensor]], steps: int
) -> None:
    """Muon for the hidden kernels, which learn much faster with it than with Adam at this size."""
    whole = nn.ModuleList(networks).train()
    kernels = [conv.weight for network in networks for conv in network.convs[:-1]]
    others = [it for it in whole.parameters() if all(it is not kernel for kernel in kernels)]
    adam = torch.optim.Adam(others, fused=True)
    momenta = [torch.zeros_like(kernel) for kernel in kernels]
    totals: defaultdict[str, float] = defaultdict(float)
    for step in range(steps):
        pace = min(1, (step + 1) / 50, (steps - step) / (0.7 * steps))
        whole.zero_grad()
        losses = next_losses()
        torch.autograd.backward(list(losses.values()))
        adam.param_groups[0]["lr"] = 4e-3 * pace
        adam.step()
        for kernel, momentum in zip(kernels, momenta, strict=True):
            _muon_step(kernel, momentum, 0.015 * pace)
        for name, loss in losses.items():
            totals[name] += loss.item() / REPORT_EVERY
        if (step + 1) % REPORT_EVERY == 0:
            report = ", ".join(f"{name} {total:.3f}" for name, total in totals.items())
            log.info("step %d of %d: %s", step + 1, steps, report)
            totals.clear()
    whole.eval()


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
