//! Live change signals. A commit queues its revision in the `EventHub`; `announce_changes` sends it
//! through PostgreSQL's `NOTIFY`; `listen_for_changes`, on every instance, wakes the facility's
//! streams. A lost announcement only delays, because each heartbeat reads the current revision.

mod fan_out;
mod hub;
mod stream;

pub use fan_out::{announce_changes, listen_for_changes};
pub use hub::{Change, EventHub};
pub use stream::configure;
