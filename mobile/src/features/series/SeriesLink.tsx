import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';

export function SeriesLink({ seriesId }: { seriesId: string }): ReactElement {
  const { t } = useTranslation('series');
  return (
    <ListRow
      icon="repeat"
      title={t('link')}
      subtitle={t('linkHint')}
      onPress={() => router.push(`/series/${seriesId}`)}
    />
  );
}
