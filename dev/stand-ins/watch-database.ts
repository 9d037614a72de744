import { db } from '@/functions/src/database';

export type DatabaseUse = { reads: number; writes: number; trips: number };

/** The Admin SDK has no counter, so its two ways to the server, and its maker of snapshots, are wrapped. */
export function watchDatabase(count: (what: keyof DatabaseUse, amount: number) => void) {
  const [request, requestStream, snapshot] = ['request', 'requestStream', 'snapshot_'].map((method) =>
    Reflect.get(db, method).bind(db),
  );

  Reflect.set(db, 'snapshot_', (...args: unknown[]) => {
    count('reads', 1);
    return snapshot(...args);
  });

  Reflect.set(db, 'request', (method: string, body: { writes?: unknown[] }, ...rest: unknown[]) => {
    count('trips', 1);
    count('writes', body.writes?.length ?? 0);
    return request(method, body, ...rest);
  });

  Reflect.set(db, 'requestStream', async (method: string, ...rest: unknown[]) => {
    count('trips', 1);
    const stream = await requestStream(method, ...rest);
    if (method === 'batchGetDocuments') return stream;

    // A count, and a query that finds nothing, are each billed as one read.
    let isEmpty = true;
    stream.on('data', ({ document }: { document?: unknown }) => (isEmpty &&= !document));
    return stream.on('end', () => count('reads', Number(isEmpty)));
  });
}
