import { Image } from 'expo-image';
import { View } from 'react-native';

import { PALETTES } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './AppText';
import { Icon } from './Icon';

export const initialsOf = (name: string) =>
  name
    .split(/[\s&+,(]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

type Props = { name: string; image?: string | null; size?: number; isLogo?: boolean };

/** A logo is shown whole, on the white that it was most likely drawn for. */
export function Avatar({ name, image, size = 48, isLogo }: Props) {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: isLogo ? size / 4 : size / 2 };

  if (image)
    return (
      <Image
        source={{ uri: image }}
        style={[shape, { backgroundColor: PALETTES.light.card }]}
        contentFit={isLogo ? 'contain' : 'cover'}
        cachePolicy="memory"
        accessibilityLabel=""
        aria-hidden
      />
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
