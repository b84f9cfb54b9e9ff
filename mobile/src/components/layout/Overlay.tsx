import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  children: ReactNode;
  'aria-label': string;
  /** Called by Android's back button and by the screen reader's escape gesture. */
  onRequestClose: () => void;
}

/** Renders `children` above every screen and dismisses the keyboard. */
export function Overlay({
  children,
  'aria-label': ariaLabel,
  onRequestClose,
}: OverlayProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  // A collapsable view would have no native view to receive the escape gesture.
  const content = (
    <GestureHandlerRootView
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onRequestClose}
    >
      {children}
    </GestureHandlerRootView>
  );

  // An iOS view controller presents one modal at a time, so a Modal would fail to open over a
  // sheet or while another one is closing.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={ariaLabel}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
