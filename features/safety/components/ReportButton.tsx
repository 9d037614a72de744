import { useState } from 'react';

import { Button } from '@/components/primitives/Button';
import { text } from '@/localization';

import { ReportSheet } from './ReportSheet';

/** For places that a block leaves with no profile to report from. */
export function ReportButton({ otherId }: { otherId: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button look="bare" icon="flag-outline" label={text.safety.report.user} onPress={() => setOpen(true)} />
      {open && (
        <ReportSheet target={{ targetType: 'user', targetId: otherId }} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
