import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Inline } from '../primitives/Layout';

/** Fields side by side, or stacked when large text leaves no room. */
export function FieldPair({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <Inline wrap style={{ alignItems: 'flex-start', flexShrink: 1, flexGrow: 1 }}>
      {Children.map(children, (field) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale }}>{field}</View>
      ))}
    </Inline>
  );
}
