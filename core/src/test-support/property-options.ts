/** A fixed seed makes every run of a property test identical. */
export const PROPERTY_OPTIONS = { seed: 20170902, numRuns: 500 }
