import { Children, type ReactElement, type ReactNode } from 'react';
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

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/** Left alone, an Arabic or Hebrew name draws the number after it into its own direction: "±8 m" becomes "8± … m". */
function keepFactsApart(children: ReactNode): ReactNode {
  const parts = [children].flat();
  if (!parts.some((part) => typeof part === 'string' && RIGHT_TO_LEFT.test(part))) return children;
  return Children.map(children, (part) => (typeof part === 'string' ? part.replaceAll(' · ', ' · \u200e') : part));
}

export function Text({ variant = 'body', color, weight, center, style, children, ...rest }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color ?? DEFAULT_COLOR[variant] ?? 'title'] },
        weight && { fontFamily: fonts[weight] },
        center && styles.center,
        style,
      ]}
    >
      {keepFactsApart(children)}
    </NativeText>
  );
}

const useStyles = makeStyles((t) => ({
  ...t.type,
  // A browser would not shrink it below its longest word.
  text: { minWidth: 0 },
  center: { textAlign: 'center' },
}));
