import { useState } from 'react';

import { LinkRow } from '@/components/patterns/LinkRow';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { useAccount } from '@/features/account/use-account';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { ask, showToast } from '@/services/overlay-store';

import { blockUser } from '../safety-source';
import type { ReportTarget } from '../safety.collection';
import { ReportSheet } from './ReportSheet';

type Props = { otherId: string; name: string; jobId?: string; onBlocked(): void };

export function SafetyMenu({ otherId, name, jobId, onBlocked }: Props) {
  const { userId } = useAccount();
  const [open, setOpen] = useState(false);
  const [reporting, setReporting] = useState<ReportTarget | null>(null);

  const block = useAction(async () => {
    if (!(await ask({ ...text.safety.blockQuestion(name), destructive: true }))) return;
    await blockUser(userId, otherId, name);
    setOpen(false);
    onBlocked();
    showToast({ message: text.safety.blocked(name) });
  });

  if (otherId === userId) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={text.safety.menu} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={text.safety.menu} onClose={() => setOpen(false)}>
          {jobId ? (
            <LinkRow
              icon="flag-outline"
              title={text.safety.report.job}
              onPress={() => setReporting({ targetType: 'job', targetId: jobId })}
            />
          ) : null}
          <LinkRow
            icon="flag-outline"
            title={text.safety.report.user}
            onPress={() => setReporting({ targetType: 'user', targetId: otherId })}
          />
          <Button
            look="danger"
            icon="ban-outline"
            label={text.safety.block(name)}
            onPress={block.run}
            busy={block.busy}
          />
          {reporting && <ReportSheet target={reporting} onClose={() => setReporting(null)} />}
        </Sheet>
      )}
    </>
  );
}
