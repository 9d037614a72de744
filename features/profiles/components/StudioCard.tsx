import { Fact } from '@/components/patterns/Fact';
import { Avatar } from '@/components/primitives/Avatar';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { text } from '@/localization';

import { apparatusLabel } from '../apparatus.logic';
import type { Studio } from '../studio.collection';

export function StudioCard({ studio, where, onPress }: { studio: Studio; where: string; onPress(): void }) {
  return (
    <Card onPress={onPress}>
      <Inline gap="md">
        <Avatar isLogo name={studio.name} image={studio.logoUrl} />
        <Caption title={studio.name} detail={where} />
      </Inline>
      <Fact icon="business-outline">{studio.sites.length > 1 && text.sites.count(studio.sites.length)}</Fact>
      <Fact icon="barbell-outline">{apparatusLabel(studio.apparatus)}</Fact>
    </Card>
  );
}
