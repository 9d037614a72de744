import { useState } from 'react';

import { Sheet } from '@/components/patterns/Sheet';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { PreferenceSwitch } from '@/features/notifications/components/PreferenceSwitch';
import { text } from '@/localization';

const SWITCHES = ['coverStartsByItself', 'coverOpensToAll', 'coverNeedsConfirming'] as const;

export function CoverSettings() {
  const [open, setOpen] = useState(false);
  const words = text.cover.settings;

  return (
    <>
      <Button look="bare" icon="options-outline" label={words.title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={words.title} onClose={() => setOpen(false)}>
          {SWITCHES.map((name) => (
            <PreferenceSwitch key={name} name={name} hint={words[name]} />
          ))}
          <AppText kind="caption" color="quiet">
            {words.appliesToNew}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
