use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard};

use serde::{Deserialize, Serialize};
use tokio::sync::{Notify, watch};
use uuid::Uuid;

/// A committed write. It is also the payload of the PostgreSQL notification.
#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
pub struct Change {
    pub facility_id: Uuid,
    pub revision: i64,
    pub config_revision: i64,
}

/// A facility's latest change, or `None` when changes may have been missed. A stream sees only the
/// latest value, so a slow client has no backlog to hold in memory.
pub type LatestChange = Option<Change>;

#[derive(Default)]
pub struct EventHub {
    queued_changes: Mutex<HashMap<Uuid, Change>>,
    change_queued: Notify,
    channels: Mutex<HashMap<Uuid, watch::Sender<LatestChange>>>,
}

impl EventHub {
    pub fn queue_announcement(&self, change: Change) {
        let mut queued_changes = lock(&self.queued_changes);
        let queued = queued_changes.entry(change.facility_id).or_insert(change);
        if change.revision > queued.revision {
            *queued = change;
        }
        self.change_queued.notify_one();
    }

    /// Waits for queued changes, and takes the latest of each facility.
    pub(super) async fn take_queued_changes(&self) -> Vec<Change> {
        self.change_queued.notified().await;
        let queued_changes = std::mem::take(&mut *lock(&self.queued_changes));
        queued_changes.into_values().collect()
    }

    /// Returns `None` when the facility already has `max_subscribers`.
    pub(super) fn subscribe(
        &self,
        facility_id: Uuid,
        max_subscribers: usize,
    ) -> Option<watch::Receiver<LatestChange>> {
        let mut channels = lock(&self.channels);
        if !channels.contains_key(&facility_id) {
            channels.retain(|_, sender| !sender.is_closed());
        }
        let sender = channels.entry(facility_id).or_default();
        (sender.receiver_count() < max_subscribers).then(|| sender.subscribe())
    }

    /// Instances announce independently, so an older change can arrive after a newer one.
    pub(super) fn publish_change(&self, change: Change) {
        if let Some(sender) = lock(&self.channels).get(&change.facility_id) {
            sender.send_if_modified(|latest| {
                let is_newer = latest.is_none_or(|latest| change.revision > latest.revision);
                if is_newer {
                    *latest = Some(change);
                }
                is_newer
            });
        }
    }

    /// Makes every stream read its facility's revision from the database.
    pub(super) fn publish_gap(&self) {
        for sender in lock(&self.channels).values() {
            sender.send_replace(None);
        }
    }
}

fn lock<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().expect("no holder of this lock panics")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_change(revision: i64) -> Change {
        Change {
            facility_id: Uuid::nil(),
            revision,
            config_revision: 0,
        }
    }

    #[test]
    fn slow_subscriber_has_no_backlog() {
        let hub = EventHub::default();
        let mut subscriber = hub.subscribe(Uuid::nil(), 1).unwrap();

        (1..=1000).for_each(|revision| hub.publish_change(build_change(revision)));

        assert_eq!(subscriber.borrow_and_update().unwrap().revision, 1000);
        assert!(!subscriber.has_changed().unwrap());
    }

    #[test]
    fn late_announcement_does_not_replace_a_newer_one() {
        let hub = EventHub::default();
        let subscriber = hub.subscribe(Uuid::nil(), 1).unwrap();

        hub.publish_change(build_change(2));
        hub.publish_change(build_change(1));

        assert_eq!(subscriber.borrow().unwrap().revision, 2);
    }
}
