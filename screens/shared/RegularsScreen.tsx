import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Screen } from '@/components/patterns/Screen';
import { AppText } from '@/components/primitives/AppText';
import { Avatar } from '@/components/primitives/Avatar';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Inline, Stack } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import { otherSideOf } from '@/features/account/other-side.logic';
import { useAccount } from '@/features/account/use-account';
import { CoverSettings } from '@/features/cover/components/CoverSettings';
import { RegularActions } from '@/features/regulars/components/RegularActions';
import type { Regular } from '@/features/regulars/regular.collection';
import { useRegulars } from '@/features/regulars/use-regulars';
import { allLoaded, mapLoaded } from '@/hooks/loadable.logic';
import { text } from '@/localization';
import { fold } from '@/utils/fold';
import { uniqueById } from '@/utils/lists';

import { openProfile, useRoutes } from '../routes';
import { InviteOthers } from './InviteOthers';

function RegularCard({ regular }: { regular: Regular }) {
  const navigation = useRoutes();
  const { role } = useAccount();
  const other = otherSideOf(regular, role);
  const isWaiting = regular.status === 'asked';
  const Layout = isWaiting ? Stack : Inline;

  return (
    <Card testID="regular" style={{ paddingVertical: SPACE.sm }}>
      <Layout gap="sm">
        <Stack grow={!isWaiting}>
          <LinkRow
            leading={<Avatar name={other.name} isLogo={role === 'instructor'} size={40} />}
            title={other.name}
            detail={isWaiting ? text.regulars.waiting[role] : null}
            onPress={() => openProfile(navigation, role, other.id)}
          />
        </Stack>
        <RegularActions regular={regular} />
      </Layout>
    </Card>
  );
}

export function RegularsScreen() {
  const navigation = useRoutes();
  const { role } = useAccount();
  const words = text.regulars;
  const nameOf = (regular: Regular) => fold(otherSideOf(regular, role).name);
  const everyone = mapLoaded(allLoaded(useRegulars('asked'), useRegulars()), (lists) =>
    uniqueById(lists.flatMap((list) => [...list].sort((a, b) => (nameOf(a) < nameOf(b) ? -1 : 1)))),
  );

  return (
    <Screen title={words.title}>
      <ItemList
        list={{ ...everyone, more: 'none', loadMore() {} }}
        header={
          <Stack gap="xs">
            <AppText color="quiet">{words.hint[role]}</AppText>
            {role === 'studio' && <CoverSettings />}
          </Stack>
        }
        empty={
          <EmptyState icon="heart-outline" {...words.none[role]}>
            <Button
              label={words.find[role]}
              onPress={() => navigation.popTo('Home', { screen: role === 'studio' ? 'Talent' : 'Jobs' })}
            />
            <InviteOthers />
          </EmptyState>
        }
        renderItem={(regular) => <RegularCard regular={regular} />}
      />
    </Screen>
  );
}
