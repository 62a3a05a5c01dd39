import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
}

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  layout?: 'chips' | 'list';
}

/** One of a few options. */
export function Choice<Value extends string>(props: Props<Value>): ReactElement {
  const { options, value, onChange, layout = 'chips', ...field } = props;
  const styles = useStyles();
  const Item = layout === 'chips' ? Chip : ListOption;
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles[layout]}>
        {options.map(({ value: own, ...option }) => (
          <Item key={own} {...option} role="radio" selected={own === value} onPress={() => onChange(own)} />
        ))}
      </View>
    </Field>
  );
}

type ListOptionProps = Omit<Option<string>, 'value'> & { role: 'radio'; selected: boolean; onPress: () => void };

function ListOption({ label, hint, icon, role, selected, onPress }: ListOptionProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, selected && styles.on]}
    >
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {Boolean(hint) && <Text variant="meta">{hint}</Text>}
      </View>
      <Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles((t) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  list: { gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: t.colors.edge,
    backgroundColor: t.colors.card,
  },
  on: { borderColor: t.colors.accent, backgroundColor: t.tint('accent').fill },
  words: { flex: 1 },
}));
