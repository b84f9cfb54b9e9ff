import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Court } from '@/api/types';
import { Text } from '@/components';
import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { getSportLabel } from '@/utils/sports';

import { isCourtActive } from '../activeCourts';
import type { GridLayout } from './gridLayout';

interface CourtHeaderProps {
  courts: readonly Court[];
  layout: GridLayout;
  scrollX: SharedValue<number>;
}

export function CourtHeader({ courts, layout, scrollX }: CourtHeaderProps): ReactElement {
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={[styles.header, { paddingLeft: layout.timeColumnWidth }]}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.courts, followStyle]}>
          {courts.map((court) => (
            <CourtTitle key={court.id} court={court} width={layout.columnWidth} />
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

interface CourtTitleProps {
  court: Court;
  width: number;
}

const CourtTitle = memo(function CourtTitle({ court, width }: CourtTitleProps): ReactElement {
  const { t } = useTranslation('calendar');
  const [firstSport = '', ...otherSports] = court.sports;
  const sport = getSportLabel(firstSport);
  const extraCount = otherSports.length;
  const sportsText = extraCount > 0 ? t('moreSports', { sport, extraCount }) : sport;
  const isActive = isCourtActive(court);

  return (
    <View accessible style={[styles.court, { width }]}>
      <Text
        variant="label"
        color={isActive ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.name}
      >
        {court.name}
      </Text>
      <Text
        variant="micro"
        weight="regular"
        color="textSecondary"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.sports}
      >
        {isActive ? sportsText : t('inactiveCourt')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { borderBottomWidth: 2, borderBottomColor: colors.primary },
  viewport: { overflow: 'hidden' },
  courts: { flexDirection: 'row' },
  court: { justifyContent: 'center', paddingVertical: 7, paddingHorizontal: spacing.xs, gap: 1 },
  name: { lineHeight: 16 },
  sports: { fontSize: 10.5, letterSpacing: -0.1 },
});
