import { CORNER, SPACE, type Tone, TONES } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { AppText } from './AppText';

export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const [color, tint] = TONES[tone];
  return (
    <Inline
      gap="xs"
      style={{
        maxWidth: '100%',
        paddingHorizontal: SPACE.sm,
        paddingVertical: 3,
        borderRadius: CORNER.small,
        backgroundColor: usePalette()[tint],
      }}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText kind="tag" color={color}>
        {label}
      </AppText>
    </Inline>
  );
}
