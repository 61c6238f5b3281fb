"""A convolutional network as a table, which both PyTorch and the ONNX writer follow."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor, nn
from torch.nn import functional

from vision.builder import Value

Floats = NDArray[np.float32]
Pair = tuple[int, int]
DOUBLE = {"coordinate_transformation_mode": "asymmetric", "nearest_mode": "floor"}


@dataclass(frozen=True)
class Layer:
    """A convolution, batch normalisation and ReLU. The last layer of a table is a bare one."""

    channels: int
    kernel: Pair = (3, 3)
    stride: Pair = (1, 1)
    dilation: Pair = (1, 1)
    padding: Pair = (1, 1)
    joins: int | None = None
    """An earlier layer of twice the resolution, to which this one's result is added."""
    whole: bool = False
    """The kernel covers all of its input, so the graph can use one matrix product for a batch."""


def pointwise(channels: int, joins: int | None = None) -> Layer:
    return Layer(channels, kernel=(1, 1), padding=(0, 0), joins=joins)


def dense(channels: int, side: int = 1) -> Layer:
    return Layer(channels, kernel=(side, side), padding=(0, 0), whole=True)


class Network(nn.Module):
    def __init__(self, inputs: int, layers: Sequence[Layer]) -> None:
        super().__init__()
        self.layers = layers
        widths = [inputs, *(layer.channels for layer in layers)]
        self.convs = [
            nn.Conv2d(width, it.channels, it.kernel, it.stride, it.padding, it.dilation)
            for width, it in zip(widths, layers, strict=False)
        ]
        self.norms = [nn.BatchNorm2d(layer.channels) for layer in layers[:-1]]
        self.parts = nn.ModuleList([*self.convs, *self.norms])
        for conv in self.convs:
            conv.weight.data = conv.weight.data.contiguous(memory_format=torch.channels_last)

    def forward(self, x: Tensor) -> Tensor:
        x = x.contiguous(memory_format=torch.channels_last)
        results: list[Tensor] = []
        for layer, conv, norm in zip(self.layers, self.convs, self.norms, strict=False):
            x = functional.relu(norm(conv(x)), inplace=True)
            if layer.joins is not None:
                x = functional.interpolate(x, scale_factor=2) + results[layer.joins]
            results.append(x)
        output: Tensor = self.convs[-1](x)
        return output

    def write(self, x: Value, gain: Value | None = None) -> Value:
        """Adds the network to a graph. `gain` scales the input, at the cost of scaling a kernel."""
        results: list[Value] = []
        for index, layer in enumerate(self.layers):
            weight, bias = self._folded(index)
            if layer.whole:
                x = x.op("Flatten").op("Gemm", weight.reshape(len(weight), -1).T, bias)
            else:
                x = x.op(
                    "Conv",
                    gain * weight if gain and index == 0 else weight,
                    bias,
                    kernel_shape=layer.kernel,
                    strides=layer.stride,
                    dilations=layer.dilation,
                    pads=layer.padding * 2,
                )
            if index < len(self.norms):
                x = x.op("Relu")
            if layer.joins is not None:
                x = x.op("Resize", None, [1.0, 1.0, 2.0, 2.0], **DOUBLE) + results[layer.joins]
            results.append(x)
        return x

    @torch.no_grad()
    def _folded(self, index: int) -> tuple[Floats, Floats]:
        conv = self.convs[index]
        if index < len(self.norms):
            conv = nn.utils.fuse_conv_bn_eval(conv.eval(), self.norms[index].eval())
        assert conv.bias is not None
        return conv.weight.detach().contiguous().numpy(), conv.bias.detach().numpy()
