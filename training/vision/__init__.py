"""Trains and writes the two feature graphs."""
