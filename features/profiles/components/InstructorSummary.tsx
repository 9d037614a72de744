import { Fact } from '@/components/patterns/Fact';
import { Avatar } from '@/components/primitives/Avatar';
import { Caption } from '@/components/primitives/Caption';
import { Inline, Stack } from '@/components/primitives/Layout';
import { placeLabel, type Place } from '@/features/places/place.logic';
import { text } from '@/localization';

import { apparatusLabel } from '../apparatus.logic';
import type { ResumeSummary } from '../resume.logic';

export function InstructorSummary({
  resume,
  describePlace = placeLabel,
}: {
  resume: ResumeSummary;
  describePlace?(place: Place): string;
}) {
  return (
    <Stack gap="sm">
      <Inline gap="md">
        <Avatar name={resume.displayName} image={resume.photoUrl} />
        <Caption title={resume.displayName} detail={resume.headline} />
      </Inline>
      <Stack gap="xs">
        <Fact icon="location-outline">{resume.place && describePlace(resume.place)}</Fact>
        <Fact icon="barbell-outline">
          {[
            apparatusLabel(resume.apparatus),
            resume.yearsTeaching !== null && text.resumes.years(resume.yearsTeaching),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Fact>
      </Stack>
    </Stack>
  );
}
