import { SwitchField } from '@/components/fields/SwitchField';
import { Callout } from '@/components/patterns/Callout';
import { Card } from '@/components/primitives/Card';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';

import type { Resume } from '../resume.collection';
import { useVisibility } from '../use-visibility';

export function VisibilitySwitch({ resume }: { resume: Resume | null }) {
  const online = useOnline();
  const { visible, pending, setVisible } = useVisibility(resume);
  const words = text.resumes;

  return (
    <Card>
      <SwitchField label={words.visible} hint={words.visibleHint} value={visible} onChange={setVisible} />
      {pending && (
        <Callout
          tone={online ? 'neutral' : 'warning'}
          icon="cloud-upload-outline"
          message={online ? words.visibilitySaving : words.visibilityWaiting}
        />
      )}
    </Card>
  );
}
