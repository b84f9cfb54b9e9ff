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
        <Row align="flex-start" gap="xs">
          <Column flex>
            <FormMoneyField
              control={editor.form.control}
              name="manualPrice"
              label={t('price.label')}
              hint={
                quote.totalCents === null
                  ? t('price.requiredHint')
                  : t('price.calculatedHint', { price: formatMoney(quote.totalCents) })
              }
              autoFocus={isOverrideRequested}
              onBlur={() => setIsOverrideRequested(false)}
            />
          </Column>
          {quote.totalCents !== null && (
            <Column style={styles.undoButton}>
              <IconButton
                icon="arrow-undo-outline"
                aria-label={t('price.useCalculated')}
                onPress={() => setManualPrice(null)}
              />
            </Column>
          )}
        </Row>
      ) : (
        <Row gap="none" style={styles.total}>
          <PriceBreakdown editor={editor} price={price} quote={quote} />
          <Text variant="title" tabular aria-live="polite" style={styles.amount}>
            {formatMoney(price.cents ?? 0)}
          </Text>
          {editor.canOverridePrice && (
            <Column style={styles.editButton}>
              <IconButton
                icon="pencil"
                color="primary"
                aria-label={t('price.change')}
                onPress={() => {
                  setIsOverrideRequested(true);
                  setManualPrice(price.cents);
                }}
              />
            </Column>
          )}
        </Row>
      )}
    </>
  );
}

interface PriceBreakdownProps {
  editor: BookingForm;
  price: BookingPrice;
  quote: PriceQuote;
}

function PriceBreakdown({ editor, price, quote }: PriceBreakdownProps): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const { timezone } = editor.context.facility;

  function listLines(): string[] {
    // A stored price may come from earlier rules, which the current parts would not add up to.
    if (price.cents === quote.totalCents) {
      return quote.parts.map(({ start, end, pricePerHourCents }) =>
        t('price.part', {
          range: formatTimeRange(start, end, timezone),
          price: formatMoney(pricePerHourCents ?? 0),
        }),
      );
    }
    const interval = getSlotInterval(editor.values.slot);
    const range = interval ? formatTimeRange(interval.start, interval.end, timezone) : '';
    const isManual = price.source === 'stored' && editor.baseBooking?.priceOverridden;
    return [isManual ? t('price.manual', { range }) : range];
  }

  return (
    <Column flex gap="none">
      {listLines().map((line) => (
        <Text key={line} variant="secondary">
          {line}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { minHeight: 36 },
  amount: { flexShrink: 0, marginLeft: spacing.sm },
  editButton: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
  undoButton: { marginTop: 28, marginRight: -spacing.sm },
});
