import { withPlainDigits } from '@/utils/digits';
import type { Point } from '@/utils/geo';

const MAX_TYPED_LENGTH = 2000;

const DECIMAL = String.raw`[-+]?\d{1,3}\.\d+`;
/** Maps apps mark the pin, and failing that the middle of the view. */
const IN_LINKS = [
  new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`),
  new RegExp(String.raw`(?:[@=/]|geo:)(${DECIMAL})(?:,|%2C)(?:\s|\+|%20)?(${DECIMAL})`, 'i'),
];

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*'\s*(?:(${NUMBER})\s*")?)?)?`;
const PAIRS = [
  new RegExp(String.raw`^()${ANGLE}\s*([NSEW]?)(?:\s*[,;/]\s*|\s+)()${ANGLE}\s*([NSEW]?)$`),
  new RegExp(String.raw`^([NSEW])\s*${ANGLE}()[\s,;/]*([NSEW])\s*${ANGLE}()$`),
];

function angleOf([before, sign, degrees, minutes, seconds, after]: (string | undefined)[]) {
  const side = before || after || '';
  const read = (part = '0') => Number(part.replace(',', '.'));
  const size = read(degrees) + read(minutes) / 60 + read(seconds) / 3600;
  const isNegative = sign === '-' || side === 'S' || side === 'W';
  return { value: isNegative ? -size : size, isLongitude: side === 'E' || side === 'W' };
}

function numbersIn(typed: string) {
  const link =
    /^(https?|geo|maps):/i.test(typed) && IN_LINKS.map((pattern) => pattern.exec(typed)).find(Boolean);
  if (link) return [Number(link[1]), Number(link[2])];

  const plain = typed.toUpperCase().replace(/[()]/g, '').trim();
  const pair = PAIRS.map((pattern) => pattern.exec(plain)).find(Boolean);
  // Whole degrees are too rough to be meant: "51,5" is half of a pair.
  if (!pair || !/[.']|,\d+\D+\d+,\d/.test(plain)) return [];
  const [first, second] = [angleOf(pair.slice(1, 7)), angleOf(pair.slice(7))];
  return first.isLongitude ? [second.value, first.value] : [first.value, second.value];
}

/** Reads decimal degrees, degrees with minutes and seconds, or a maps link that holds them. Null for anything else. */
export function parseCoordinates(pasted: string): Point | null {
  if (pasted.length > MAX_TYPED_LENGTH) return null;
  const typed = withPlainDigits(pasted.replace(/º/g, '°'))
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/\s+/g, ' ');

  const [lat = NaN, lng = NaN] = numbersIn(typed);
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) return null;
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}
