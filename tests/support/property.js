import * as fc from 'fast-check';

export const SEED = Number(process.env.HAMPERLINE_SEED ?? 1);

/** Takes arbitraries and then a check, which may be async, and runs it on seeded values. */
export function forAll(...args) {
  const check = args.pop();
  const property = fc.asyncProperty(...args, async (...values) => void (await check(...values)));
  return fc.assert(property, { seed: SEED, numRuns: 300 });
}
