import { z } from 'zod';

type Operator = '==' | '<=' | '>=' | 'in' | 'array-contains' | 'array-contains-any';
export type Filter = [field: string, operator: Operator, value: unknown];

export type QueryOptions = {
  where: Filter[];
  orderBy: [field: string, direction: 'asc' | 'desc'][];
  limit: number;
};

/** A query as plain data, so that the app, the server and the benchmark all run the very same one. */
export type QuerySpec<Item = unknown> = QueryOptions & {
  path: string;
  schema: z.ZodType<Item>;
};

export const PAGE_SIZE = 20;

export const filterIf = (field: string, value: unknown): Filter[] =>
  value === null ? [] : [[field, '==', value]];

export const whereEqual = (fields: Record<string, unknown>): Filter[] =>
  Object.entries(fields).map(([field, value]) => [field, '==', value]);
