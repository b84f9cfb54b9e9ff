import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';

import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { useGoBack } from './useGoBack';
import { useHardwareBack } from './useHardwareBack';

export interface ScreenHeaderProps {
  title: string;
  navigation?: 'back' | 'close' | 'none';
  /** Replaces the default action of the back or close button, and of Android's back button. */
  onNavigateBack?: () => void;
  actions?: ReactNode;
  headerBorder?: boolean;
}

export function ScreenHeader({
  title,
  navigation = 'back',
  onNavigateBack,
  actions,
  headerBorder = true,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  useHardwareBack(onNavigateBack);

  return (
    <View style={[styles.header, headerBorder && styles.border, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {navigation !== 'none' && (
          <IconButton
            icon={navigation === 'back' ? 'chevron-back' : 'close'}
            aria-label={t(navigation)}
            onPress={onNavigateBack ?? goBack}
          />
        )}
        <Text
          role="heading"
          variant="heading"
          color="primaryDark"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={[styles.title, navigation === 'none' && styles.rootTitle]}
        >
          {title}
        </Text>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.card },
  border: { borderBottomWidth: 1, borderBottomColor: colors.border },
  bar: { height: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  title: { flex: 1, marginHorizontal: spacing.xs },
  rootTitle: { marginLeft: spacing.sm },
});
