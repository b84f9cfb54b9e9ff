import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, spacing } from '@/constants/theme';

import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Flex';
import { Overlay } from '../layout/Overlay';

const MAX_HEIGHT_RATIO = 0.88;
/** Only a vertical drag moves the sheet. On Android it would otherwise cancel a sideways scroll. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-8, 8];

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

interface SheetProps extends SheetControlProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** A bottom sheet as tall as its content. It is mounted only while open or closing. */
export function Sheet(props: SheetProps): ReactElement | null {
  // The overlay is above every screen, so it would cover one that a tapped notification opens.
  const isOpen = useIsFocused() && props.isOpen;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return undefined;
    // A timer instead of the library's callback: a sheet closed before its first layout reports nothing.
    const timer = setTimeout(() => setIsMounted(false), durations.transition);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? <MountedSheet {...props} isOpen={isOpen} /> : null;
}

function MountedSheet({ isOpen, onClose, title, children, footer }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durations.transition });

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <Overlay aria-label={title} onRequestClose={onClose}>
      <View
        collapsable={false}
        aria-hidden={!isOpen}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        <Backdrop animatedIndex={animatedIndex} onPress={onClose} />
        <BottomSheet
          ref={sheetRef}
          animatedIndex={animatedIndex}
          activeOffsetY={DRAG_ACTIVATION_OFFSETS}
          enablePanDownToClose
          onClose={isOpen ? onClose : undefined}
          animationConfigs={animationConfigs}
          maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
          // By default the library groups the whole sheet into one adjustable element.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={Handle}
          backgroundComponent={Background}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <Row justify="space-between" style={styles.header}>
              <Text variant="heading" role="heading" numberOfLines={2}>
                {title}
              </Text>
              <IconButton
                icon="close"
                aria-label={t('close')}
                color="textSecondary"
                onPress={onClose}
              />
            </Row>
            {children}
            {footer}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

function Handle(): ReactElement {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function Background(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

interface BackdropProps {
  /** From -1 (closed) to 0 (open). */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

function Backdrop({ animatedIndex, onPress }: BackdropProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1]),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
      {/* Screen readers use the close button. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.overlay },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handleArea: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handle: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  header: { marginRight: -spacing.sm, marginBottom: -spacing.xs },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
});
