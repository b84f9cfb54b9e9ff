import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Column, FormMoneyField, IconButton, Row, Text } from '@/components';
import { spacing } from '@/constants/theme';
import { formatMoney } from '@/utils/money';
import type { PriceQuote } from '@/utils/priceQuote';
import { formatTimeRange } from '@/utils/time';

import { getSlotInterval } from './bookingForm';
import type { BookingPrice } from './bookingPrice';
import type { BookingForm } from './useBookingForm';

interface PriceProps {
  editor: BookingForm;
  price: BookingPrice;
  quote: PriceQuote;
}

/** The live price with its breakdown, or the field for a manual one. */
export function PriceSummary({ editor }: { editor: BookingForm }): ReactElement | null {
  const { t } = useTranslation('bookingEditor');
  const [isOverrideRequested, setIsOverrideRequested] = useState(false);
  const { price, quote, droppedPriceCents, setManualPrice } = editor;
  if (!price || !quote) return null;

  return (
    <>
      {droppedPriceCents !== null && (
        <Banner
          variant="compact"
          tone="info"
          message={t('price.dropped', { price: formatMoney(droppedPriceCents) })}
          action={{ label: t('price.keep'), onPress: () => setManualPrice(droppedPriceCents) }}
        />
      )}
      {price.source === 'manual' ? (
        <ManualPriceField
          editor={editor}
          calculatedCents={quote.totalCents}
          autoFocus={isOverrideRequested}
          onBlur={() => setIsOverrideRequested(false)}
        />
      ) : (
        <PriceTotal
          editor={editor}
          price={price}
          quote={quote}
          onOverride={() => {
            setIsOverrideRequested(true);
            setManualPrice(price.cents);
          }}
        />
      )}
    </>
  );
}

interface ManualPriceFieldProps {
  editor: BookingForm;
  calculatedCents: number | null;
  autoFocus: boolean;
  onBlur: () => void;
}

function ManualPriceField({
  editor,
  calculatedCents,
  ...inputProps
}: ManualPriceFieldProps): ReactElement {
  const { t } = useTranslation('bookingEditor');
  return (
    <Row align="flex-start" gap="xs">
      <Column flex>
        <FormMoneyField
          {...inputProps}
          control={editor.form.control}
          name="manualPrice"
          label={t('price.label')}
          hint={
            calculatedCents === null
              ? t('price.requiredHint')
              : t('price.calculatedHint', { price: formatMoney(calculatedCents) })
          }
        />
      </Column>
      {calculatedCents !== null && (
        <Column style={styles.undoButton}>
          <IconButton
            icon="arrow-undo-outline"
            aria-label={t('price.useCalculated')}
            onPress={() => editor.setManualPrice(null)}
          />
        </Column>
      )}
    </Row>
  );
}

function PriceTotal({
  editor,
  price,
  quote,
  onOverride,
}: PriceProps & { onOverride: () => void }): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const { timezone } = editor.context.facility;
  // A stored price may come from earlier rules, which the current parts would not add up to.
  const parts = price.cents === quote.totalCents ? quote.parts : [];
  const lines = parts.map(({ start, end, pricePerHourCents }) =>
    t('price.part', {
      range: formatTimeRange(start, end, timezone),
      price: formatMoney(pricePerHourCents ?? 0),
    }),
  );
  const hasBreakdown = lines.length > 1;

  const interval = getSlotInterval(editor.values.slot);
  const range = interval ? formatTimeRange(interval.start, interval.end, timezone) : '';
  const isStoredManually = price.source === 'stored' && editor.baseBooking?.priceOverridden;
  const caption = lines[0] ?? (isStoredManually ? t('price.manual', { range }) : range);

  return (
    <Column gap="none">
      {hasBreakdown &&
        lines.map((line) => (
          <Text key={line} variant="secondary">
            {line}
          </Text>
        ))}
      <Row gap="none" style={styles.total}>
        <Text variant={hasBreakdown ? 'bodyStrong' : 'secondary'} style={styles.caption}>
          {hasBreakdown ? t('price.total') : caption}
        </Text>
        <Text variant="title" tabular aria-live="polite" style={styles.amount}>
          {formatMoney(price.cents ?? 0)}
        </Text>
        {editor.canOverridePrice && (
          <Column style={styles.editButton}>
            <IconButton
              icon="pencil"
              color="primary"
              aria-label={t('price.change')}
              onPress={onOverride}
            />
          </Column>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { minHeight: 36 },
  caption: { flex: 1 },
  amount: { flexShrink: 0, marginLeft: spacing.sm },
  editButton: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
  undoButton: { marginTop: 28, marginRight: -spacing.sm },
});
