"""Fits the residual network of `src/core/detection/network.ts`. `fit-network.ts` calls this."""

import json
import math
import sys
from pathlib import Path
from typing import Any

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

WARM_UP_UPDATES = 100


class Layer(nn.Module):
    """A convolution over time that reads the frames `offsets` away, and zeros beyond the ends."""

    def __init__(self, offsets: list[int], inputs: int, outputs: int) -> None:
        super().__init__()
        self.offsets = offsets
        self.linear = nn.Linear(len(offsets) * inputs, outputs)

    def forward(self, state: Tensor) -> Tensor:
        reach, length = max(map(abs, self.offsets)), state.shape[1]
        if reach == 0:
            return self.linear(state)
        padded = functional.pad(state, (0, 0, reach, reach))
        taps = [padded[:, reach + at : reach + at + length] for at in self.offsets]
        return self.linear(torch.cat(taps, dim=2))

    def to_json(self) -> dict[str, Any]:
        def rounded(values: Tensor) -> list[float]:
            return [round(value, 4) for value in values.flatten().tolist()]

        weights, biases = rounded(self.linear.weight.T), rounded(self.linear.bias)
        return {"offsets": self.offsets, "weights": weights, "biases": biases}


def run(layers: list[Layer], inputs: Tensor, inside: Tensor) -> Tensor:
    """`inside` is 0 where a crop runs past the end of its example."""
    state = layers[0](inputs * inside)
    for layer in layers[1:-1]:
        state = state + layer(state.relu() * inside)
    return layers[-1](state.relu())


def fit(recipe: dict[str, Any], rows: Tensor) -> list[Layer]:
    """AdamW on the weighted cross-entropy, with a short warm-up and a cosine decay."""
    inputs, width, outputs = recipe["inputs"], recipe["width"], recipe["outputs"]
    layers = [
        Layer(offsets, width if depth else inputs, width)
        for depth, offsets in enumerate(recipe["offsets"])
    ] + [Layer([0], width, outputs)]
    parameters = list(nn.ModuleList(layers).parameters())
    optimiser = torch.optim.AdamW(
        parameters,
        recipe["learningRate"],
        (0.9, 0.99),
        weight_decay=recipe["weightDecay"],
        fused=True,
    )
    updates, batch, crop = recipe["updates"], recipe["batchSize"], recipe["cropLength"]
    schedule = torch.optim.lr_scheduler.LambdaLR(
        optimiser,
        lambda done: (
            min(1, (done + 1) / WARM_UP_UPDATES) * math.cos(math.pi / 2 * done / updates) ** 2
        ),
    )
    lengths, shares = torch.tensor(recipe["lengths"]), torch.tensor(recipe["shares"]).double()
    ends = lengths.cumsum(0)
    jitter = torch.zeros(inputs)
    for column, spread in recipe.get("jitter", {}).items():
        jitter[int(column)] = spread

    losses = []
    for chosen in torch.multinomial(shares, updates * batch, replacement=True).split(batch):
        slack = (lengths[chosen] - crop).clamp(min=0)
        firsts = ends[chosen] - lengths[chosen] + (torch.rand(batch) * (slack + 1)).long()
        frames = firsts[:, None] + torch.arange(crop)
        inside = (frames < ends[chosen, None]).float()[..., None]
        given, targets, weights, bases = rows[frames.clamp(max=len(rows) - 1)].split(
            [inputs, outputs, outputs, outputs], dim=2
        )
        per_crop = (batch, 1, inputs)
        gain = (1 + recipe["dropout"] * torch.randn(per_crop)) * (
            torch.rand(per_crop) >= recipe["dropout"]
        )
        logits = bases + run(layers, gain * given + jitter * torch.randn(per_crop), inside)
        loss = functional.binary_cross_entropy_with_logits(logits, targets, weights * inside)
        optimiser.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(parameters, 1.0)
        optimiser.step()
        schedule.step()
        losses.append(loss.item())
    print(f"Loss over the last tenth: {np.mean(losses[-updates // 10 :]):.4f}", file=sys.stderr)
    return layers


def main(folder: Path) -> None:
    # These networks are too small to gain from threads, and one thread sums in one order.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(0)
    recipe = json.loads((folder / "recipe.json").read_text())
    rows = torch.from_numpy(np.fromfile(folder / "rows", np.float32))
    rows = rows.reshape(-1, recipe["inputs"] + 3 * recipe["outputs"])
    layers = fit(recipe, rows)
    first = rows[None, : recipe["lengths"][0], : recipe["inputs"]]
    result = {
        "network": [layer.to_json() for layer in layers],
        "firstOutputs": run(layers, first, torch.ones(1)).flatten().tolist(),
    }
    (folder / "fit.json").write_text(json.dumps(result))


if __name__ == "__main__":
    main(Path(sys.argv[1]))
