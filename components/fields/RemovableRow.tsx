import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { text } from '@/localization';

import { IconButton } from '../primitives/IconButton';
import { Inline, Stack } from '../primitives/Layout';

export function RemovableRow({
  name,
  onRemove,
  children,
}: PropsWithChildren<{ name: string; onRemove?(): void }>) {
  return (
    <Inline gap={null} style={{ alignItems: 'flex-start' }}>
      <Stack grow>{children}</Stack>
      {onRemove && (
        <View style={{ paddingTop: 28 }}>
          <IconButton icon="trash-outline" label={text.common.remove(name)} onPress={onRemove} />
        </View>
      )}
    </Inline>
  );
}
