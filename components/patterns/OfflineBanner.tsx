import { View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';

import { Callout } from './Callout';

export function OfflineBanner() {
  if (useOnline()) return null;
  return (
    <View role="alert" style={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm }}>
      <Callout tone="danger" icon="cloud-offline-outline" message={text.common.offline} />
    </View>
  );
}
