//! The bookings that wait for someone to confirm them, complete them or collect their balance.

use actix_web::web::{Data, Json};
use actix_web::{get, post};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::edit::BookingEdit;
use super::model::{Booking, BookingStatus};
use super::page::{BookingPage, PAGE_QUERY_LIMIT, PageCursor};
use super::repository::load_bookings;
use super::writes::save_booking_edits;
use crate::auth::Member;
use crate::error::{ApiResult, ErrorCode};
use crate::state::AppState;
use crate::transaction::FacilityTransaction;
use crate::validation::{ValidatedJson, ValidatedQuery};

#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum BookingTaskType {
    /// Pending bookings, soonest first.
    Confirm,
    /// Confirmed bookings that have ended, latest first.
    Complete,
    /// Completed bookings that have a balance, latest first.
    Collect,
}

#[derive(Debug, Deserialize, Validate, IntoParams)]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
struct BookingTasksQuery {
    #[serde(rename = "type")]
    #[param(inline)]
    task_type: BookingTaskType,
    #[param(value_type = Option<String>)]
    cursor: Option<PageCursor>,
}

#[derive(Debug, Serialize, ToSchema)]
struct BookingTaskCounts {
    confirm: i64,
    complete: i64,
    collect: i64,
}

#[derive(Debug, Serialize, ToSchema)]
struct BookingTaskPage {
    #[serde(flatten)]
    page: BookingPage,
    counts: BookingTaskCounts,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CompleteBookingsRequest {
    #[garde(length(min = 1, max = 1000))]
    booking_ids: Vec<Uuid>,
}

#[derive(Debug, Serialize, ToSchema)]
struct CompleteBookingsResponse {
    bookings: Vec<Booking>,
}

/// List the bookings of one task type, with the count of each type.
#[utoipa::path(
    tag = "bookings",
    params(BookingTasksQuery),
    responses((status = 200, body = BookingTaskPage))
)]
#[get("/booking-tasks")]
pub async fn list_booking_tasks(
    member: Member,
    state: Data<AppState>,
    ValidatedQuery(query): ValidatedQuery<BookingTasksQuery>,
) -> ApiResult<Json<BookingTaskPage>> {
    // Each task type has a partial index with the same condition.
    let row = sqlx::query!(
        r#"WITH tasks AS NOT MATERIALIZED (
               SELECT 'confirm' AS type, starts_at, id, bookings AS booking FROM bookings
               WHERE facility_id = $1 AND status = 'pending'
               UNION ALL
               SELECT 'complete', starts_at, id, bookings FROM bookings
               WHERE facility_id = $1 AND status = 'confirmed' AND starts_at < $2 AND ends_at <= $2
               UNION ALL
               SELECT 'collect', starts_at, id, bookings FROM bookings
               WHERE facility_id = $1 AND status = 'completed' AND NOT paid
           )
           SELECT CASE WHEN $3 = 'confirm' THEN ARRAY(
                   SELECT booking FROM tasks
                   WHERE type = 'confirm'
                       AND (starts_at, id) > (coalesce($4, '-infinity'::timestamptz), $5)
                   ORDER BY starts_at, id LIMIT $6
               ) ELSE ARRAY(
                   SELECT booking FROM tasks
                   WHERE type = $3 AND (starts_at, id) < (coalesce($4, 'infinity'), $5)
                   ORDER BY starts_at DESC, id DESC LIMIT $6
               ) END AS "bookings!: Vec<Booking>",
               (SELECT count(*) FROM tasks WHERE type = 'confirm') AS "confirm!",
               (SELECT count(*) FROM tasks WHERE type = 'complete') AS "complete!",
               (SELECT count(*) FROM tasks WHERE type = 'collect') AS "collect!""#,
        member.facility_id,
        state.clock.now(),
        query.task_type as _,
        query.cursor.map(|cursor| cursor.starts_at),
        query.cursor.map(|cursor| cursor.id),
        PAGE_QUERY_LIMIT,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(BookingTaskPage {
        page: BookingPage::new(row.bookings),
        counts: BookingTaskCounts {
            confirm: row.confirm,
            complete: row.complete,
            collect: row.collect,
        },
    }))
}

/// Complete the confirmed bookings among `bookingIds`, and return the others unchanged.
#[utoipa::path(
    tag = "bookings",
    request_body = CompleteBookingsRequest,
    responses((status = 200, body = CompleteBookingsResponse))
)]
#[post("/booking-tasks/complete")]
pub async fn complete_bookings(
    member: Member,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CompleteBookingsRequest>,
) -> ApiResult<Json<CompleteBookingsResponse>> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    let bookings = load_bookings(&mut transaction, &request.booking_ids).await?;
    if bookings.is_empty() {
        return Err(ErrorCode::NotFound.into());
    }
    let mut edits: Vec<_> = bookings.into_iter().map(BookingEdit::new).collect();
    for edit in &mut edits {
        if edit.booking().status == BookingStatus::Confirmed {
            edit.set_status(BookingStatus::Completed)?;
        }
    }
    let bookings = save_booking_edits(&mut transaction, edits).await?;
    transaction.commit().await?;
    Ok(Json(CompleteBookingsResponse { bookings }))
}
