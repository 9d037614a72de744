import { Linking } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Inline } from '@/components/primitives/Layout';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { settings } from '@/services/settings';

export function LegalLinks({ pages }: { pages: (keyof typeof settings.links)[] }) {
  const open = useAction((url: string) => Linking.openURL(url));
  return (
    <Inline wrap gap={null} style={{ justifyContent: 'center' }}>
      {pages.map((page) => (
        <Button
          key={page}
          look="bare"
          label={text.account.links[page]}
          onPress={() => open.run(settings.links[page])}
        />
      ))}
    </Inline>
  );
}
