import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Screen } from '@/components/patterns/Screen';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { ReportButton } from '@/features/safety/components/ReportButton';
import { unblockUser } from '@/features/safety/safety-source';
import type { Block } from '@/features/safety/safety.collection';
import { useMyBlocks } from '@/features/safety/use-blocks';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';

function BlockedUser({ block }: { block: Block }) {
  const unblock = useAction(() => unblockUser(block));
  return (
    <Card>
      <Inline>
        <Caption title={block.blockedName || text.common.deletedUser} />
        <Button look="tinted" label={text.safety.unblock} onPress={unblock.run} busy={unblock.busy} />
      </Inline>
      <ReportButton otherId={block.blockedId} />
    </Card>
  );
}

export function BlockedUsersScreen() {
  return (
    <Screen title={text.safety.blockedUsers}>
      <ItemList
        list={useMyBlocks()}
        empty={<EmptyState icon="ban-outline" {...text.safety.noBlocks} />}
        renderItem={(block) => <BlockedUser block={block} />}
      />
    </Screen>
  );
}
