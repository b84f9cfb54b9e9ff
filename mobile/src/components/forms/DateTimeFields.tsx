import type { ComponentProps, ReactElement } from 'react';

import { Column, Row } from '../layout/Flex';
import { DateField, TimeField } from './SelectFields';

interface DateTimeFieldsProps {
  date: ComponentProps<typeof DateField>;
  time: ComponentProps<typeof TimeField>;
}

/** A date and a time, side by side. */
export function DateTimeFields({ date, time }: DateTimeFieldsProps): ReactElement {
  return (
    // Keeps the boxes level under a label that wraps, and above an error message.
    <Row align={date.error ? 'flex-start' : 'flex-end'}>
      <Column flex={3}>
        <DateField {...date} />
      </Column>
      <Column flex={2}>
        <TimeField {...time} />
      </Column>
    </Row>
  );
}
