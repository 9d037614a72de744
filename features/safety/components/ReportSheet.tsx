import { useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/patterns/FormSheet';
import { useAccount } from '@/features/account/use-account';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { newReportId, sendReport } from '../safety-source';
import { MAX_REPORT_LENGTH, reportFormSchema, type ReportTarget } from '../safety.collection';

export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose(): void }) {
  const { userId } = useAccount();
  const [reportId] = useState(newReportId);
  const form = useSchemaForm({ reason: '' });

  async function send({ reason }: { reason: string }) {
    await sendReport(reportId, { ...target, reporterId: userId, reason });
    onClose();
    showToast({ message: text.safety.reported });
  }

  return (
    <FormSheet
      title={text.safety.report[target.targetType]}
      form={form}
      schema={reportFormSchema}
      saveLabel={text.safety.sendReport}
      onSave={send}
      onClose={onClose}
    >
      <TextField
        label={text.safety.reason}
        hint={text.safety.reasonHint}
        limit={MAX_REPORT_LENGTH}
        multiline
        {...form.field('reason')}
      />
    </FormSheet>
  );
}
