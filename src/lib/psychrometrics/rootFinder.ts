/** A Newton step squares the error, so applying a step below this leaves an error under 1e-6. */
const FINAL_STEP_SIZE = 5e-4;
const MAX_ITERATION_COUNT = 50;
const DIFFERENCE_STEP = 1e-4;

type RealFunction = (x: number) => number;

/**
 * Newton–Raphson inside [lower, upper], with bisection whenever a step leaves the bracket.
 * `getNewtonStep` returns residual / |slope| of a residual that is negative below the root.
 */
export function iterateNewton(
  getNewtonStep: RealFunction,
  lower: number,
  upper: number,
  initialGuess: number,
): number {
  let x = initialGuess;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const step = getNewtonStep(x);
    if (step < FINAL_STEP_SIZE && step > -FINAL_STEP_SIZE) return x - step;
    if (step > 0) upper = x;
    else lower = x;
    x -= step;
    if (!(x > lower && x < upper)) x = (lower + upper) / 2;
  }
  return x;
}

/** The root of `getResidual` in [lower, upper], or null if its sign does not change there. */
export function findRoot(getResidual: RealFunction, lower: number, upper: number): number | null {
  const lowerResidual = getResidual(lower);
  const upperResidual = getResidual(upper);
  if (lowerResidual === 0) return lower;
  if (!(Math.sign(lowerResidual) * Math.sign(upperResidual) <= 0)) return null;

  const direction = -Math.sign(lowerResidual);
  const secantGuess = lower + ((upper - lower) * lowerResidual) / (lowerResidual - upperResidual);
  return iterateNewton(
    (x) => {
      const residual = getResidual(x);
      const slope = (getResidual(x + DIFFERENCE_STEP) - residual) / DIFFERENCE_STEP;
      return residual === 0 ? 0 : (direction * residual) / Math.abs(slope);
    },
    lower,
    upper,
    Number.isFinite(secantGuess) ? secantGuess : (lower + upper) / 2,
  );
}

/** The root nearest to `start` on the way to `end`, scanning in intervals of `stepSize` > 0. */
export function findFirstRoot(
  getResidual: RealFunction,
  start: number,
  end: number,
  stepSize: number,
): number | null {
  const stepCount = Math.ceil(Math.abs(end - start) / stepSize);
  const step = (end - start) / stepCount;
  const startSign = Math.sign(getResidual(start));
  for (let index = 1; index <= stepCount; index++) {
    const x = start + index * step;
    if (Math.sign(getResidual(x)) !== startSign) {
      const previous = start + (index - 1) * step;
      return findRoot(getResidual, Math.min(x, previous), Math.max(x, previous));
    }
  }
  return null;
}
