import { useId, useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { space } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/theme';
import { Field, FieldBox, type FieldProps } from './Field';
import type { IconName } from './Icon';

/** Makes a browser's field grow with its text, as a phone's does by itself. */
export const GROWING = { fieldSizing: 'content' } as TextStyle;

export interface InputProps extends FieldProps, TextInputProps {
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function Input({ label, hideLabel, hint, error, icon, style, ...rest }: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const described = { 'aria-invalid': Boolean(error), 'aria-describedby': error || hint ? noteId : undefined };
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} noteId={noteId}>
      <FieldBox icon={icon} focused={focused} invalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...described}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            rest.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            rest.onBlur?.(event);
          }}
          style={[styles.input, rest.multiline && styles.multiline, style]}
        />
      </FieldBox>
    </Field>
  );
}

const useStyles = makeStyles((t) => ({
  input: {
    ...t.type.field,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    color: t.colors.title,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { ...GROWING, minHeight: 96, maxHeight: 240, textAlignVertical: 'top' },
}));
