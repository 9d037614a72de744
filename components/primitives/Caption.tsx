import { Stack } from './Layout';
import { AppText } from './AppText';

/** A title over a quieter line, filling the rest of a row. */
export function Caption({ title, detail, lines }: { title: string; detail?: string | null; lines?: number }) {
  return (
    <Stack gap={null} grow>
      <AppText kind="strong" numberOfLines={lines}>
        {title}
      </AppText>
      {detail ? (
        <AppText color="quiet" numberOfLines={lines}>
          {detail}
        </AppText>
      ) : null}
    </Stack>
  );
}
