import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow, Section, Text } from '@/components';
import { formatBookingCount } from '@/features/reports/reportFormats';

import { formatPartPeriod, type ExportPart } from './exportPeriod';

/** What a history that fits in one workbook will contain. */
export function ExportContents({ part }: { part: ExportPart }): ReactElement {
  const { t } = useTranslation('export');
  return (
    <Section title={t('contents.title')}>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={formatBookingCount(part.bookingCount)}
          subtitle={t('contents.bookings', { period: formatPartPeriod(part) })}
        />
        <ListRow
          icon="people-outline"
          title={t('contents.customers')}
          subtitle={t('contents.customersDetail')}
        />
        <ListRow
          icon="pricetag-outline"
          title={t('contents.facility')}
          subtitle={t('contents.facilityDetail')}
        />
      </ListGroup>
    </Section>
  );
}

interface ExportPartListProps {
  parts: readonly ExportPart[];
  exportedParts: readonly ExportPart[];
  disabled: boolean;
  onExport: (part: ExportPart, partNumber: number) => void;
}

/** The workbooks of a history that does not fit in one. */
export function ExportPartList({
  parts,
  exportedParts,
  disabled,
  onExport,
}: ExportPartListProps): ReactElement {
  const { t } = useTranslation('export');
  return (
    <Section title={t('parts.title')}>
      <Text variant="secondary">{t('parts.explanation', { count: parts.length })}</Text>
      <ListGroup>
        {parts.map((part, index) => {
          const number = index + 1;
          const isExported = exportedParts.some(
            ({ from, to }) => from === part.from && to === part.to,
          );
          return (
            <ListRow
              key={number}
              icon="document-text-outline"
              title={t(isExported ? 'parts.exportedName' : 'parts.name', { number })}
              subtitle={`${formatPartPeriod(part)}\n${formatBookingCount(part.bookingCount)}`}
              trailing={<Icon name={isExported ? 'checkmark-circle' : 'share-outline'} size={22} />}
              chevron={false}
              disabled={disabled}
              onPress={() => onExport(part, number)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
