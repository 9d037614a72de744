import { z } from 'zod';

import { PAGE_SIZE, type QueryOptions, type QuerySpec } from './query.logic';

type IdNames<Template> = Template extends `${string}{${infer Name}}${infer Rest}`
  ? Name | IdNames<Rest>
  : never;
type Ids<Template> = Record<IdNames<Template>, string>;

/** A collection at the top of the database takes no argument. */
type ParentIds<Path> = [IdNames<Path>] extends [never] ? [] : [ids: Ids<Path>];

/** Where one document is, and how to read it. */
export type DocumentSpec<Item = unknown> = {
  path: string;
  id: string;
  schema: z.ZodType<Item>;
  mayBeHidden: boolean;
};

type Declaration<Path, Id, Item> = {
  /** Templates, with ids in braces. */
  path: Path;
  id: Id;
  /** Must accept what a newer build may store: more fields, more choices and higher limits. */
  reader: z.ZodType<Item>;
  /**
   * What its owner may write, if anything. Rules cannot look inside lists, so whatever other people's
   * searches depend on goes through a server call.
   */
  writable?: { schema: z.ZodObject; checkedBy: 'rules' | 'server' };
  /** The rules hide some of these from some users, to whom they then read as missing. */
  mayBeHidden?: boolean;
};

function fillIn(template: string, ids: Record<string, string> = {}) {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) => {
    const id = ids[name];
    if (!id || id.includes('/')) throw new Error(`${template} needs a plain ${name}.`);
    return id;
  });
}

export function defineCollection<const Path extends string, const Id extends string, Item>(
  declaration: Declaration<Path, Id, Item>,
) {
  const { path, reader: schema, mayBeHidden = false } = declaration;
  return {
    ...declaration,

    doc(ids: Ids<Path | Id>): DocumentSpec<Item> {
      const id = fillIn(declaration.id, ids);
      return { path: `${fillIn(path, ids)}/${id}`, id, schema, mayBeHidden };
    },

    query: (options: Partial<QueryOptions>, ...[ids]: ParentIds<Path>): QuerySpec<Item> => ({
      path: fillIn(path, ids),
      schema,
      where: [],
      orderBy: [],
      limit: PAGE_SIZE,
      ...options,
    }),

    /** One parent's part of a nested collection. */
    under: (ids: Ids<Path>) => ({ path: fillIn(path, ids) }),
  };
}
