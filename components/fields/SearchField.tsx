import { StyleSheet, TextInput, View } from 'react-native';

import { CORNER, SPACE, TOUCH_TARGET, TYPE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { useFieldBox } from './FieldFrame';

const MAX_LENGTH = 80;

/** A search box, as low as a chip, so that it leaves the screen to the results. */
export function SearchField({ label, value, onChange }: FieldProps<string> & { label: string }) {
  const palette = usePalette();
  const { paddingHorizontal, ...box } = useFieldBox();

  return (
    <View style={styles.whole}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.quiet}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        style={[box, TYPE.input, styles.input, { color: palette.ink }, value !== '' && styles.besideClear]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" label={text.filters.clearSearch} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, justifyContent: 'center' },
  input: { minHeight: TOUCH_TARGET, paddingLeft: 36, paddingRight: SPACE.md, borderRadius: CORNER.pill },
  besideClear: { paddingRight: TOUCH_TARGET },
  icon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
