//! The signed-in user's own account: profile and deletion.

mod deletion;
mod profile;
mod routes;

pub use deletion::{purge_due_accounts, request_deletion_by_email};
pub use profile::{Me, load_me};
pub use routes::configure;
