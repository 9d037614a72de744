import { APPARATUS, type Apparatus } from '@/constants/teaching';
import { distanceKm, EARTH_RADIUS_KM, RADIANS, type Circle, type Point } from '@/utils/geo';
import { unique } from '@/utils/lists';
import { beginningOf, wordBeginningsOf } from '@/utils/words';

/** Cells per degree. firestore.rules builds the same tokens, to check them against the position. */
const LEVELS = [1, 2, 4, 8, 16];
const FINEST_LEVEL = 16;
const WORLD = 'world';

/** Firestore allows 100 filters and orders once a query is multiplied out, and ours have four per cell. */
const MAX_QUERY_CELLS = 24;

type Cell = { level: number; row: number; column: number };

const tokenOf = ({ level, row, column }: Cell) => `${level}:${row}:${column}`;
const withApparatus = (cells: string[], piece: Apparatus) => cells.map((cell) => `${cell}|${piece}`);

export function cellsAt({ lat, lng }: Point) {
  const cellAt = (level: number) => ({
    level,
    row: Math.floor((lat + 90) * level),
    column: Math.floor((lng + 180) * level) % (360 * level),
  });
  return [WORLD, ...LEVELS.map(cellAt).map(tokenOf)];
}

const withEachApparatus = (cells: string[], apparatus: Apparatus[]) => [
  ...cells,
  ...APPARATUS.filter((piece) => apparatus.includes(piece)).flatMap((piece) => withApparatus(cells, piece)),
];

/** What a job, résumé or studio stores in `cells`. */
export const listingCells = (point: Point, apparatus: Apparatus[]) =>
  withEachApparatus(cellsAt(point), apparatus);

/** Longer beginnings are told apart on the phone, which keeps a job's index small. */
const INDEXED_LETTERS = 8;
const withWord = (cells: string[], beginning: string) => cells.map((cell) => `${cell}#${beginning}`);

/** Firestore matches one token, so two words are asked for as one, made of the first letters of each. */
const PAIRED_LETTERS = 3;
const pairableOf = (words: string[]) =>
  unique(words.map((word) => beginningOf(word, PAIRED_LETTERS))).filter(
    (start) => [...start].length === PAIRED_LETTERS,
  );

/** A job's `titleCells`: each beginning of its title's words, and each pair, worldwide and in its whole degree. */
export function wordCells(point: Point, title: string) {
  const beginnings = wordBeginningsOf(title, INDEXED_LETTERS);
  const starts = pairableOf(beginnings).sort();
  const pairs = starts.flatMap((first, index) =>
    starts.slice(index + 1).map((second) => `${first} ${second}`),
  );
  const cells = cellsAt(point).slice(0, 2);
  return [...beginnings, ...pairs].flatMap((token) => withWord(cells, token));
}

/** A studio stores these too, since its sites can be in several countries. */
export const countryCells = (country: string, apparatus: Apparatus[]) =>
  withEachApparatus([country], apparatus);

function distanceToCell(point: Point, { level, row, column }: Cell) {
  const south = row / level - 90;
  const north = Math.min(90, south + 1 / level);
  const fromMiddle = Math.abs(((point.lng - (column + 0.5) / level + 720) % 360) - 180);
  const across = Math.max(0, fromMiddle - 0.5 / level);
  // On a sphere, the nearest point of a meridian lies towards the pole.
  const lat = point.lat * RADIANS;
  const nearest = Math.atan2(Math.sin(lat), Math.cos(lat) * Math.cos(across * RADIANS)) / RADIANS;
  return distanceKm(point, { lat: Math.min(north, Math.max(south, nearest)), lng: point.lng + across });
}

const ROUNDING_KM = 0.001;
const touches = (circle: Circle) => (cell: Cell) =>
  distanceToCell(circle.centre, cell) <= circle.radiusKm + ROUNDING_KM;

function degreeCells(circle: Circle) {
  const { lat, lng } = circle.centre;
  const height = circle.radiusKm / EARTH_RADIUS_KM / RADIANS;
  const width = Math.min(179, height / Math.cos(Math.min(90, Math.abs(lat) + height) * RADIANS));
  const cells: Cell[] = [];
  for (let row = Math.max(0, Math.floor(lat + 90 - height)); row <= Math.min(180, lat + 90 + height); row++) {
    for (let column = Math.floor(lng + 180 - width); column <= lng + 180 + width; column++) {
      cells.push({ level: 1, row, column: (column + 360) % 360 });
    }
  }
  return cells.filter(touches(circle));
}

const quartersOf = ({ level, row, column }: Cell) =>
  [0, 1, 2, 3].map((quarter) => ({
    level: level * 2,
    row: row * 2 + (quarter >> 1),
    column: column * 2 + (quarter & 1),
  }));

const degreeCellsOfAll = (circles: Circle[]) => [
  ...new Map(circles.flatMap(degreeCells).map((cell) => [tokenOf(cell), cell])).values(),
];

/** Covers circles tightly, by splitting whichever cell sheds the most area per token while tokens last. */
export function cellsCovering(circles: Circle[]) {
  const isNeeded = (cell: Cell) => circles.some((circle) => touches(circle)(cell));
  const weigh = (cell: Cell) => {
    const parts = quartersOf(cell).filter(isNeeded);
    const kept = parts.flatMap(quartersOf).filter(isNeeded).length;
    const shed = cell.level === FINEST_LEVEL ? 0 : 16 - kept + 4 * (4 - parts.length);
    return { cell, parts, gain: shed / cell.level ** 2 / parts.length };
  };
  const coarse = degreeCellsOfAll(circles);
  if (coarse.length > MAX_QUERY_CELLS) return [WORLD];
  const cover = coarse.map(weigh);
  for (;;) {
    const room = MAX_QUERY_CELLS - cover.length + 1;
    const [best] = cover
      .filter(({ gain, parts }) => gain > 0 && parts.length <= room)
      .sort((a, b) => b.gain - a.gain);
    if (!best) return cover.map(({ cell }) => tokenOf(cell));
    cover.splice(cover.indexOf(best), 1, ...best.parts.map(weigh));
  }
}

/** The tokens that a search asks for. No circle means worldwide, or a studio's country. */
export function searchCells(
  area: Circle | Circle[] | null,
  apparatus: Apparatus | null = null,
  country: string | null = null,
) {
  const cells = area ? cellsCovering([area].flat()) : [country ?? WORLD];
  return apparatus ? withApparatus(cells, apparatus) : cells;
}

/** The tokens that a search for words asks for. They come longest first. */
export function wordSearchCells(area: Circle | Circle[] | null, words: string[]) {
  const near = area && degreeCellsOfAll([area].flat()).map(tokenOf);
  const pair = pairableOf(words).slice(0, 2).sort();
  const token = pair.length === 2 ? pair.join(' ') : beginningOf(words[0] ?? '', INDEXED_LETTERS);
  return withWord(near && near.length <= MAX_QUERY_CELLS ? near : [WORLD], token);
}
