import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { palette, textStyles, typeface, type Tone } from '../../lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  strong?: boolean;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  strong,
  centred,
  style,
  ...text
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[
        textStyles[variant],
        { color: palette[tone] },
        strong && { fontFamily: typeface.strong },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
