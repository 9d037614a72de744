import { Image } from 'expo-image';
import { View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

import { Icon } from './Icon';
import { AppText } from './AppText';

export const initialsOf = (name: string) =>
  name
    .split(/[\s&+,(]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

export function Avatar({ name, image, size = 48 }: { name: string; image?: string | null; size?: number }) {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (image)
    return (
      <Image source={{ uri: image }} style={shape} cachePolicy="memory" accessibilityLabel="" aria-hidden />
    );
  return (
    <View
      aria-hidden
      style={[shape, { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.accentTint }]}
    >
      {name ? (
        <AppText kind={size > 60 ? 'display' : 'strong'} color="accent" allowFontScaling={false}>
          {initialsOf(name)}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="accent" />
      )}
    </View>
  );
}
