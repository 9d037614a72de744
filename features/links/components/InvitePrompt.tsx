import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Stack } from '@/components/primitives/Layout';

type Props = { label: string; note: string; onPress(): void };

/** For an empty list: a way to bring people in, and what will be heard of them. */
export function InvitePrompt({ label, note, onPress }: Props) {
  return (
    <Stack gap="sm">
      <Button look="tinted" icon="share-outline" label={label} onPress={onPress} />
      <AppText kind="caption" color="quiet" centred>
        {note}
      </AppText>
    </Stack>
  );
}
