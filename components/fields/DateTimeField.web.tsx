import { type ComponentProps, useState } from 'react';
import { useColorScheme } from 'react-native';

import { TYPE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import type { WhenFieldProps } from './DateTimeField';
import { FieldFrame, useFieldBox } from './FieldFrame';

export function DateTimeField({ mode, label, value, onChange, error }: WhenFieldProps) {
  const { paddingHorizontal, ...box } = useFieldBox(error);
  const look = {
    color: usePalette().ink,
    colorScheme: useColorScheme(),
    font: `${TYPE.input.fontSize}px Roboto, system-ui, sans-serif`,
  };
  const style = {
    ...box,
    ...look,
    paddingInline: paddingHorizontal,
    borderStyle: 'solid',
    boxSizing: 'border-box',
    width: '100%',
  };
  // The browser reports a half-typed value as empty, and putting the old one back would undo the typing.
  const [incomplete, setIncomplete] = useState(false);
  return (
    <FieldFrame label={label} error={error}>
      <input
        type={mode}
        aria-label={label}
        value={incomplete ? '' : (value ?? '')}
        onChange={({ target }) => {
          setIncomplete(!target.value);
          if (target.value) onChange(target.value);
        }}
        onBlur={() => setIncomplete(false)}
        style={style as ComponentProps<'input'>['style']}
      />
    </FieldFrame>
  );
}
