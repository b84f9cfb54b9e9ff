import { startApp } from '@test/app';
import { buildBlock, buildBooking } from '@test/builders';
import { getDay, syncApp } from '@test/syncState';

it('corrects a late response that follows the rollback for another late response', async () => {
  const app = await startApp();
  const { backend } = app;
  const { cache } = app.runtime.syncEngine;
  const blockCheckpoint = cache.getCheckpoint();
  const block = backend.putRow('block', buildBlock());
  await syncApp(app);
  const bookingCheckpoint = cache.getCheckpoint();
  const booking = backend.putRow('booking', buildBooking());
  cache.applyWrite({ blocks: [block] }, blockCheckpoint);
  const cancelledBooking = backend.putRow('booking', { ...booking, status: 'cancelled' });
  await syncApp(app);

  cache.applyWrite({ bookings: [booking] }, bookingCheckpoint);
  await syncApp(app);

  expect(getDay(app)?.bookings).toEqual([cancelledBooking]);
});
