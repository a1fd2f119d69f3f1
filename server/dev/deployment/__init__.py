"""Runs the production setup on loopback, for the production tests and the benchmarks."""
