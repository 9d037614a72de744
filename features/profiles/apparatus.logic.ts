import type { Apparatus } from '@/constants/teaching';
import { text } from '@/localization';

export const apparatusLabel = (pieces: Apparatus[]) =>
  pieces.map((piece) => text.apparatus[piece]).join(', ');
