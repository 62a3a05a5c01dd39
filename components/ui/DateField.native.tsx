import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import type { DateFieldProps } from './DateField.types';
import { Field, FieldBox } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The picker works in instants. Local noon stands for a calendar day, clear of clock changes.
const toNoon = (day: string): Date => new Date(`${day}T12:00:00`);
const toDay = (date: Date): string =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const { scheme } = useTheme();
  const [open, setOpen] = useState(false);
  const shown = value ? toNoon(value).toLocaleDateString(undefined, { dateStyle: 'medium' }) : 'Choose a date';
  const toggle = (): void => {
    Keyboard.dismiss();
    // The iOS calendar opens with today selected, and reports no tap on the selected day.
    if (!value && Platform.OS === 'ios') onChange(toDay(new Date()));
    setOpen(!open);
  };
  return (
    <Field {...field}>
      <Touchable label={`${field.label}: ${shown}`} onPress={toggle}>
        <FieldBox icon="calendar-outline" focused={open} invalid={Boolean(field.error)}>
          <Text variant="field" color={value ? 'title' : 'muted'} style={styles.value}>
            {shown}
          </Text>
        </FieldBox>
      </Touchable>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={scheme}
          value={value ? toNoon(value) : new Date()}
          onChange={(event, date) => {
            setOpen(false);
            if (event.type === 'set' && date) onChange(toDay(date));
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, alignSelf: 'center', padding: space.md } });
