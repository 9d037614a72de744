import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { StudioProfileForm } from '@/features/profiles/components/StudioProfileForm';
import { useMyArrivalNotes, useMyStudio } from '@/features/profiles/use-studios';
import { allLoaded } from '@/hooks/loadable.logic';
import { text } from '@/localization';

import { ifStillHere, type ScreenProps } from '../routes';

export function StudioEditorScreen({ navigation }: ScreenProps<'StudioEditor'>) {
  return (
    <Screen title={text.studios.profile}>
      <Loaded from={allLoaded(useMyStudio(), useMyArrivalNotes())}>
        {([studio, arrivalNotes]) => (
          <StudioProfileForm
            studio={studio}
            arrivalNotes={arrivalNotes}
            onSaved={ifStillHere(navigation, navigation.goBack)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
