import { ItemList } from '@/components/patterns/ItemList';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { InstructorSummary } from '@/features/profiles/components/InstructorSummary';
import { useTalentSearch } from '@/features/profiles/use-resumes';
import { FilterBar } from '@/features/search/components/FilterBar';
import { NoMatches } from '@/features/search/components/NoMatches';
import { useTypedWords } from '@/features/search/use-typed-words';
import { text } from '@/localization';

import { useRoutes } from '../routes';
import { InviteOthers } from '../shared/InviteOthers';
import { TabScreen } from '../shared/TabScreen';
import { useSearchOrigin } from '../shared/use-my-origin';

export function TalentScreen() {
  const navigation = useRoutes();
  const origin = useSearchOrigin();
  const search = useTypedWords();
  return (
    <TabScreen title={text.tabs.Talent}>
      <ItemList
        list={useTalentSearch(origin, search.words)}
        header={
          <FilterBar
            origin={origin}
            offered={['type', 'certification', 'relocates']}
            search={search}
            searchLabel={text.filters.search.talent}
            searchesNames
          />
        }
        empty={
          <NoMatches {...text.resumes.noMatches} origin={origin} search={search} searchesNames>
            <InviteOthers />
          </NoMatches>
        }
        renderItem={(resume) => (
          <Card
            testID="talent-card"
            onPress={() => navigation.navigate('ResumeView', { instructorId: resume.id })}
          >
            <InstructorSummary resume={resume} describePlace={origin.describe} />
            {resume.relocate && (
              <Inline>
                <Tag tone="info" icon="airplane-outline" label={text.resumes.relocate} />
              </Inline>
            )}
          </Card>
        )}
      />
    </TabScreen>
  );
}
