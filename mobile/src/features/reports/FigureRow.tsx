import type { ReactElement, ReactNode } from 'react';

import { Column, Row, Text } from '@/components';

interface FigureRowProps {
  title: string;
  detail: string;
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** One line of a ranking or breakdown inside a `ReportCard`. */
export function FigureRow({
  title,
  detail,
  value,
  leading,
  trailing,
}: FigureRowProps): ReactElement {
  return (
    <Row gap="md">
      {leading}
      <Column gap="none" flex={1}>
        <Text weight="medium" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </Column>
      {value ? (
        <Text variant="bodyStrong" tabular>
          {value}
        </Text>
      ) : null}
      {trailing}
    </Row>
  );
}
