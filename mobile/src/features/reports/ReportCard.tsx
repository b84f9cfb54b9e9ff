import type { ReactElement, ReactNode } from 'react';

import { Card, Column, Row, Text } from '@/components';

interface ReportCardProps {
  title: string;
  explanation: string;
  /** Shown beside the title. */
  total?: string;
  children: ReactNode;
}

export function ReportCard({ title, explanation, total, children }: ReportCardProps): ReactElement {
  return (
    <Card>
      <Column gap="xxs">
        <Row justify="space-between" wrap>
          <Text variant="bodyStrong" role="heading">
            {title}
          </Text>
          {total ? (
            <Text variant="bodyStrong" tabular>
              {total}
            </Text>
          ) : null}
        </Row>
        <Text variant="caption">{explanation}</Text>
      </Column>
      {children}
    </Card>
  );
}
