use std::time::Duration;

use actix_web::web::Data;
use actix_web::{Responder, get};
use actix_web_lab::sse::{self, Sse};
use futures_util::stream;
use serde::Serialize;
use tokio::sync::watch;
use tokio::time::{Instant, sleep, sleep_until};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::hub::LatestChange;
use crate::auth::{AccessToken, Member};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(stream_events);
}

/// The data of a `change` event.
#[derive(Serialize, ToSchema)]
struct ChangeEvent {
    revision: i64,
}

/// Streams the facility's revision as server-sent `change` events.
///
/// One is sent on connect, after each change and as a heartbeat every 15 s. An event is only a
/// signal to call `/sync`. The stream ends when the token expires or the membership does.
#[utoipa::path(
    tag = "sync",
    responses((status = 200, body = ChangeEvent, content_type = "text/event-stream"))
)]
#[get("/events")]
async fn stream_events(token: AccessToken, state: Data<AppState>) -> ApiResult<impl Responder> {
    let member = Member::load(&state.pool, token.user_id).await?;
    let subscription = Subscription::open(state, token, member)?;
    let events = stream::unfold(subscription, async |mut subscription| {
        let revision = subscription.wait_for_revision().await?;
        let event = sse::Data::new_json(ChangeEvent { revision });
        Some((event.map(|data| data.event("change").into()), subscription))
    });
    Ok(Sse::from_stream(events)
        .customize()
        .insert_header(("X-Accel-Buffering", "no")))
}

struct Subscription {
    state: Data<AppState>,
    token: AccessToken,
    member: Member,
    changes: watch::Receiver<LatestChange>,
    next_heartbeat_at: Instant,
}

impl Subscription {
    fn open(state: Data<AppState>, token: AccessToken, member: Member) -> ApiResult<Self> {
        let max_streams = state.settings.max_streams_per_facility.get();
        let changes = state
            .event_hub
            .subscribe(member.facility_id, max_streams)
            .ok_or(ApiError::RateLimited {
                retry_after: get_heartbeat_interval(&state),
            })?;
        state.metrics.open_streams.inc();
        Ok(Self {
            state,
            token,
            member,
            changes,
            // The first heartbeat is the event on connect. It reads the revision after subscribing,
            // so no change falls between the two.
            next_heartbeat_at: Instant::now(),
        })
    }

    /// Returns the revision to send next, or `None` when the stream must end.
    async fn wait_for_revision(&mut self) -> Option<i64> {
        let latest_change = tokio::select! {
            biased;
            () = self.state.shutdown.cancelled() => return None,
            () = sleep(self.get_remaining_token_lifetime()?) => return None,
            () = sleep_until(self.next_heartbeat_at) => None,
            changed = self.changes.changed() => {
                changed.ok()?;
                *self.changes.borrow_and_update()
            }
        };
        // A removal or a suspension changes the configuration, so other changes need no query.
        match latest_change {
            Some(change) if change.config_revision <= self.member.config_revision => {
                self.member.revision = self.member.revision.max(change.revision);
            }
            _ => self.reload_member().await?,
        }
        self.get_remaining_token_lifetime()?;
        Some(self.member.revision)
    }

    /// Returns `None` when the membership has ended or cannot be confirmed.
    async fn reload_member(&mut self) -> Option<()> {
        // Boxed, or every idle stream would hold the memory of the query's future.
        self.member = Box::pin(Member::find(&self.state.pool, self.token.user_id))
            .await
            .inspect_err(|error| tracing::warn!(%error, "closing an event stream"))
            .ok()?
            .filter(|member| member.facility_id == self.member.facility_id)?;
        self.next_heartbeat_at = Instant::now() + get_heartbeat_interval(&self.state);
        Some(())
    }

    fn get_remaining_token_lifetime(&self) -> Option<Duration> {
        let remaining = self.token.expires_at - self.state.clock.now();
        remaining.to_std().ok()
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        self.state.metrics.open_streams.dec();
    }
}

fn get_heartbeat_interval(state: &AppState) -> Duration {
    Duration::from_millis(state.settings.heartbeat_interval_ms.get())
}
