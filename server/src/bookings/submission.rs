//! Answers a request to create a booking.

use std::sync::Arc;

use uuid::Uuid;

use super::creation::{check_new_booking, insert_bookings};
use super::model::Booking;
use super::repository::find_booking;
use super::requests::CreateBookingRequest;
use super::rules::BookingRules;
use super::rules_cache::MemberRules;
use super::slot_rules::BookingActor;
use super::writes::record_alert;
use crate::auth::Member;
use crate::customers::repository::load_customer;
use crate::error::{ApiResult, ErrorCode};
use crate::events::Change;
use crate::notifications::NotificationType;
use crate::state::AppState;
use crate::transaction::{DeletionType, FacilityTransaction};

pub enum Submission {
    Created(Booking),
    /// An earlier request with the same id stored this booking.
    Repeated(Booking),
}

/// Fails with `membership_required` unless the user belongs to a facility.
pub async fn submit_booking(
    state: &AppState,
    user_id: Uuid,
    request: &CreateBookingRequest,
) -> ApiResult<Submission> {
    if let Some(cached) = state.rules_cache.get(&user_id) {
        if let Some(booking) = try_create_in_one_statement(state, &cached, request).await? {
            return Ok(Submission::Created(booking));
        }
        state.rules_cache.remove(&user_id);
    }
    let member = Member::load(&state.pool, user_id).await?;
    submit_in_transaction(state, member, request).await
}

/// Stores the booking, or fails with `slot_conflict`.
///
/// Returns `None`, having written nothing, when `cached` is outdated or the request is repeated or
/// invalid. A refusal must wait for the facility's lock, because an earlier attempt with the same
/// id may still be in flight.
async fn try_create_in_one_statement(
    state: &AppState,
    MemberRules { member, rules }: &MemberRules,
    request: &CreateBookingRequest,
) -> ApiResult<Option<Booking>> {
    let _permit = state
        .write_queues
        .acquire_permit(member.facility_id)
        .await?;
    let actor = BookingActor {
        now: state.clock.now(),
        is_owner: member.is_owner(),
    };
    let Ok(new_booking) = check_new_booking(rules, actor, request) else {
        return Ok(None);
    };
    let row = sqlx::query!(
        r#"SELECT booking AS "booking!: Booking", revision AS "revision!"
           FROM try_create_booking($1, $2, $3, $4, $5, $6) AS booking"#,
        member.facility_id,
        member.sync_epoch,
        member.config_revision,
        member.user_id,
        actor.now,
        new_booking as _,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(row) = row else {
        return Ok(None);
    };
    state.event_hub.queue_announcement(Change {
        facility_id: member.facility_id,
        revision: row.revision,
        config_revision: member.config_revision,
    });
    Ok(Some(row.booking))
}

/// Reads the current rules under the facility's lock, and caches them for the user's next booking.
async fn submit_in_transaction(
    state: &AppState,
    member: Member,
    request: &CreateBookingRequest,
) -> ApiResult<Submission> {
    let mut transaction = FacilityTransaction::begin(state, &member).await?;
    if let Some(booking) = find_booking(&mut transaction, request.id).await? {
        return Ok(Submission::Repeated(booking));
    }
    if transaction
        .is_deleted(DeletionType::Booking, request.id)
        .await?
    {
        return Err(ErrorCode::NotFound.into());
    }
    load_customer(&mut transaction, request.customer_id).await?;
    let rules = BookingRules::load(&mut transaction).await?;
    let new_booking = check_new_booking(&rules, BookingActor::from(&transaction), request)?;
    let mut bookings = insert_bookings(&mut transaction, &[new_booking]).await?;
    record_alert(&mut transaction, NotificationType::NewBooking, &bookings).await?;
    transaction.commit().await?;

    let entry = Arc::new(MemberRules { member, rules });
    state.rules_cache.insert(member.user_id, entry);
    Ok(Submission::Created(bookings.remove(0)))
}
