from numpy.random import Generator


def log_uniform(random: Generator, low: float, high: float) -> float:
    return float(low * (high / low) ** random.random())
