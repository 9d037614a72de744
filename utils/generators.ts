/** Half a frame: how long the planner works before it lets the screen draw. */
const SLICE = 8;

/** Resolves to null if the result stops being wanted. */
export async function runInSlices<Result>(steps: Generator<void, Result>, isWanted = () => true) {
  for (let deadline = 0; isWanted();) {
    if (Date.now() > deadline) {
      await new Promise((resume) => setTimeout(resume, 0));
      deadline = Date.now() + SLICE;
    }
    const step = steps.next();
    if (step.done) return step.value;
  }
  return null;
}

export function runAtOnce<Result>(steps: Generator<void, Result>) {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
