import { Callout } from '@/components/patterns/Callout';
import { AppText } from '@/components/primitives/AppText';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { useFormats, useToday } from '@/hooks/use-clock';
import { text } from '@/localization';

import { describePaper, hasExpired, papersOf } from '../papers.logic';
import type { Resume } from '../resume.collection';

/** Shows nothing if she has given no dates. */
export function Papers({ resume }: { resume: Resume }) {
  const formats = useFormats();
  const today = useToday();
  const papers = papersOf(resume);
  if (papers.length === 0) return null;

  return (
    <Stack gap="xs" testID="papers">
      <Inline wrap gap="xs">
        {papers.map((paper, index) => (
          <Tag
            key={index}
            {...(hasExpired(paper, today)
              ? { tone: 'warning', icon: 'warning' }
              : { icon: 'document-text-outline' })}
            label={describePaper(paper, today, formats)}
          />
        ))}
      </Inline>
      <AppText kind="caption" color="quiet">
        {text.papers.ownWord}
      </AppText>
    </Stack>
  );
}

/** Warns of the papers that end before `lastDate`. */
export function PapersWarning({ resume, lastDate }: { resume: Resume; lastDate: string }) {
  const formats = useFormats();
  const today = useToday();
  const ending = papersOf(resume).filter((paper) => hasExpired(paper, lastDate));
  if (ending.length === 0) return null;

  const papers = ending.map((paper) => describePaper(paper, today, formats));
  return <Callout tone="warning" icon="warning" message={text.papers.endsEarly(papers)} />;
}
