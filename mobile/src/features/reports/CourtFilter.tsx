import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Court } from '@/api/types';
import { Chip, OptionSheet, useDisclosure } from '@/components';
import { useFacilityConfig } from '@/sync';

const ALL_COURTS = 'all';

interface CourtFilterProps {
  courtId: string | null;
  onChange: (courtId: string | null) => void;
}

/** Lists inactive and deleted courts too, because they keep their past revenue. */
export function CourtFilter({ courtId, onChange }: CourtFilterProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const { courts } = useFacilityConfig();
  const { isOpen, open, close } = useDisclosure();
  if (courts.length < 2) return null;

  function describeCourt(court: Court): string | undefined {
    if (court.deletedAt) return t('courtFilter.deleted');
    return court.active ? undefined : t('courtFilter.inactive');
  }

  const selectedCourt = courts.find((court) => court.id === courtId);
  const courtOptions = [...courts]
    .sort((left, right) => Number(right.active) - Number(left.active))
    .map((court) => ({ value: court.id, label: court.name, description: describeCourt(court) }));

  return (
    <>
      <Chip
        label={selectedCourt?.name ?? t('courtFilter.chip')}
        aria-label={t('courtFilter.label', {
          name: selectedCourt?.name ?? t('courtFilter.allShort'),
        })}
        selected={selectedCourt !== undefined}
        trailingIcon="chevron-down"
        onPress={open}
        style={styles.chip}
      />
      <OptionSheet
        title={t('courtFilter.title')}
        isOpen={isOpen}
        onClose={close}
        options={[{ value: ALL_COURTS, label: t('courtFilter.all') }, ...courtOptions]}
        value={courtId ?? ALL_COURTS}
        onSelect={(value) => onChange(value === ALL_COURTS ? null : value)}
      />
    </>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '42%' } });
