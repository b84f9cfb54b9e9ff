//! Sign-in by e-mail code, sessions, and the extractors that state a handler's permission.

mod access_records;
mod extractors;
mod routes;
mod sessions;
mod sign_in_codes;
mod signing_keys;

pub use extractors::{AccessToken, AuthenticatedUser, Member, Owner, Role};
pub use routes::configure;
pub use signing_keys::SigningKeys;

use crate::error::ApiResult;
use crate::state::AppState;

/// The job step that applies the retention periods of sign-in data.
pub async fn delete_expired_data(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    state.rate_limits.remove_idle_keys();
    sign_in_codes::delete_expired_codes(&state.pool, now).await?;
    sessions::delete_expired_sessions(&state.pool, now).await?;
    access_records::delete_expired_records(&state.pool, now).await
}
