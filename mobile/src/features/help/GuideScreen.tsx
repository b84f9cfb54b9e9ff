import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Column, EmptyState, IconTile, Row, Screen, Text } from '@/components';

import { GUIDES } from './guides';

export function GuideScreen(): ReactElement {
  const { t } = useTranslation('help');
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  const guide = GUIDES.find(({ id }) => id === guideId);

  if (!guide) {
    return (
      <Screen title={t('guideTitle')}>
        <EmptyState illustration="search" title={t('guideNotFound')} />
      </Screen>
    );
  }

  const { title, summary, steps, tip } = t(`guides.${guide.id}`, { returnObjects: true });
  return (
    <Screen title={t('guideTitle')}>
      <EmptyState compact illustration={guide.illustration} title={title} message={summary} />
      {steps.map((step, index) => (
        <Card key={step}>
          <Row gap="md" align="flex-start">
            <IconTile icon={guide.stepIcons[index] ?? 'arrow-forward'} />
            <Column gap="xxs" flex>
              <Text variant="overline" color="primary">
                {t('step', { number: index + 1 })}
              </Text>
              <Text>{step}</Text>
            </Column>
          </Row>
        </Card>
      ))}
      <Banner tone="success" icon="bulb-outline" title={t('tip')} message={tip} />
    </Screen>
  );
}
