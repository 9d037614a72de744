import type { PropsWithChildren } from 'react';

import { Card } from '../primitives/Card';
import { Stack } from '../primitives/Layout';
import { AppText } from '../primitives/AppText';

export function Section({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint?: string | null }>) {
  return (
    <Card>
      <Stack gap={null}>
        <AppText kind="heading" role="heading">
          {title}
        </AppText>
        {hint ? <AppText color="quiet">{hint}</AppText> : null}
      </Stack>
      {children}
    </Card>
  );
}
