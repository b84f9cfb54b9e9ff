import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import type { Court } from '@/api/types';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Text,
  useConfirmDiscard,
  useDiscardGuard,
  useErrorToast,
  useToast,
} from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useWrite } from '@/sync';

interface CourtOrderEditorProps {
  courts: readonly Court[];
  onClose: () => void;
}

export function CourtOrderEditor({ courts, onClose }: CourtOrderEditorProps): ReactElement {
  const { t } = useTranslation('courts');
  const api = useApi();
  const showToast = useToast();
  const showError = useErrorToast();
  const [orderedCourts, setOrderedCourts] = useState(courts);
  const isReordered = orderedCourts.some((court, index) => court.id !== courts[index]?.id);
  useDiscardGuard(isReordered);
  const confirmDiscard = useConfirmDiscard();
  const reorder = useWrite({
    mutationFn: (courtIds: string[]) => api.put('/courts/order', { body: { courtIds } }),
  });

  function moveCourt(court: Court, targetIndex: number): void {
    const otherCourts = orderedCourts.filter((candidate) => candidate !== court);
    setOrderedCourts([
      ...otherCourts.slice(0, targetIndex),
      court,
      ...otherCourts.slice(targetIndex),
    ]);
  }

  async function closeEditor(): Promise<void> {
    if (!isReordered || (await confirmDiscard())) onClose();
  }

  async function saveOrder(): Promise<void> {
    try {
      await reorder.mutateAsync(orderedCourts.map((court) => court.id));
      showToast({ message: t('order.saved') });
      onClose();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Screen
      title={t('order.title')}
      navigation="close"
      onNavigateBack={closeEditor}
      banner={<ConnectionBanner />}
      footer={<Button label={t('order.save')} loading={reorder.isPending} onPress={saveOrder} />}
    >
      <Text variant="secondary">{t('order.hint')}</Text>
      <ListGroup>
        {orderedCourts.map((court, index) => (
          <ListRow
            key={court.id}
            title={court.name}
            strong
            trailing={
              <Row>
                <IconButton
                  variant="tinted"
                  icon="arrow-up"
                  aria-label={t('order.moveUp', { name: court.name })}
                  disabled={index === 0}
                  onPress={() => moveCourt(court, index - 1)}
                />
                <IconButton
                  variant="tinted"
                  icon="arrow-down"
                  aria-label={t('order.moveDown', { name: court.name })}
                  disabled={index === orderedCourts.length - 1}
                  onPress={() => moveCourt(court, index + 1)}
                />
              </Row>
            }
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
