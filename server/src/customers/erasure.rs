//! Deletes a customer: their future bookings are cancelled and their personal data is erased.

use uuid::Uuid;

use crate::bookings::edit::Cancellation;
use crate::bookings::model::{Booking, DepositOutcome};
use crate::bookings::writes::{cancel_bookings, record_alert};
use crate::error::ApiResult;
use crate::notifications::NotificationType;
use crate::series::end_customer_series;
use crate::transaction::{DeletionType, FacilityTransaction};

pub async fn erase_customer(
    transaction: &mut FacilityTransaction,
    customer_id: Uuid,
) -> ApiResult<()> {
    end_customer_series(transaction, customer_id).await?;
    cancel_future_bookings(transaction, customer_id).await?;
    erase_personal_data(transaction, customer_id).await?;
    transaction
        .record_deletions(DeletionType::Customer, &[customer_id])
        .await
}

/// Deposits stay recorded as kept, since no refund has happened. Staff can record one afterwards.
async fn cancel_future_bookings(
    transaction: &mut FacilityTransaction,
    customer_id: Uuid,
) -> ApiResult<()> {
    let bookings = sqlx::query_scalar!(
        r#"SELECT bookings AS "booking!: Booking" FROM bookings
           WHERE facility_id = $1 AND customer_id = $2 AND starts_at > $3
               AND status IN ('pending', 'confirmed')"#,
        transaction.facility_id,
        customer_id,
        transaction.now,
    )
    .fetch_all(transaction.connection())
    .await?;
    let cancellation = Cancellation::by_facility(None, transaction.now, DepositOutcome::Kept);
    let bookings = cancel_bookings(transaction, bookings, &cancellation).await?;
    record_alert(transaction, NotificationType::Cancellation, &bookings).await
}

/// Bookings that lose text take the new revision, which replaces them in every device's cache.
async fn erase_personal_data(
    transaction: &mut FacilityTransaction,
    customer_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH erased_bookings AS (
             UPDATE bookings SET note = '', cancel_reason = NULL, revision = $3, updated_at = $4,
                 version = version + 1
             WHERE facility_id = $1 AND customer_id = $2
                 AND (note <> '' OR cancel_reason IS NOT NULL)
         )
         UPDATE customers SET name = '', phone = '', email = NULL, preferred_sports = '{}',
             preferred_times = '', notes = '', statistics_expire_at = NULL, revision = $3,
             deleted_at = $4
         WHERE facility_id = $1 AND id = $2",
        transaction.facility_id,
        customer_id,
        transaction.revision,
        transaction.now,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
