import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { useAccount } from '@/features/account/use-account';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';

import { askToBeRegular } from '../regular-source';
import { useAddRegular, useRegularWith } from '../use-regulars';
import { RegularActions } from './RegularActions';

type Props = { otherId: string; name: string };

function AskButton({ studioId }: { studioId: string }) {
  const asking = useAction(() => askToBeRegular(studioId));
  return (
    <Stack gap="xs">
      <Button
        look="tinted"
        icon="heart-outline"
        label={text.regulars.ask}
        onPress={asking.run}
        busy={asking.busy}
      />
      <AppText kind="caption" color="quiet" centred>
        {text.regulars.askHint}
      </AppText>
    </Stack>
  );
}

function AddButton({ otherId, name }: Props) {
  const adding = useAddRegular(otherId, name);
  return (
    <Button
      look="tinted"
      icon="heart-outline"
      label={text.regulars.add}
      onPress={adding.run}
      busy={adding.busy}
    />
  );
}

/** Whether she is one of the studio's regulars, and the way to change that. For either side. */
export function RegularStatus({ otherId, name }: Props) {
  const { role } = useAccount();
  const regular = useRegularWith(otherId).data;
  if (regular === undefined) return null;
  if (!regular)
    return role === 'studio' ? <AddButton otherId={otherId} name={name} /> : <AskButton studioId={otherId} />;

  const isWaiting = regular.status === 'asked';
  return (
    <Inline wrap style={{ justifyContent: 'space-between' }}>
      <Tag
        tone={isWaiting ? 'info' : 'accent'}
        icon={isWaiting ? 'hourglass-outline' : 'heart'}
        label={text.regulars[isWaiting ? 'waiting' : 'isListed'][role]}
      />
      <RegularActions regular={regular} />
    </Inline>
  );
}
