import { useState } from 'react';

import { FormScroll } from '@/components/fields/FormScroll';
import { ActionBar } from '@/components/patterns/ActionBar';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { Button } from '@/components/primitives/Button';
import { useAccount } from '@/features/account/use-account';
import { InviteSheet } from '@/features/hiring/components/InviteSheet';
import { ResumeDetails } from '@/features/profiles/components/ResumeDetails';
import { useResume } from '@/features/profiles/use-resumes';
import { useMyStudio } from '@/features/profiles/use-studios';
import { RegularStatus } from '@/features/regulars/components/RegularStatus';
import { SafetyMenu } from '@/features/safety/components/SafetyMenu';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { text } from '@/localization';

import { ifStillHere, useRoutes, type ScreenProps } from '../routes';

function StudioActions({ instructorId }: { instructorId: string }) {
  const navigation = useRoutes();
  const [inviting, setInviting] = useState(false);
  if (useMyStudio().data === null)
    return (
      <ActionBar>
        <Button
          label={text.studios.profileFirst.action}
          onPress={() => navigation.navigate('StudioEditor')}
          grow
        />
      </ActionBar>
    );
  return (
    <ActionBar>
      <Button
        look="tinted"
        icon="chatbubble-outline"
        label={text.messages.message}
        onPress={() => navigation.navigate('Thread', { otherId: instructorId })}
        grow
      />
      <Button label={text.hiring.invite} onPress={() => setInviting(true)} grow />
      {inviting && <InviteSheet instructorId={instructorId} onClose={() => setInviting(false)} />}
    </ActionBar>
  );
}

export function ResumeViewScreen({ route, navigation }: ScreenProps<'ResumeView'>) {
  const { instructorId } = route.params;
  const { role } = useAccount();
  const resume = useResume(useHiddenUsers().data?.includes(instructorId) ? null : instructorId);
  return (
    <Screen
      title={text.resumes.resume}
      actions={
        resume.data && (
          <SafetyMenu
            otherId={instructorId}
            name={resume.data.displayName}
            onBlocked={ifStillHere(navigation, navigation.popToTop)}
          />
        )
      }
    >
      <Loaded from={resume}>
        {(found) => (
          <>
            <FormScroll>
              <ResumeDetails resume={found}>
                {role === 'studio' && <RegularStatus otherId={instructorId} name={found.displayName} />}
              </ResumeDetails>
            </FormScroll>
            {role === 'studio' && <StudioActions instructorId={instructorId} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
