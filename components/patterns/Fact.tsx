import { View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Inline } from '../primitives/Layout';
import { AppText } from '../primitives/AppText';

/** One line of detail beside its icon. Shows nothing when there is nothing to say. */
export function Fact({ icon, children }: { icon: IconName; children: string | null | undefined | false }) {
  if (!children) return null;
  return (
    <Inline style={{ alignItems: 'flex-start' }}>
      <View style={{ paddingTop: 2 }}>
        <Icon name={icon} size={16} />
      </View>
      <AppText color="quiet" grow>
        {children}
      </AppText>
    </Inline>
  );
}
