import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components';

import type { BookingAction, BookingActions } from './useBookingActions';

type BookingActionButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  action: BookingAction;
  actions: BookingActions;
};

export function BookingActionButton({
  action,
  actions,
  ...buttonProps
}: BookingActionButtonProps): ReactElement {
  return (
    <Button
      {...buttonProps}
      loading={actions.runningAction === action}
      onPress={() => actions.runAction(action)}
    />
  );
}
