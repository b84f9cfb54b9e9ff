import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, spacing } from '@/constants/theme';

import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Flex';
import { Overlay } from '../layout/Overlay';

const MAX_HEIGHT_RATIO = 0.88;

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
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return undefined;
    // A timer instead of the library's callback: a sheet closed before its first layout reports nothing.
    const timer = setTimeout(() => setIsMounted(false), durations.transition);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? <MountedSheet {...props} /> : null;
}

function MountedSheet({ isOpen, onClose, title, children, footer }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durations.transition });

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <Overlay aria-label={title} onRequestClose={onClose}>
      <View aria-hidden={!isOpen} style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
        <BottomSheet
          ref={sheetRef}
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
          backdropComponent={(backdropProps) => <Backdrop {...backdropProps} onPress={onClose} />}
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

function Backdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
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
