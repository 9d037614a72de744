/** Numbers from 0 up to 1, the same for the same seed (Park and Miller's generator). */
export function seededRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = ((seed * 2_654_435) % (modulus - 1)) + 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

/** Picks from a list that is not empty. */
export const pickerFrom =
  (random: () => number) =>
  <Item>(items: readonly Item[]) =>
    items[Math.floor(random() * items.length)] as Item;
