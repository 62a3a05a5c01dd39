import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/layout';
import { useTheme } from '@/hooks/theme';
import type { OverlayProps } from './Overlay.types';

export function Overlay({ visible, label, placement, onClose, onClosed, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const slides = placement === 'bottom' && !reducedMotion;
  return (
    <Modal
      isVisible={visible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onClosed}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onClose}
        behavior="padding"
        style={[styles.frame, styles[placement], { paddingTop: top + space.section }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: space.gutter },
});
