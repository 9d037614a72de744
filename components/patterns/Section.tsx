import type { PropsWithChildren } from 'react';

import { Card } from '../primitives/Card';
import { Stack } from '../primitives/Layout';
import { Words } from '../primitives/Words';

export function Section({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint?: string | null }>) {
  return (
    <Card>
      <Stack gap={null}>
        <Words kind="heading" role="heading">
          {title}
        </Words>
        {hint ? <Words color="quiet">{hint}</Words> : null}
      </Stack>
      {children}
    </Card>
  );
}
