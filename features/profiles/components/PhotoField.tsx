import { Avatar } from '@/components/primitives/Avatar';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { Inline } from '@/components/primitives/Layout';
import { useAction } from '@/hooks/use-action';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { pickPhoto } from '../photo-source';
import { usePickedPhoto } from '../picked-photo-store';

export function PhotoField({
  value,
  onChange,
  name,
  addLabel,
  isLogo = false,
}: FieldProps<string | null> & { name: string; addLabel: string; isLogo?: boolean }) {
  const pick = useAction(async () => {
    const picked = await pickPhoto(isLogo);
    if (!picked) return;
    usePickedPhoto.setState({ picked });
    onChange(picked.thumbnail);
  });
  return (
    <Inline wrap gap="md">
      <Avatar name={name} image={value} size={72} isLogo={isLogo} />
      <Button
        look="tinted"
        label={value ? text.common.change : addLabel}
        onPress={pick.run}
        busy={pick.busy}
      />
      {value ? (
        <IconButton icon="trash-outline" label={text.common.removePicture} onPress={() => onChange(null)} />
      ) : null}
    </Inline>
  );
}
