"""Rebuilds everything in `models/` on a CPU: both feature graphs, then the rally model."""

import argparse
import hashlib
import json
import logging
import os
import subprocess
import sys
from pathlib import Path

# ONNX Runtime reads this as it loads.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"

import cv2
import numpy as np
import torch

from vision import picture_graph, sound_graph
from vision.ball_net import BallNet
from vision.ball_training import train_ball_net
from vision.footage import load_footage
from vision.real_balls import label_real_balls
from vision.whistle_net import MARGIN_STEPS, new_whistle_net
from vision.whistle_training import train_whistle_net

ROOT = Path(__file__).resolve().parent.parent
PARTS = ("ball", "whistle", "rallies")
BALL_ROUNDS = (2000, 3500, 13000)
"""Batches in each round. The first knows only drawn balls; each later one labels the real ones."""
WHISTLE_STEPS = 5000


def build_picture_graph(data: Path, out: Path, seed: int, effort: float) -> None:
    torch.manual_seed(seed)
    net, footage, graph = BallNet(), load_footage(data), out / "picture.onnx"
    for number, steps in enumerate(BALL_ROUNDS):
        if number > 0:
            for clip in footage.clips:
                label_real_balls(clip, graph)
        train_ball_net(net, footage, np.random.default_rng([seed, number]), round(steps * effort))
        picture_graph.write_picture_graph(net, graph)


def build_sound_graph(data: Path, out: Path, seed: int, effort: float) -> None:
    torch.manual_seed(seed)
    network = new_whistle_net()
    train_whistle_net(network, data, np.random.default_rng(seed), round(WHISTLE_STEPS * effort))
    sound_graph.write_sound_graph(network, out / "sound.onnx")


def update_manifest(models: Path) -> None:
    """The version is a digest of both graphs, so that no cache outlives the graphs that made it."""
    path = models / "graphs.json"
    manifest = json.loads(path.read_text())
    graphs = b"".join((models / manifest[it]["file"]).read_bytes() for it in ("picture", "sound"))
    manifest["version"] = hashlib.sha256(graphs).hexdigest()[:8]
    manifest["picture"]["rowBytes"] = picture_graph.ROW_BYTES
    manifest["sound"].update(rowBytes=sound_graph.ROW_BYTES, marginSteps=MARGIN_STEPS)
    path.write_text(json.dumps(manifest, indent=2) + "\n")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, required=True, help="the folder of real data")
    parser.add_argument("--only", choices=PARTS, nargs="+", default=PARTS, help="what to rebuild")
    parser.add_argument("--seed", type=int, default=0, help="for the two graphs (default: 0)")
    parser.add_argument("--effort", type=float, default=1, help="scales the training time")
    options = parser.parse_args()
    data, models = options.data.resolve(), ROOT / "models"
    if not data.is_dir():
        parser.error(f"{data} is not a folder")

    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s", datefmt="%X")
    # These networks are too small to gain from threads, and one thread sums in one order.
    torch.set_num_threads(1)
    cv2.setNumThreads(1)
    torch.set_flush_denormal(True)

    try:
        if "ball" in options.only:
            build_picture_graph(data, models, options.seed, options.effort)
        if "whistle" in options.only:
            build_sound_graph(data, models, options.seed, options.effort)
    finally:
        update_manifest(models)
    subprocess.run(["npm", "run", "device-check"], cwd=ROOT, check=True)
    if "rallies" in options.only:
        command = ["npx", "tsx", "training/rallies/train.ts", "--data", str(data)]
        command += ["--effort", str(options.effort)]
        subprocess.run(command, cwd=ROOT, check=True, env={**os.environ, "PYTHON": sys.executable})


if __name__ == "__main__":
    main()
