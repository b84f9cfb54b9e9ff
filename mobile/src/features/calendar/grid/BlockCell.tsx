import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Block } from '@/api/types';
import { Touchable } from '@/components';
import { colors } from '@/constants/theme';
import { toInterval } from '@/utils/interval';
import { formatTimeRange } from '@/utils/time';

import { type CellProps, cellStyles, countCellLines, getCellFrame, getCellTextWidth } from './cell';
import { CellText } from './CellText';
import { shortenWords } from './shortenWords';

const STRIPE_WIDTH = 6;
const STRIPE_SPACING = 17;
const MAX_REASON_LINES = 4;

interface BlockCellProps extends CellProps {
  block: Block;
  onRemove: (block: Block) => void;
}

export function BlockCell({
  court,
  layout,
  timezone,
  block,
  onRemove,
}: BlockCellProps): ReactElement {
  const { t } = useTranslation('blocks');
  const interval = toInterval(block);
  const frame = getCellFrame(layout, interval);
  const visibleRange = formatTimeRange(
    Math.max(interval.start, layout.start),
    Math.min(interval.end, layout.end),
    timezone,
  );
  const openEditor = (): void => router.push(`/blocks/${block.id}`);
  // Removing a closure's block cannot be undone, so it takes a deliberate tap in the editor.
  const removeBlock = block.closureId ? openEditor : (): void => onRemove(block);

  return (
    <Touchable
      aria-label={[t('blocked'), court.name, visibleRange, block.reason].filter(Boolean).join(', ')}
      accessibilityHint={t('hint')}
      accessibilityActions={[{ name: 'unblock', label: t('unblockAction') }]}
      onAccessibilityAction={removeBlock}
      onLongPress={removeBlock}
      onPress={openEditor}
      style={[cellStyles.cell, styles.block, frame]}
    >
      <Stripes width={layout.columnWidth} height={frame.height} />
      {block.reason ? (
        <CellText
          isTitle
          tone="neutral"
          numberOfLines={Math.min(countCellLines(layout, frame) - 1, MAX_REASON_LINES)}
        >
          {shortenWords(block.reason, getCellTextWidth(layout))}
        </CellText>
      ) : null}
      <CellText tone="neutral">{t('blocked')}</CellText>
    </Touchable>
  );
}

/** Diagonal lines. They are one path, because iOS ignores a pattern's `patternTransform`. */
function Stripes({ width, height }: { width: number; height: number }): ReactElement {
  const stripeCount = Math.ceil((width + height) / STRIPE_SPACING) + 1;
  const run = width + 2 * STRIPE_WIDTH;
  const path = Array.from(
    { length: stripeCount },
    (_, index) => `M${-STRIPE_WIDTH} ${index * STRIPE_SPACING}l${run} ${-run}`,
  ).join('');

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path d={path} stroke={colors.border} strokeWidth={STRIPE_WIDTH} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.input },
});
