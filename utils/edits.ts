/** The fields that someone changed, and what each held before. A field with no base replaces what is stored. */
export type Edit<Values> = { base: Partial<Values>; edited: Partial<Values> };

type Merge<Value> = (stored: Value, base: Value, edited: Value) => Value;

/** For fields that need more care than `applyEdit` takes. */
export type Mergers<Values> = { [Name in keyof Values]?: Merge<Values[Name]> };

const namesIn = <Values extends object>(values: Values) => Object.keys(values) as (keyof Values)[];

/** At any depth, in a fixed order. */
function propertyNames(value: unknown) {
  const names = new Set<string>();
  function visit(inner: unknown) {
    if (typeof inner !== 'object' || inner === null) return;
    if (!Array.isArray(inner)) for (const name of Object.keys(inner)) names.add(name);
    Object.values(inner).forEach(visit);
  }
  visit(value);
  return [...names].sort();
}

export function sameValue(a: unknown, b: unknown) {
  const names = propertyNames([a, b]);
  return JSON.stringify(a, names) === JSON.stringify(b, names);
}

export function editBetween<Values extends object>(before: Values, after: Values): Edit<Values> {
  const edit: Edit<Values> = { base: {}, edited: {} };
  for (const name of namesIn(after)) {
    if (sameValue(before[name], after[name])) continue;
    edit.base[name] = before[name];
    edit.edited[name] = after[name];
  }
  return edit;
}

export const changesAnything = (edit: Edit<object>) => Object.keys(edit.edited).length > 0;

/** Adds and removes the entries that the editor did. Those that she never saw come last. */
export function mergeList<Entry>(stored: Entry[], base: Entry[], edited: Entry[]): Entry[] {
  // Entries are compared on what the editor's build knows, so they keep what a newer one added.
  const knownNames = propertyNames([base, edited]);
  const byContent = (entries: Entry[]) =>
    new Map(entries.map((entry) => [JSON.stringify(entry, knownNames), entry]));
  const [inStored, inBase, inEdited] = [byContent(stored), byContent(base), byContent(edited)];

  const merged: Entry[] = [];
  for (const [content, entry] of inEdited) {
    const removedElsewhere = inBase.has(content) && !inStored.has(content);
    if (!removedElsewhere) merged.push(inStored.get(content) ?? entry);
  }
  for (const [content, entry] of inStored) {
    if (!inBase.has(content) && !inEdited.has(content)) merged.push(entry);
  }
  return merged;
}

/** For entries that have an id: two phones' edits of one entry merge field by field, and an edit outlives a removal. */
export function mergeById<Entry extends { id: string }>(stored: Entry[], base: Entry[], edited: Entry[]) {
  const find = (entries: Entry[], { id }: Entry) => entries.find((entry) => entry.id === id);
  const kept = stored.flatMap((entry) => {
    const [before, after] = [find(base, entry), find(edited, entry)];
    if (!after) return before ? [] : [entry];
    return [applyEdit(entry, editBetween(before ?? entry, after))];
  });
  const added = edited.filter((entry) => !find(stored, entry) && !sameValue(entry, find(base, entry)));
  return [...kept, ...added];
}

function mergeField<Value>(stored: Value, base: Value, edited: Value) {
  const areLists = Array.isArray(stored) && Array.isArray(base) && Array.isArray(edited);
  return areLists ? (mergeList(stored, base, edited) as Value) : edited;
}

/** Applies only what was changed, keeping what another phone or a newer build stored. Safe to repeat. */
export function applyEdit<Values extends object>(
  stored: Values,
  edit: Edit<NoInfer<Values>>,
  mergers: Mergers<NoInfer<Values>> = {},
): Values {
  const merged = { ...stored };
  for (const name of namesIn(edit.edited)) {
    const [base, edited] = [edit.base[name], edit.edited[name]] as (Values[keyof Values] | undefined)[];
    if (edited === undefined) continue;
    const merge = mergers[name] ?? mergeField;
    merged[name] = base === undefined ? edited : merge(stored[name], base, edited);
  }
  return merged;
}
