import type { z } from 'zod';

type Operator = '==' | '<=' | '>=' | 'in' | 'array-contains' | 'array-contains-any';
export type Filter = [field: string, operator: Operator, value: unknown];

/** A query as plain data, so that the app, the server and the benchmark all run the very same one. */
export type QuerySpec = {
  path: string;
  where: Filter[];
  orderBy?: [field: string, direction: 'asc' | 'desc'][];
  limit: number;
  after?: Cursor | null;
};

/** A document with its id, and with its times as milliseconds, which survive being stored as JSON. */
export type Row = { id: string; [field: string]: unknown };
export type Cursor = unknown[];

export type Reader = {
  list(spec: QuerySpec): Promise<Row[]>;
  get(paths: string[]): Promise<(Row | null)[]>;
};

export const PAGE_SIZE = 20;

const isTimestamp = (value: unknown): value is { toMillis(): number } =>
  typeof (value as { toMillis?: unknown } | null)?.toMillis === 'function';

export function rowOf(id: string, data: Record<string, unknown>): Row {
  const fields = Object.entries(data).map(([name, value]) => [
    name,
    isTimestamp(value) ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id };
}

/** The id comes last, so that a cursor falls between two documents with equal values. */
export function fullOrder({ orderBy = [] }: QuerySpec) {
  const last = orderBy.at(-1);
  return last ? [...orderBy, ['__name__', last[1]] as const] : [];
}

/** Every stored time has a name that ends in "At". */
export const cursorValues = ({ orderBy = [] }: QuerySpec, cursor: Cursor) =>
  cursor.map((value, index) => (orderBy[index]?.[0].endsWith('At') ? new Date(value as number) : value));

export const filterIf = (field: string, value: unknown): Filter[] =>
  value === null ? [] : [[field, '==', value]];

/** Makes a reader of rows that skips and reports a malformed one, so that it never breaks a list. */
export const rowParser =
  (report: (problem: Error) => void) =>
  <Item>(schema: z.ZodType<Item>, row: Row | null | undefined): Item | null => {
    if (!row) return null;
    const parsed = schema.safeParse(row);
    if (parsed.success) return parsed.data;
    report(new Error(`Skipped the malformed document ${row.id}: ${parsed.error.issues[0]?.path.join('.')}`));
    return null;
  };

export type Page<Item> = { items: Item[]; next: Cursor | null };

/** A query, the filter that only the device can apply, and the most documents that one page may cost. */
export type Search<Item> = {
  query: QuerySpec;
  schema: z.ZodType<Item>;
  keep: (item: Item) => boolean;
  readBudget: number;
};

/** Reads until a page has passed the filter, or the budget is spent. */
export async function searchPage<Item>(
  list: Reader['list'],
  parse: ReturnType<typeof rowParser>,
  { query, schema, keep, readBudget }: Search<Item>,
  after: Cursor | null,
): Promise<Page<Item>> {
  const page: Page<Item> = { items: [], next: after };
  for (let read = 0; page.items.length < query.limit && read < readBudget;) {
    // Asks for what the hit rate so far suggests, which keeps both reads and round trips low.
    const likely = Math.ceil(((query.limit - page.items.length) * read) / Math.max(page.items.length, 4));
    const limit = read === 0 ? query.limit : Math.min(likely + 3, readBudget - read);
    const rows = await list({ ...query, limit, after: page.next });
    read += rows.length;
    for (const row of rows) {
      const item = parse(schema, row);
      if (item && keep(item)) page.items.push(item);
    }
    const last = rows[limit - 1];
    if (!last) return { items: page.items, next: null };
    page.next = [...(query.orderBy ?? []).map(([field]) => last[field]), last.id];
  }
  return page;
}
