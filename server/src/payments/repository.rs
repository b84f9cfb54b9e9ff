use uuid::Uuid;

use super::model::{NewPayment, Payment, PaymentWrite};
use crate::error::ApiResult;
use crate::facility::repository::load_locked_facility;
use crate::transaction::{DeletionType, FacilityTransaction};

/// Returns the payment and the id of its booking.
pub async fn find_payment(
    transaction: &mut FacilityTransaction,
    payment_id: Uuid,
) -> ApiResult<Option<(Payment, Uuid)>> {
    let row = sqlx::query!(
        r#"SELECT payments AS "payment!: Payment", booking_id FROM payments
           WHERE facility_id = $1 AND id = $2"#,
        transaction.facility_id,
        payment_id,
    )
    .fetch_optional(transaction.connection())
    .await?;
    Ok(row.map(|row| (row.payment, row.booking_id)))
}

pub async fn find_latest_payment(
    transaction: &mut FacilityTransaction,
    booking_id: Uuid,
) -> ApiResult<Option<Payment>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT payments AS "payment!: Payment" FROM payments
           WHERE facility_id = $1 AND booking_id = $2 ORDER BY creation_order DESC LIMIT 1"#,
        transaction.facility_id,
        booking_id,
    )
    .fetch_optional(transaction.connection())
    .await?)
}

/// Whether the booking has any payment, even a refunded one.
pub async fn has_payments(
    transaction: &mut FacilityTransaction,
    booking_id: Uuid,
) -> ApiResult<bool> {
    Ok(find_latest_payment(transaction, booking_id)
        .await?
        .is_some())
}

/// Writes only the payments. `save_booking_edits` calls this, and keeps `paid_cents` in step.
pub(crate) async fn apply_payment_write(
    transaction: &mut FacilityTransaction,
    booking_id: Uuid,
    write: &PaymentWrite,
) -> ApiResult<()> {
    match *write {
        PaymentWrite::Insert(payment) => insert_payment(transaction, booking_id, payment).await,
        PaymentWrite::Delete(payment_id) => delete_payment(transaction, payment_id).await,
        PaymentWrite::RefundAll => refund_payments(transaction, booking_id).await,
    }
}

async fn insert_payment(
    transaction: &mut FacilityTransaction,
    booking_id: Uuid,
    payment: NewPayment,
) -> ApiResult<()> {
    let calendar = load_locked_facility(transaction).await?.to_calendar();
    sqlx::query!(
        "INSERT INTO payments (facility_id, id, booking_id, amount_cents, method, created_at,
             created_by, business_date)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        transaction.facility_id,
        payment.id,
        booking_id,
        payment.amount_cents,
        payment.method as _,
        transaction.now,
        transaction.user_id,
        calendar.get_business_date(transaction.now),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn delete_payment(transaction: &mut FacilityTransaction, payment_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM payments WHERE facility_id = $1 AND id = $2",
        transaction.facility_id,
        payment_id,
    )
    .execute(transaction.connection())
    .await?;
    transaction
        .record_deletions(DeletionType::Payment, &[payment_id])
        .await
}

async fn refund_payments(transaction: &mut FacilityTransaction, booking_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE payments SET refunded_at = $3
         WHERE facility_id = $1 AND booking_id = $2 AND refunded_at IS NULL",
        transaction.facility_id,
        booking_id,
        transaction.now,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
