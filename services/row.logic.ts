import { z } from 'zod';

import { memo } from '@/utils/memo';

import { Refusal } from './failure.logic';

/** A document with its id, and with its times as milliseconds, which survive being stored as JSON. */
export type Row = { id: string; [field: string]: unknown };

const isTimestamp = (value: unknown): value is { toMillis(): number } =>
  typeof (value as { toMillis?: unknown } | null)?.toMillis === 'function';

export function rowOf(id: string, data: Record<string, unknown>): Row {
  const fields = Object.entries(data).map(([name, value]) => [
    name,
    isTimestamp(value) ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id };
}

/** On Hermes, compiling a schema costs as much as reading this many jobs, and then reads several times as fast. */
const LONG_LIST = 150;

const compiled = memo((schema: z.ZodType) => z.compile(schema));

/** The quicker form of a schema for a list of this length. Both give the same results. */
export const schemaForList = <Item>(schema: z.ZodType<Item>, length: number) =>
  length < LONG_LIST ? schema : (compiled(schema) as z.ZodType<Item>);

/** Both parsers give null for a missing row, and report an unreadable one. */
export function createRowParsers(report: (problem: Error) => void) {
  /** For lists and triggers, which one unreadable document must not stop. */
  function parseOrSkip<Item>(schema: z.ZodType<Item>, row: Row | null | undefined): Item | null {
    if (!row) return null;
    const parsed = schema.safeParse(row);
    if (parsed.success) return parsed.data;
    report(new Error(`Could not read ${parsed.error.issues[0]?.path.join('.')} in the document ${row.id}.`));
    return null;
  }

  /** Refuses an unreadable row, so that nothing takes it for missing and writes over it. */
  function parseRow<Item>(schema: z.ZodType<Item>, row: Row | null | undefined): Item | null {
    const item = parseOrSkip(schema, row);
    if (row && item === null) throw new Refusal('unreadable');
    return item;
  }

  return { parseOrSkip, parseRow };
}
