//! Closes courts and opens them again.

use anyhow::Context;
use chrono::{DurationRound, TimeDelta};
use uuid::Uuid;

use super::gaps::find_gaps;
use super::model::{ClosureScope, CourtClosure, CreateClosureRequest};
use super::repository::{
    load_affected_bookings, load_allocations, load_blocks_ending_after, load_overlapping_closures,
    save_closure,
};
use crate::blocks::model::Block;
use crate::blocks::repository::{delete_blocks, save_block};
use crate::bookings::edit::Cancellation;
use crate::bookings::model::DepositOutcome;
use crate::bookings::writes::{cancel_bookings, record_alert};
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::notifications::NotificationType;
use crate::transaction::FacilityTransaction;

/// Cancels the pending and confirmed bookings that overlap the period, with one alert, and blocks
/// the time around the finished games and existing blocks.
pub async fn close_courts(
    transaction: &mut FacilityTransaction,
    request: CreateClosureRequest,
) -> ApiResult<CourtClosure> {
    let (facility_id, now) = (transaction.facility_id, transaction.now);
    let scope = ClosureScope::parse(request.court_ids, request.starts_at..request.ends_at, now)?;
    let bookings = load_affected_bookings(transaction.connection(), facility_id, &scope).await?;
    if request.deposit_outcome.is_none() && bookings.iter().any(|booking| booking.paid_cents > 0) {
        return Err(ApiError::invalid_field(
            "depositOutcome",
            FieldErrorCode::Required,
        ));
    }
    let deposit_outcome = request.deposit_outcome.unwrap_or(DepositOutcome::Kept);
    let cancellation =
        Cancellation::by_facility(Some(request.reason.clone()), now, deposit_outcome);
    let bookings = cancel_bookings(transaction, bookings, &cancellation).await?;
    record_alert(transaction, NotificationType::Cancellation, &bookings).await?;

    let blocks = build_gap_blocks(transaction, &scope, request.id, &request.reason).await?;
    let closure = CourtClosure {
        id: request.id,
        court_ids: scope.court_ids,
        starts_at: request.starts_at,
        ends_at: request.ends_at,
        reason: request.reason,
        cancelled_booking_ids: bookings.iter().map(|booking| booking.id).collect(),
        block_ids: blocks.iter().map(|block| block.id).collect(),
        notified_customer_ids: Vec::new(),
        created_at: now,
        lifted_at: None,
    };
    let closure = save_closure(transaction, &closure).await?;
    for block in &blocks {
        save_block(transaction, block).await?;
    }
    Ok(closure)
}

/// Frees the closure's time from the start of the current hour. Earlier hours stay blocked, so
/// reports do not count them as open. Its cancelled bookings stay cancelled, and time that another
/// closure also covers passes to that one.
pub(super) async fn reopen_courts(
    transaction: &mut FacilityTransaction,
    closure: CourtClosure,
) -> ApiResult<CourtClosure> {
    let reopens_at = transaction
        .now
        .duration_trunc(TimeDelta::hours(1))
        .context("cannot truncate the current time to the hour")?;
    let mut unstarted_block_ids = Vec::new();
    for mut block in load_blocks_ending_after(transaction, closure.id, reopens_at).await? {
        if block.starts_at < reopens_at {
            block.ends_at = reopens_at;
            save_block(transaction, &block).await?;
        } else {
            unstarted_block_ids.push(block.id);
        }
    }
    delete_blocks(transaction, &unstarted_block_ids).await?;

    for mut other in load_overlapping_closures(transaction, &closure).await? {
        other
            .court_ids
            .retain(|court_id| closure.court_ids.contains(court_id));
        let shared_scope = ClosureScope {
            court_ids: other.court_ids,
            period: closure.starts_at.max(other.starts_at)..closure.ends_at.min(other.ends_at),
        };
        for block in build_gap_blocks(transaction, &shared_scope, other.id, &other.reason).await? {
            save_block(transaction, &block).await?;
        }
    }
    save_closure(
        transaction,
        &CourtClosure {
            lifted_at: Some(transaction.now),
            ..closure
        },
    )
    .await
}

/// Returns a block for each free period inside `scope`, without storing them.
async fn build_gap_blocks(
    transaction: &mut FacilityTransaction,
    scope: &ClosureScope,
    closure_id: Uuid,
    reason: &str,
) -> ApiResult<Vec<Block>> {
    let allocations = load_allocations(transaction, scope).await?;
    let mut blocks = Vec::new();
    for &court_id in &scope.court_ids {
        let occupied = allocations
            .iter()
            .filter(|(allocated_court_id, _)| *allocated_court_id == court_id)
            .map(|(_, period)| period.clone())
            .collect();
        blocks.extend(
            find_gaps(scope.period.clone(), occupied)
                .into_iter()
                .map(|gap| Block {
                    id: Uuid::now_v7(),
                    court_id,
                    starts_at: gap.start,
                    ends_at: gap.end,
                    reason: reason.to_owned(),
                    closure_id: Some(closure_id),
                }),
        );
    }
    Ok(blocks)
}
