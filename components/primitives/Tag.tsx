import { CORNER, SPACE, type Tone, TONES } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Words } from './Words';

export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const [color, tint] = TONES[tone];
  return (
    <Inline
      gap="hair"
      style={{
        maxWidth: '100%',
        paddingHorizontal: SPACE.small,
        paddingVertical: 3,
        borderRadius: CORNER.small,
        backgroundColor: usePalette()[tint],
      }}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Words kind="tag" color={color}>
        {label}
      </Words>
    </Inline>
  );
}
