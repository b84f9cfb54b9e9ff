import type { ReactElement } from 'react';

import { Sheet, Text, type Disclosure } from '@/components';

export interface ExplainedFigure {
  title: string;
  value: string;
  explanation: string;
  /** The numbers behind `value`, one sentence each. */
  details: (string | undefined)[];
}

interface ExplanationSheetProps {
  figure: ExplainedFigure;
  disclosure: Disclosure;
}

export function ExplanationSheet({ figure, disclosure }: ExplanationSheetProps): ReactElement {
  return (
    <Sheet title={figure.title} isOpen={disclosure.isOpen} onClose={disclosure.close}>
      <Text variant="display" color="primaryDark" tabular>
        {figure.value}
      </Text>
      <Text>{figure.explanation}</Text>
      {figure.details.filter(Boolean).map((detail) => (
        <Text key={detail} color="textSecondary">
          {detail}
        </Text>
      ))}
    </Sheet>
  );
}
