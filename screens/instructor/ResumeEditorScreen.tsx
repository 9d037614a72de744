import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { askForPush } from '@/features/notifications/use-push';
import { ResumeEditor } from '@/features/profiles/components/ResumeEditor';
import { useMyResume } from '@/features/profiles/use-resumes';
import { allLoaded } from '@/hooks/loadable.logic';
import { text } from '@/localization';

import { ifStillHere, type ScreenProps } from '../routes';

export function ResumeEditorScreen({ navigation }: ScreenProps<'ResumeEditor'>) {
  const published = ifStillHere(navigation, () => {
    navigation.goBack();
    askForPush();
  });
  return (
    <Screen title={text.resumes.yours}>
      <Loaded from={allLoaded(useMyResume())}>
        {([resume]) => <ResumeEditor resume={resume} onPublished={published} />}
      </Loaded>
    </Screen>
  );
}
