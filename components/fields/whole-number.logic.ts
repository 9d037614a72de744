/** Reads full-width, Arabic and Persian digits too, which is what those keypads type. */
export function parseWholeNumber(typed: string) {
  const digits = typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
