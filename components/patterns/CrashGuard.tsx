import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { text } from '@/localization';
import { reportProblem } from '@/services/crash-reports';

import { Button } from '../primitives/Button';
import { Backdrop } from './Backdrop';
import { EmptyState } from './EmptyState';

/** Catches a failure in drawing, reports it, and lets the user carry on. */
export function CrashGuard({ children, onLeave }: PropsWithChildren<{ onLeave?(): void }>) {
  return (
    <ErrorBoundary
      onError={reportProblem}
      fallbackRender={({ resetErrorBoundary }) => (
        <Backdrop>
          <EmptyState icon="bandage-outline" {...text.common.crashed}>
            <Button label={text.common.retry} onPress={resetErrorBoundary} />
            {onLeave && <Button look="bare" label={text.common.back} onPress={onLeave} />}
          </EmptyState>
        </Backdrop>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
