import { useState, type ReactNode } from 'react';

import { useAction } from '@/hooks/use-action';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { ask } from '@/services/overlay-store';

import { FieldFrame } from '../fields/FieldFrame';
import { removedAt, replacedAt } from '../fields/list-edits.logic';
import { Button } from '../primitives/Button';
import { Caption } from '../primitives/Caption';
import { IconButton } from '../primitives/IconButton';
import { Inline } from '../primitives/Layout';
import { Tappable } from '../primitives/Tappable';

export type EntryEditorProps<Entry> = {
  entry: Entry | undefined;
  others: Entry[];
  onSave(entry: Entry): unknown;
  onClose(): void;
};

type Props<Entry> = Omit<FieldProps<Entry[]>, 'onChange'> & {
  onChange(entries: Entry[]): unknown;
  /** Entries that fail this are kept, but not listed. */
  shows?(entry: Entry): boolean;
  /** Without it, they are listed as they were entered. */
  orderBy?(entry: Entry): string;
  addLabel: string;
  max?: number;
  describe(entry: Entry): { title: string; detail?: string | null };
  Editor(props: EntryEditorProps<Entry>): ReactNode;
};

/** Entries that are added and edited in a sheet. */
export function EntryList<Entry>({
  value,
  onChange,
  shows = () => true,
  orderBy = () => '',
  error,
  addLabel,
  max = Infinity,
  describe,
  Editor,
}: Props<Entry>) {
  const [editing, setEditing] = useState<number | null>(null);

  async function save(entry: Entry, index: number) {
    await onChange(replacedAt(value, index, entry));
    setEditing(null);
  }

  const remove = useAction(async (entry: Entry, index: number) => {
    if (await ask({ ...text.common.removeQuestion(describe(entry).title), destructive: true }))
      await onChange(removedAt(value, index));
  });

  const listed = value
    .map((entry, index) => ({ entry, index }))
    .sort((a, b) => orderBy(a.entry).localeCompare(orderBy(b.entry)));

  return (
    <FieldFrame error={error}>
      {listed.map(
        ({ entry, index }) =>
          shows(entry) && (
            <Inline key={index}>
              <Tappable onPress={() => setEditing(index)} style={{ flex: 1 }}>
                <Inline>
                  <Caption {...describe(entry)} />
                </Inline>
              </Tappable>
              <IconButton
                icon="trash-outline"
                label={text.common.remove(describe(entry).title)}
                onPress={() => remove.run(entry, index)}
              />
            </Inline>
          ),
      )}
      {value.length < max && (
        <Button look="tinted" icon="add" label={addLabel} onPress={() => setEditing(value.length)} />
      )}
      {editing !== null && (
        <Editor
          entry={value[editing]}
          others={removedAt(value, editing)}
          onSave={(entry) => save(entry, editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </FieldFrame>
  );
}
