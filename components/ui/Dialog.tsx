import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, type Tone } from '@/constants/theme';
import { useIsCramped } from '@/hooks/cramped';
import { makeStyles } from '@/hooks/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { TONE_ICON } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  loading?: boolean;
  confirmDisabled?: boolean;
  children?: ReactNode;
}

export function Dialog(props: Props): ReactElement {
  const { visible, title, message, icon, tone = 'accent', cancelLabel = 'Cancel', onCancel, children } = props;
  const styles = useStyles();
  const cramped = useIsCramped();
  return (
    <Overlay visible={visible} label={title} placement="center" onClose={onCancel}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        {!cramped && (
          <View style={styles.icon}>
            <IconTile icon={icon ?? TONE_ICON[tone]} tone={tone} size={56} />
          </View>
        )}
        <Text role="heading" aria-level={2} variant="dialogTitle" center>
          {title}
        </Text>
        {Boolean(message) && <Text center>{message}</Text>}
        {children}
        <View style={styles.buttons}>
          <Button label={cancelLabel} variant="outline" onPress={onCancel} style={styles.button} />
          <Button
            label={props.confirmLabel}
            variant={tone === 'danger' ? 'danger' : 'primary'}
            onPress={props.onConfirm}
            loading={props.loading}
            disabled={props.confirmDisabled}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles((t) => ({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: t.colors.edge,
    backgroundColor: t.colors.card,
  },
  content: { padding: space.gutter, gap: space.md },
  icon: { alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.md, marginTop: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
