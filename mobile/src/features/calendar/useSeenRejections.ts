import { type QueuedBooking, usePreference, useQueuedBookings } from '@/sync';

const NO_KEYS: string[] = [];

/** Includes the slot, so that a rescheduled booking that is rejected again counts as unseen. */
function getRejectionKey({ id, booking }: QueuedBooking): string {
  return [id, booking.courtId, booking.startsAt].join(':');
}

interface SeenRejections {
  isSeen: (entry: QueuedBooking) => boolean;
  markSeen: (entry: QueuedBooking) => void;
}

/** Remembers which rejected bookings have already been opened in the editor. */
export function useSeenRejections(): SeenRejections {
  const [seenKeys, setSeenKeys] = usePreference('seenRejectionKeys', NO_KEYS);
  const queuedKeys = useQueuedBookings().map(getRejectionKey);
  const isSeen = (entry: QueuedBooking): boolean => seenKeys.includes(getRejectionKey(entry));

  return {
    isSeen,
    markSeen: (entry) => {
      if (isSeen(entry)) return;
      setSeenKeys([...seenKeys.filter((key) => queuedKeys.includes(key)), getRejectionKey(entry)]);
    },
  };
}
