use std::fmt;

use uuid::Uuid;

/// A device that is more revisions behind than this takes a snapshot, which bounds a response.
const MAX_REVISIONS_BEHIND: i64 = 2000;

/// A point in a facility's sequence of writes. A database restore replaces the epoch, because the
/// restored facility uses the lost revision numbers again.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct SyncCursor {
    pub epoch: Uuid,
    pub revision: i64,
}

impl SyncCursor {
    pub fn parse(text: &str) -> Option<Self> {
        let (epoch, revision) = text.split_once('.')?;
        let revision = revision.parse().ok().filter(|revision| *revision >= 0)?;
        Some(Self {
            epoch: epoch.parse().ok()?,
            revision,
        })
    }

    /// Whether a list of changes can bring a device from `self` to `latest`.
    pub fn can_advance_to(self, latest: Self) -> bool {
        self.epoch == latest.epoch
            && (0..=MAX_REVISIONS_BEHIND).contains(&(latest.revision - self.revision))
    }
}

impl fmt::Display for SyncCursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}.{}", self.epoch.simple(), self.revision)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_cursor(revision: i64) -> SyncCursor {
        SyncCursor {
            epoch: Uuid::from_u128(7),
            revision,
        }
    }

    #[test]
    fn cursor_at_the_limit_can_advance() {
        assert!(build_cursor(1).can_advance_to(build_cursor(1 + MAX_REVISIONS_BEHIND)));
    }

    #[test]
    fn cursor_past_the_limit_cannot_advance() {
        assert!(!build_cursor(1).can_advance_to(build_cursor(2 + MAX_REVISIONS_BEHIND)));
    }

    #[test]
    fn cursor_ahead_of_the_server_cannot_advance() {
        assert!(!build_cursor(6).can_advance_to(build_cursor(5)));
    }
}
