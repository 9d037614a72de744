import { useState } from 'react';

import { SwitchField } from '@/components/fields/SwitchField';
import { useAccount } from '@/features/account/use-account';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';

import { savePreference } from '../preferences-source';
import { DEFAULT_PREFERENCES, type Preferences } from '../settings.collection';
import { usePreferences } from '../use-notices';

type SwitchName = Exclude<keyof Preferences, 'noticesReadAt'>;

export function PreferenceSwitch({ name, hint }: { name: SwitchName; hint?: string }) {
  const { userId } = useAccount();
  const preferences = usePreferences().data ?? DEFAULT_PREFERENCES;
  // Shown until the stored value agrees, so that the switch does not spring back while it saves.
  const [wanted, setWanted] = useState<boolean | null>(null);
  if (wanted === preferences[name]) setWanted(null);

  const save = useAction((on: boolean) => {
    setWanted(on);
    return savePreference(userId, name, on).catch((error: unknown) => {
      setWanted(null);
      throw error;
    });
  });

  return (
    <SwitchField
      label={text.notices.switches[name]}
      hint={hint}
      value={wanted ?? preferences[name]}
      onChange={save.run}
    />
  );
}
