"""Writes ONNX graphs as ordinary expressions, so that every operator is chosen on purpose."""

from __future__ import annotations

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
import onnx
from numpy.typing import NDArray
from onnx import TensorProto, helper, numpy_helper

OPSET = 17
IR_VERSION = 8
FLOAT, UINT8 = TensorProto.FLOAT, TensorProto.UINT8
INT32, INT64 = TensorProto.INT32, TensorProto.INT64
END = 2**31 - 1


@dataclass(frozen=True)
class Value:
    """A tensor in a graph. Python floats beside it become float32, and ints become int64."""

    graph: Graph
    name: str

    def op(self, kind: str, *others: Operand, **attributes: Any) -> Value:
        return self.graph.op(kind, self, *others, **attributes)

    def __add__(self, other: Operand) -> Value:
        return self.op("Add", other)

    def __sub__(self, other: Operand) -> Value:
        return self.op("Sub", other)

    def __mul__(self, other: Operand) -> Value:
        return self.op("Mul", other)

    def __truediv__(self, other: Operand) -> Value:
        return self.op("Div", other)

    def __matmul__(self, other: Operand) -> Value:
        return self.op("MatMul", other)

    def cast(self, to: int) -> Value:
        return self.op("Cast", to=to)

    def reshape(self, *shape: int) -> Value:
        return self.op("Reshape", shape)

    def slice(self, axis: int, start: int, end: int = END, step: int = 1) -> Value:
        return self.op("Slice", [start], [end], [axis], [step])

    def mean(self, *axes: int, keep: bool = True) -> Value:
        return self.op("ReduceMean", axes=axes, keepdims=int(keep))

    def max(self, *axes: int, keep: bool = True) -> Value:
        return self.op("ReduceMax", axes=axes, keepdims=int(keep))

    def length(self, axis: int) -> Value:
        """The size of an axis, as an int64 scalar."""
        return self.op("Shape").op("Gather", axis)

    def to_bytes(self) -> Value:
        return self.op("Round").op("Clip", 0.0, 255.0).cast(UINT8)


Operand = Value | float | int | Sequence[float] | Sequence[int] | NDArray[Any] | None


class Graph:
    def __init__(self, name: str) -> None:
        self.name = name
        self.inputs: list[onnx.ValueInfoProto] = []
        self.nodes: list[onnx.NodeProto] = []
        self.constants: list[TensorProto] = []

    def input(self, name: str, kind: int, shape: Sequence[int | str]) -> Value:
        self.inputs.append(helper.make_tensor_value_info(name, kind, shape))
        return Value(self, name)

    def op(self, kind: str, *operands: Operand, **attributes: Any) -> Value:
        return self.ops(kind, 1, *operands, **attributes)[0]

    def ops(self, kind: str, count: int, *operands: Operand, **attributes: Any) -> list[Value]:
        """Adds an operator that has `count` outputs."""
        inputs = [self._name_of(operand) for operand in operands]
        outputs = [f"{kind}{len(self.nodes)}_{index}" for index in range(count)]
        self.nodes.append(helper.make_node(kind, inputs, outputs, outputs[0], **attributes))
        return [Value(self, name) for name in outputs]

    def concat(self, parts: Sequence[Operand], axis: int) -> Value:
        return self.op("Concat", *parts, axis=axis)

    def save(self, path: Path, name: str, result: Value, shape: Sequence[int | str]) -> None:
        """Writes the graph with `result` as its one uint8 output."""
        nodes = [*self.nodes, helper.make_node("Identity", [result.name], [name])]
        output = helper.make_tensor_value_info(name, UINT8, shape)
        model = helper.make_model(
            helper.make_graph(nodes, self.name, self.inputs, [output], self.constants),
            opset_imports=[helper.make_opsetid("", OPSET)],
            ir_version=IR_VERSION,
        )
        onnx.checker.check_model(model, full_check=True)
        onnx.save(model, path)

    def _name_of(self, operand: Operand) -> str:
        if operand is None:
            return ""
        if isinstance(operand, Value):
            return operand.name
        array = np.asarray(operand)
        array = array.astype(np.float32 if array.dtype.kind == "f" else np.int64)
        self.constants.append(numpy_helper.from_array(array, f"c{len(self.constants)}"))
        return self.constants[-1].name
