"""Labels the real balls in the trainable clips, with the finder so far and the shipped tracker."""

import json
import subprocess
from collections import defaultdict
from pathlib import Path
from typing import Any

import numpy as np
import onnxruntime

from vision.footage import ANALYSIS_HEIGHT, ANALYSIS_WIDTH, Clip, Image

SIZE = np.array([ANALYSIS_WIDTH, ANALYSIS_HEIGHT])
SURE_SCORE, DOUBTFUL_SCORE = 0.65, 0.6


def label_real_balls(clip: Clip, graph: Path) -> None:
    """A sure flight is a ball. Other flights, and strong candidates at moments without a sure
    flight, may be balls too, so they are kept from being mined as false peaks."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    session = onnxruntime.InferenceSession(graph, options)
    gap = clip.frames_per_step
    sure: defaultdict[int, list[Image]] = defaultdict(list)
    doubtful: defaultdict[int, list[Image]] = defaultdict(list)
    for phase in range(gap):
        frames = np.pad(clip.frames[phase::gap], [(1, 1), (0, 0), (0, 0)], mode="edge")
        triples = (frames[None, step : step + 3] for step in range(len(frames) - 2))
        found = _track(b"".join(session.run(None, {"frames": it})[0].tobytes() for it in triples))
        for flight in found["flights"]:
            for step, ball in enumerate(_balls(flight), flight["firstStep"]):
                (sure if ball[2] > 0 else doubtful)[phase + step * gap].append(ball)
        for it in found["candidates"]:
            frame = phase + it["step"] * gap
            if it["score"] > DOUBTFUL_SCORE and frame not in sure:
                doubtful[frame].append(np.array([*(SIZE * [it["x"], it["y"]]), 0, 0, 0, 0, 0]))
    clip.balls = {frame: sure[frame] + doubtful[frame] for frame in sorted({*sure, *doubtful})}


def _track(rows: bytes) -> Any:
    command = ["npx", "tsx", "flights.ts"]
    done = subprocess.run(
        command, input=rows, stdout=subprocess.PIPE, check=True, cwd=Path(__file__).parent
    )
    return json.loads(done.stdout)


def _balls(flight: Any) -> Image:
    """A flight is sure when it is long and falls as a ball of its size must. Its ends never are."""
    places = np.column_stack([flight["x"], flight["y"]]) * SIZE
    radius = flight["radius"] * ANALYSIS_WIDTH
    fall = flight["gravity"] * ANALYSIS_HEIGHT / 100 / radius
    balls = np.zeros((len(places), 7))
    balls[:, :2] = places
    if len(places) >= 5 and 0.4 < fall < 1.8 and flight["score"] > SURE_SCORE:
        balls[1:-1, 2] = radius
        balls[1:-1, 3:5] = places[:-2] - places[1:-1]
        balls[1:-1, 5:7] = places[2:] - places[1:-1]
    return balls
