import { Icon, type IconName } from '../primitives/Icon';
import { Inline } from '../primitives/Layout';
import { Tappable } from '../primitives/Tappable';
import { AppText } from '../primitives/AppText';
import { FieldFrame, useFieldBox } from './FieldFrame';

type Props = {
  label: string;
  shown: string | null;
  placeholder: string;
  icon: IconName;
  onPress(): void;
  hint?: string;
  error?: string;
};

/** A field that opens a picker. */
export function PickerField({ label, shown, placeholder, icon, onPress, hint, error }: Props) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Tappable aria-label={`${label}: ${shown ?? placeholder}`} onPress={onPress} style={useFieldBox(error)}>
        <Inline>
          <AppText kind="input" color={shown ? 'ink' : 'quiet'} grow>
            {shown ?? placeholder}
          </AppText>
          <Icon name={icon} />
        </Inline>
      </Tappable>
    </FieldFrame>
  );
}
