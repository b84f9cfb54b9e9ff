use std::convert::Infallible;
use std::time::Duration;

use sqlx::postgres::PgListener;
use sqlx::types::Json;

use crate::database::create_background_pool;
use crate::state::AppState;

const CHANNEL: &str = "facility_changes";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// Bounds the announcements' share of the database's time under load.
const MIN_ANNOUNCEMENT_INTERVAL: Duration = Duration::from_millis(10);

/// Sends the queued changes to all instances, in one statement per batch and off the request path.
pub async fn announce_changes(state: &AppState) -> Infallible {
    loop {
        let changes = state.event_hub.take_queued_changes().await;
        let result = sqlx::query!(
            "SELECT pg_notify($1, change::text) FROM jsonb_array_elements($2) AS change",
            CHANNEL,
            Json(changes) as _
        )
        .execute(&state.pool)
        .await;
        if let Err(error) = result {
            tracing::warn!(%error, "cannot announce changes");
        }
        tokio::time::sleep(MIN_ANNOUNCEMENT_INTERVAL).await;
    }
}

/// Forwards every instance's announcements to this instance's streams, reconnecting as needed.
pub async fn listen_for_changes(state: &AppState) -> Infallible {
    loop {
        if let Err(error) = forward_until_disconnected(state).await {
            tracing::warn!(%error, "cannot listen for changes");
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
    }
}

async fn forward_until_disconnected(state: &AppState) -> anyhow::Result<()> {
    // The listener never returns its connection, so it gets a pool of its own.
    let pool = create_background_pool(&state.settings.database);
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    state.event_hub.publish_gap();
    // Unlike `recv`, `try_recv` reports a lost connection.
    while let Some(notification) = listener.try_recv().await? {
        let change = serde_json::from_str(notification.payload())?;
        state.event_hub.publish_change(change);
    }
    Ok(())
}
