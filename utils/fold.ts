const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ħ: 'h',
};

/** Text as it is compared in searches: no case, accents, trademark signs or punctuation. */
export function fold(typed: string) {
  return typed
    .replace(/[®™©'’‘ʻʼ`.]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđðþæœıħ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s!-/:-@[-_{-~\u2010-\u2015]+/g, ' ')
    .trim();
}
