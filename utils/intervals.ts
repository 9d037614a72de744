/** From `start` up to, but not including, `end`. */
export type Interval = { start: number; end: number };

export const byStart = (a: { start: number }, b: { start: number }) => a.start - b.start;

/** With a gap, whether they come closer than that. */
export const overlaps = (a: Interval, b: Interval, gap = 0) => a.start < b.end + gap && b.start < a.end + gap;

/** In order, with those that touch or overlap made one. */
export function joinIntervals(intervals: Interval[]) {
  const joined: Interval[] = [];
  for (const { start, end } of [...intervals].sort(byStart)) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** Both lists must be joined already. */
export function subtractIntervals(intervals: Interval[], holes: Interval[]) {
  const remaining: Interval[] = [];
  let holeIndex = 0;
  for (const interval of intervals) {
    let start = interval.start;
    let hole = holes[holeIndex];
    while (hole && hole.start < interval.end) {
      if (hole.start > start) remaining.push({ start, end: hole.start });
      start = Math.max(start, hole.end);
      // This hole may cut the next interval too.
      if (hole.end > interval.end) break;
      hole = holes[++holeIndex];
    }
    if (start < interval.end) remaining.push({ start, end: interval.end });
  }
  return remaining;
}

export const intersectIntervals = (a: Interval[], b: Interval[]) =>
  subtractIntervals(a, subtractIntervals(a, b));
