import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field } from '@/components';

/** Which bookings of a series an edit or cancellation applies to. */
export type SeriesScope = 'single' | 'following';

interface SeriesScopeFieldProps {
  value: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

export function SeriesScopeField({ value, onChange }: SeriesScopeFieldProps): ReactElement {
  const { t } = useTranslation('series');
  return (
    <Field label={t('scope.label')}>
      <ChipGroup<SeriesScope>
        aria-label={t('scope.label')}
        options={[
          { value: 'single', label: t('scope.single') },
          { value: 'following', label: t('scope.following') },
        ]}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
