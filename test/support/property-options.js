const DEFAULT_SEED = 20270108

/** fast-check options: seeded and quick by default. FUZZ_RUNS and FUZZ_SEED make a longer or different run. */
export function getPropertyOptions (defaultRunCount) {
  return {
    numRuns: Number(process.env.FUZZ_RUNS ?? defaultRunCount),
    seed: Number(process.env.FUZZ_SEED ?? DEFAULT_SEED)
  }
}
