import { useState, type ReactElement } from 'react';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import type { DateFieldProps } from './DateField.types';
import { Field, FieldBox } from './Field';

export function DateField({ value, onChange, onSubmitEditing, ...field }: DateFieldProps): ReactElement {
  const { colors, type, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field}>
      <FieldBox icon="calendar-outline" focused={focused} invalid={Boolean(field.error)}>
        <input
          type="date"
          max="9999-12-31"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onKeyDown={(event) => event.key === 'Enter' && onSubmitEditing?.()}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            ...type.field,
            flex: 1,
            minWidth: 0,
            padding: `0 ${space.md}px`,
            border: 0,
            outline: 0,
            background: 'none',
            color: colors.title,
            colorScheme: scheme,
          }}
        />
      </FieldBox>
    </Field>
  );
}
