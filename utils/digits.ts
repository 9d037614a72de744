/** Reads full-width, Arabic and Persian digits too, which is what those keypads type. */
export const withPlainDigits = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/٬/g, ' ')
    .trim();
