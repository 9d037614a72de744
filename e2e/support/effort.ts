import { Phone } from './phone';

/** Counts what the page itself receives, so that no helper can hide a tap or a key. */
export async function effortOf({ page }: Phone, work: () => Promise<unknown>) {
  await page.evaluate(`{
    const effort = (window.effort = { taps: 0, typedFields: new Set() });
    addEventListener('pointerdown', () => effort.taps++, true);
    addEventListener('input', ({ target }) => effort.typedFields.add(target), true);
  }`);
  await work();
  return page.evaluate<{ taps: number; typedFields: number }>(
    '({ taps: effort.taps, typedFields: effort.typedFields.size })',
  );
}
