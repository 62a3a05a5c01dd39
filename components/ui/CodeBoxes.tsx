import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';
import { Field } from './Field';
import { Text } from './Text';

const LENGTH = 6;

interface Props {
  value: string;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
  label?: string;
  error?: string;
  disabled?: boolean;
}

/** Six boxes under one unseen field, so that paste and autofill work. */
export function CodeBoxes({
  value,
  onChange,
  onComplete,
  label = '6-digit code',
  error,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const change = (typed: string): void => {
    const code = typed.normalize('NFKC').replace(/\D/g, '').slice(0, LENGTH);
    if (disabled || code === value) return;
    onChange(code);
    if (code.length === LENGTH) onComplete(code);
  };
  return (
    <Field label={label} hideLabel error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: LENGTH }, (_, at) => (
            <View
              key={at}
              style={[
                styles.box,
                at < value.length && styles.filled,
                Boolean(error) && styles.wrong,
                at === value.length && styles.current,
              ]}
            >
              <Text variant="code" maxFontSizeMultiplier={1.3}>
                {value[at]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={change}
          onSubmitEditing={() => value.length === LENGTH && !disabled && onComplete(value)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = makeStyles((t) => ({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.input,
    borderColor: t.colors.fieldEdge,
    backgroundColor: t.colors.field,
  },
  current: { borderColor: t.colors.accent, backgroundColor: t.tint('accent').fill },
  filled: { borderColor: t.colors.success, backgroundColor: t.tint('success').fill },
  wrong: { borderColor: t.colors.danger },
  // iOS sends no touches, and so no paste menu, to a view with less opacity than this.
  input: { ...t.type.field, opacity: 0.02, color: 'transparent' },
}));
