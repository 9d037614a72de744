import { useState } from 'react';

import { Fact } from '@/components/patterns/Fact';
import { AppText } from '@/components/primitives/AppText';
import { Stack } from '@/components/primitives/Layout';
import type { Palette } from '@/constants/tokens';
import type { ClassSet } from '@/engine/classes';
import { useFormats } from '@/hooks/use-clock';

import { BRIEF, describeClasses, zoneNoteFor } from '../class-labels.logic';
import { AllDatesToggle } from './AllDatesToggle';

type Props = { title?: string; classes: ClassSet; zone: string; color?: keyof Palette };

/** A set of classes in words. Whatever is cut for length is one tap away. */
export function ClassSummary({ title, classes, zone, color = 'ink' }: Props) {
  const formats = useFormats();
  const [showsAll, setShowsAll] = useState(false);
  const brief = describeClasses(classes, formats, BRIEF).join('\n');
  const whole = describeClasses(classes, formats).join('\n');

  return (
    <Stack gap={null} testID="class-summary">
      {title ? (
        <AppText kind="strong" color={color}>
          {title}
        </AppText>
      ) : null}
      <AppText color="quiet">{showsAll ? whole : brief}</AppText>
      <Fact icon="globe-outline">{zoneNoteFor(classes, zone, formats)}</Fact>
      {brief !== whole && <AllDatesToggle value={showsAll} onChange={setShowsAll} />}
    </Stack>
  );
}
