import { ItemList } from '@/components/patterns/ItemList';
import { Card } from '@/components/primitives/Card';
import { InstructorSummary } from '@/features/profiles/components/InstructorSummary';
import { useTalentSearch } from '@/features/profiles/use-resumes';
import { FilterBar } from '@/features/search/components/FilterBar';
import { NoMatches } from '@/features/search/components/NoMatches';
import { text } from '@/localization';

import { useRoutes } from '../routes';
import { TabScreen } from '../shared/TabScreen';
import { useMyOrigin } from '../shared/use-my-origin';

export function TalentScreen() {
  const navigation = useRoutes();
  const origin = useMyOrigin();
  return (
    <TabScreen title={text.tabs.Talent}>
      <ItemList
        list={useTalentSearch(origin)}
        header={<FilterBar origin={origin} offered={['type', 'certification']} />}
        empty={<NoMatches {...text.resumes.noMatches} />}
        renderItem={(resume) => (
          <Card
            testID="talent-card"
            onPress={() => navigation.navigate('ResumeView', { instructorId: resume.id })}
          >
            <InstructorSummary resume={resume} describePlace={origin.describe} />
          </Card>
        )}
      />
    </TabScreen>
  );
}
