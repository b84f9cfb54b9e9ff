import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, FAB_CLEARANCE, spacing, TAB_BAR_HEIGHT } from '@/constants/theme';

import { useToastClearance } from '../feedback/Toast';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/** Room for a field's error message between the focused input and the keyboard. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Full-width strip below the header. */
  banner?: ReactNode;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  scrollable?: boolean;
  padded?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => unknown;
}

export function Screen({
  children,
  banner,
  footer,
  fab,
  scrollable = true,
  padded = true,
  onRefresh,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const hasTabBar = !footer && headerProps.navigation === 'none';
  useToastClearance(
    (hasTabBar ? TAB_BAR_HEIGHT : footerHeight) + (fab ? FAB_CLEARANCE - spacing.lg : 0),
  );

  const contentBottomPadding = fab ? FAB_CLEARANCE : spacing.lg;
  // A footer or the tab bar already covers the safe area.
  const bottomInset = footer || hasTabBar ? 0 : insets.bottom;

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {banner}
      <View style={styles.body}>
        {scrollable ? (
          <KeyboardAwareScrollView
            style={styles.body}
            contentContainerStyle={[
              styles.scrollContent,
              padded && styles.padded,
              { paddingBottom: contentBottomPadding + bottomInset },
            ]}
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            // Lets a hardware keyboard scroll a screen that has no controls.
            tabIndex={0}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  {...refreshControl}
                  tintColor={colors.primary}
                  colors={[colors.primary]}
                />
              )
            }
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          // A list below a search field then ends above the keyboard.
          <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.body}>
            <View style={[styles.body, padded && styles.padded, { paddingBottom: bottomInset }]}>
              {children}
            </View>
          </KeyboardAvoidingView>
        )}
        {fab ? <View style={[styles.fabLayer, { bottom: bottomInset }]}>{fab}</View> : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
            onLayout={(event) =>
              setMeasuredFooterHeight(event.nativeEvent.layout.height - insets.bottom)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  fabLayer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  scrollContent: { flexGrow: 1 },
  padded: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg, gap: spacing.md },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
