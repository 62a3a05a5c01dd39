import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint beneath. */
export function Field(props: FieldProps & { noteId?: string; children: ReactNode }): ReactElement {
  const { label, hideLabel, hint, error, noteId, children } = props;
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="meta" weight="medium" color="body">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error || hint) && (
        <Text id={noteId} variant="meta" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

interface BoxProps {
  icon?: IconName;
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

/** The outlined box of a text or date field. */
export function FieldBox({ icon, focused, invalid, children }: BoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={16} color="accent" />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    minHeight: 50,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: t.colors.fieldEdge,
    backgroundColor: t.colors.field,
  },
  focused: { borderColor: t.colors.focus, boxShadow: `0 0 0 1px ${t.colors.focus}` },
  invalid: { borderColor: t.colors.danger },
  disc: {
    width: 30,
    height: 30,
    marginTop: 9,
    marginLeft: space.sm + 2,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: t.tint('accent').fill,
  },
}));
