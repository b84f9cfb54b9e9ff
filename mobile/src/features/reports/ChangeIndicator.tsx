import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Icon, Row, Text } from '@/components';

import type { Change } from './reportChanges';

const ICONS = { up: 'trending-up', down: 'trending-down', unchanged: 'remove' } as const;
const TONES = { up: 'success', down: 'danger', unchanged: 'neutral' } as const;

/** For a green surface. */
export function ChangeBadge({ change }: { change: Change }): ReactElement {
  return (
    <View accessible role="img" aria-label={change.spokenText}>
      <Badge tone="inverse" icon={ICONS[change.direction]} label={change.text} />
    </View>
  );
}

/** For a white surface whose own label includes `change.spokenText`. */
export function ChangeCaption({ change }: { change: Change }): ReactElement {
  const tone = TONES[change.direction];
  return (
    <Row gap="xs">
      <Icon name={ICONS[change.direction]} size={13} tone={tone} />
      <Text variant="caption" weight="semibold" tone={tone}>
        {change.text}
      </Text>
    </Row>
  );
}
