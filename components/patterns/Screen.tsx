import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { SPACE } from '@/constants/tokens';
import { text } from '@/localization';

import { IconButton } from '../primitives/IconButton';
import { Inline, Stack } from '../primitives/Layout';
import { AppText } from '../primitives/AppText';
import { Backdrop } from './Backdrop';
import { OfflineBanner } from './OfflineBanner';

type Props = PropsWithChildren<{
  title: string;
  /** A tab has a large title, and the tab bar below it. A first screen has nothing to go back to. */
  place?: 'tab' | 'first' | 'pushed';
  actions?: ReactNode;
  /** These stay under the title while the content scrolls. */
  banner?: ReactNode;
  toolbar?: ReactNode;
}>;

export function Screen({ title, place = 'pushed', actions, banner, toolbar, children }: Props) {
  const navigation = useNavigation();
  return (
    <Backdrop clearOfHomeBar={place !== 'tab'} testID={useIsFocused() ? 'focused-screen' : undefined}>
      <Inline
        gap={null}
        style={{
          minHeight: 56,
          paddingLeft: place === 'pushed' ? SPACE.xs : SPACE.lg,
          paddingRight: SPACE.sm,
        }}
      >
        {place === 'pushed' && (
          <IconButton icon="chevron-back" label={text.common.back} onPress={navigation.goBack} />
        )}
        <AppText
          kind={place === 'pushed' ? 'title' : 'display'}
          role="heading"
          maxFontSizeMultiplier={1.4}
          numberOfLines={2}
          grow
        >
          {title}
        </AppText>
        {actions}
      </Inline>
      <OfflineBanner />
      {banner}
      {toolbar && (
        <Stack gap="sm" style={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm }}>
          {toolbar}
        </Stack>
      )}
      {children}
    </Backdrop>
  );
}
