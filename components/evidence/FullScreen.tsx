import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space, TOUCH } from '@/constants/theme';
import { makeStyles } from '@/hooks/theme';

interface Props {
  label: string;
  title: string;
  /** Opposite the close button. */
  corner?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A black page over everything, for the camera and for a photo at full size. */
export function FullScreen({ label, title, corner, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal aria-label={label} statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.page, { paddingTop: top }]}>
        <View style={styles.bar}>
          <IconButton icon="close" label={`Close the ${label.toLowerCase()}`} variant="glass" round onPress={onClose} />
          <Text role="status" variant="label" color="onColor" center numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <View style={styles.corner}>{corner}</View>
        </View>
        {children}
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((t) => ({
  page: { flex: 1, backgroundColor: t.colors.black },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
  corner: { width: TOUCH },
}));
