import { expect, it } from 'vitest';

import { collectionAt } from '@/tests/support/collections';

import format1 from '../cases/format-1.json';
import format2 from '../cases/format-2.json';
import format3 from '../cases/format-3.json';
import format4 from '../cases/format-4.json';
import format5 from '../cases/format-5.json';

// Each file is what a release stored. It is never edited: a later format gets a file of its own.

/** The id is part of the path. The rest is stored for queries, rules and support, and not read back. */
const BOOKKEEPING =
  /At$|^(id|authId|email|userId|clientId|memberIds|productId|status|cells|titleCells|nameIndex|sortName|reach|firstDate|lastDate|listedUntil|listedAs|freedUntil|releasedUntil|jobOpen|blocked|lastClientId|ticketId|deviceId)$/;

it.each([format1, format2, format3, format4, format5].flatMap(({ firestore }) => Object.entries(firestore)))(
  'opens %s with its values unchanged',
  (path, row) => {
    const { reader } = collectionAt(path.replace('waivers', 'acceptedConflicts'));
    const content = Object.entries(row).filter(([field]) => !BOOKKEEPING.test(field));
    const read = reader.parse(row);
    expect({ ...read, ...read.place }).toMatchObject(Object.fromEntries(content));
  },
);
