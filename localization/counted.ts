/** All three languages have the singular for exactly one. */
export const byCount = (count: number, one: string, many: string) => (count === 1 ? one : many);

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${byCount(count, one, many)}`;

/** The units are the same in all three. */
export function duration(minutes: number) {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (rest === 0) return `${hours} h`;
  return hours === 0 ? `${rest} min` : `${hours} h ${rest} min`;
}

/** "a, b and c", with the language's own last link. */
export const listed = (items: string[], and: string) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(` ${and} `);
