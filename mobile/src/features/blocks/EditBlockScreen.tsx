import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';
import { useCachedBlock } from '@/sync';
import { toInterval } from '@/utils/interval';

import { BlockEditor } from './BlockEditor';

export function EditBlockScreen(): ReactElement {
  const { t } = useTranslation('blocks');
  const { id } = useLocalSearchParams<{ id: string }>();
  // The form outlives the cached row, which goes away as soon as the block is removed.
  const [block] = useState(useCachedBlock(id));

  if (!block) {
    return (
      <Screen title={t('editTitle')} navigation="close">
        <EmptyState illustration="done" title={t('missing.title')} message={t('missing.message')} />
      </Screen>
    );
  }
  return <BlockEditor block={block} courtId={block.courtId} interval={toInterval(block)} />;
}
