import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fonts, type ColorName, type TextVariant } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fonts;
  center?: boolean;
}

const DEFAULT_COLOR: Partial<Record<TextVariant, ColorName>> = { body: 'body', meta: 'muted', eyebrow: 'muted' };

export function Text({ variant = 'body', color, weight, center, style, ...rest }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles[variant],
        { color: colors[color ?? DEFAULT_COLOR[variant] ?? 'title'] },
        weight && { fontFamily: fonts[weight] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles((t) => ({ ...t.type, center: { textAlign: 'center' } }));
