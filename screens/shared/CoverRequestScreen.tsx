import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { useAccount } from '@/features/account/use-account';
import { useRequest } from '@/features/cover/use-requests';
import { text } from '@/localization';

import { RequestForInstructor } from '../instructor/RequestForInstructor';
import type { ScreenProps } from '../routes';
import { RequestForStudio } from '../studio/RequestForStudio';

export function CoverRequestScreen({ route }: ScreenProps<'CoverRequest'>) {
  const { role } = useAccount();

  return (
    <Screen title={text.cover.request}>
      <Loaded from={useRequest(route.params.requestId)}>
        {(found) =>
          role === 'studio' ? <RequestForStudio {...found} /> : <RequestForInstructor {...found} />
        }
      </Loaded>
    </Screen>
  );
}
