import { Stack } from './Layout';
import { Words } from './Words';

/** A title over a quieter line, filling the rest of a row. */
export function Caption({ title, detail, lines }: { title: string; detail?: string | null; lines?: number }) {
  return (
    <Stack gap={null} grow>
      <Words kind="strong" numberOfLines={lines}>
        {title}
      </Words>
      {detail ? (
        <Words color="quiet" numberOfLines={lines}>
          {detail}
        </Words>
      ) : null}
    </Stack>
  );
}
