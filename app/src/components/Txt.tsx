import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typeStyles } from '../theme/type';

export type TxtProps = TextProps & { kind?: keyof typeof typeStyles; color?: string; centred?: boolean };

export function Txt({ kind = 'body', color, centred, style, ...text }: TxtProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...text}
      style={[typeStyles[kind], color !== undefined && { color }, centred && { textAlign: 'center' }, style]}
    />
  );
}
