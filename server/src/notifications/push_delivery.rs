//! Sends the queued pushes. Claiming a delivery schedules its next attempt, so no connection is
//! held while the relay answers, and a crash only causes a retry.

use chrono::{DateTime, NaiveDateTime, TimeDelta, Utc};
use futures_util::future::join_all;
use sqlx::PgPool;
use uuid::Uuid;

use super::devices::delete_device_token;
use super::model::NotificationType;
use super::push_text::PushSubject;
use crate::error::ApiResult;
use crate::push::{PushError, PushPayload, PushSender};
use crate::state::AppState;

const BATCH_SIZE: usize = 32;
/// Doubles after each attempt, so the last one comes about an hour after the first.
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(30);
const MAX_ATTEMPTS: i32 = 8;

struct Delivery {
    facility_id: Uuid,
    notification_id: Uuid,
    device_token_id: Uuid,
    attempt_count: i32,
    /// `None` when the push has become pointless or the device is no longer the recipient's.
    token: Option<String>,
    notification_type: NotificationType,
    booking_id: Option<Uuid>,
    booking_count: i32,
    customer_name: Option<String>,
    court_name: Option<String>,
    local_start: Option<NaiveDateTime>,
}

/// The job step that attempts every due delivery.
pub async fn send_due_pushes(state: &AppState) -> ApiResult<()> {
    loop {
        let deliveries = claim_deliveries(&state.pool, state.clock.now()).await?;
        let attempts = deliveries.iter().map(|delivery| deliver(state, delivery));
        for outcome in join_all(attempts).await {
            outcome?;
        }
        if deliveries.len() < BATCH_SIZE {
            return Ok(());
        }
    }
}

async fn claim_deliveries(pool: &PgPool, now: DateTime<Utc>) -> ApiResult<Vec<Delivery>> {
    let deliveries = sqlx::query_as!(
        Delivery,
        r#"WITH due AS MATERIALIZED (
               SELECT facility_id, notification_id, device_token_id FROM push_deliveries
               WHERE next_attempt_at <= $1
               ORDER BY next_attempt_at LIMIT $2
               FOR UPDATE SKIP LOCKED
           ), claimed AS (
               UPDATE push_deliveries
               SET attempt_count = attempt_count + 1,
                   next_attempt_at = $1 + make_interval(secs => $3 * 2 ^ attempt_count)
               WHERE (facility_id, notification_id, device_token_id) IN (TABLE due)
               RETURNING *
           )
           SELECT d.facility_id AS "facility_id!", d.notification_id AS "notification_id!",
               d.device_token_id AS "device_token_id!", d.attempt_count AS "attempt_count!",
               CASE
                   WHEN n.read OR f.deletion_requested_at IS NOT NULL THEN NULL
                   WHEN n.type <> 'reminder' THEN t.token
                   WHEN b.status = 'confirmed' AND b.starts_at = n.starts_at AND b.starts_at > $1
                       THEN t.token
               END AS token,
               n.type AS "notification_type!: NotificationType", n.booking_id,
               n.booking_count AS "booking_count!", customer.name AS "customer_name?",
               court.name AS "court_name?", n.starts_at AT TIME ZONE f.timezone AS local_start
           FROM claimed d
           JOIN notifications n ON (n.facility_id, n.id) = (d.facility_id, d.notification_id)
           JOIN facilities f ON f.id = d.facility_id
           LEFT JOIN device_tokens t ON t.id = d.device_token_id AND t.user_id = n.user_id
           LEFT JOIN bookings b ON (b.facility_id, b.id) = (f.id, n.booking_id)
           LEFT JOIN courts court ON (court.facility_id, court.id) = (f.id, n.court_id)
           LEFT JOIN customers customer
               ON (customer.facility_id, customer.id) = (f.id, n.customer_id)
               AND customer.deleted_at IS NULL"#,
        now,
        BATCH_SIZE as i64,
        FIRST_RETRY_DELAY.as_seconds_f64()
    )
    .fetch_all(pool)
    .await?;
    Ok(deliveries)
}

async fn deliver(state: &AppState, delivery: &Delivery) -> ApiResult<()> {
    if let (Some(sender), Some(token)) = (&state.push_sender, &delivery.token) {
        let should_retry = attempt_push(state, sender.as_ref(), token, delivery).await?;
        if should_retry && delivery.attempt_count < MAX_ATTEMPTS {
            return Ok(());
        }
    }
    sqlx::query!(
        "DELETE FROM push_deliveries
         WHERE facility_id = $1 AND notification_id = $2 AND device_token_id = $3",
        delivery.facility_id,
        delivery.notification_id,
        delivery.device_token_id
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Returns whether a later attempt could succeed where this one failed.
async fn attempt_push(
    state: &AppState,
    sender: &dyn PushSender,
    token: &str,
    delivery: &Delivery,
) -> ApiResult<bool> {
    match sender.send(token, &build_payload(delivery)).await {
        Ok(()) => {
            state.metrics.count_push_attempt("accepted");
            Ok(false)
        }
        Err(PushError::UnregisteredToken) => {
            state.metrics.count_push_attempt("unregistered");
            delete_device_token(&state.pool, token).await?;
            Ok(false)
        }
        Err(error @ PushError::Refused(_)) => {
            state.metrics.count_push_attempt("refused");
            tracing::warn!(%error, attempt_count = delivery.attempt_count, "push failed");
            Ok(true)
        }
    }
}

fn build_payload(delivery: &Delivery) -> PushPayload {
    let subject = PushSubject {
        notification_type: delivery.notification_type,
        booking_count: delivery.booking_count,
        customer_name: delivery.customer_name.as_deref(),
        court_name: delivery.court_name.as_deref(),
        local_start: delivery.local_start,
    };
    PushPayload {
        notification_id: delivery.notification_id,
        notification_type: delivery.notification_type,
        booking_id: delivery.booking_id,
        title: subject.format_title(),
        body: subject.format_body(),
    }
}
