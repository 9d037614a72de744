import type { ReactNode } from 'react';

import { Caption } from '../primitives/Caption';
import { Icon, type IconName } from '../primitives/Icon';
import { Inline } from '../primitives/Layout';
import { Tappable } from '../primitives/Tappable';

type Props = {
  title: string;
  detail?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  onPress(): unknown;
};

export function LinkRow({ title, detail, icon, leading, onPress }: Props) {
  return (
    <Tappable onPress={onPress}>
      <Inline gap="md">
        {icon ? <Icon name={icon} color="accent" size={22} /> : leading}
        <Caption title={title} detail={detail} />
        <Icon name="chevron-forward" size={18} />
      </Inline>
    </Tappable>
  );
}
