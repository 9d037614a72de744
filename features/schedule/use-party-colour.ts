import { PALETTES, PARTY_COLOURS } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import type { Entry } from './calendar.logic';
import { colourIndexOf } from './week-grid.logic';

/** Makes a function that gives each studio, or instructor, its own steady colour. */
export function usePartyColour() {
  const palette = usePalette();
  const colours = PARTY_COLOURS[palette === PALETTES.dark ? 'dark' : 'light'];
  return (party: Entry['party']) =>
    (party && colours[colourIndexOf(party.id, colours.length)]) ?? palette.outline;
}
