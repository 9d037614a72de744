import type { ReactNode } from 'react';

import type { Loadable } from '@/hooks/loadable.logic';
import { text } from '@/localization';
import { failureText } from '@/services/failure.logic';

import { Button } from '../primitives/Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

type Props<Data> = {
  from: Loadable<Data>;
  children(data: NonNullable<Data>): ReactNode;
  /** Shown when the answer is null. */
  missing?: ReactNode;
  /** Set inside something that already has margins. */
  nested?: boolean;
};

export function Loaded<Data>({ from, children, missing, nested }: Props<Data>) {
  if (from.status === 'loading') return <Skeleton inset={!nested} />;
  if (from.status === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={text.common.couldNotLoad}
        body={failureText(from.error)}
      >
        <Button label={text.common.retry} onPress={from.retry} />
      </EmptyState>
    );
  }
  if (from.data === null || from.data === undefined)
    return missing ?? <EmptyState icon="eye-off-outline" {...text.common.gone} />;
  return children(from.data);
}
