use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::model::{Customer, CustomerBookingPage, CustomerProfile};
use crate::bookings::model::Booking;
use crate::bookings::page::{BookingPage, PAGE_QUERY_LIMIT, PageCursor};
use crate::error::{ApiResult, ErrorCode};
use crate::transaction::FacilityTransaction;

/// Returns `None` for an unknown or deleted customer.
pub async fn find_customer(
    transaction: &mut FacilityTransaction,
    customer_id: Uuid,
) -> ApiResult<Option<Customer>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT customers AS "customer!: Customer" FROM customers
           WHERE facility_id = $1 AND id = $2 AND deleted_at IS NULL"#,
        transaction.facility_id,
        customer_id,
    )
    .fetch_optional(transaction.connection())
    .await?)
}

/// Fails with `not_found` for an unknown or deleted customer.
pub async fn load_customer(
    transaction: &mut FacilityTransaction,
    customer_id: Uuid,
) -> ApiResult<Customer> {
    Ok(find_customer(transaction, customer_id)
        .await?
        .ok_or(ErrorCode::NotFound)?)
}

/// Inserts or updates a customer. Fails with `not_found` for a deleted one.
pub async fn save_customer(
    transaction: &mut FacilityTransaction,
    profile: &CustomerProfile,
) -> ApiResult<Customer> {
    let customer = sqlx::query_scalar!(
        r#"INSERT INTO customers (facility_id, id, name, phone, email, preferred_sports,
               preferred_times, notes, revision, created_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
           ON CONFLICT (facility_id, id) DO UPDATE SET name = $3, phone = $4, email = $5,
               preferred_sports = $6, preferred_times = $7, notes = $8, revision = $9
           WHERE customers.deleted_at IS NULL
           RETURNING customers AS "customer!: Customer""#,
        transaction.facility_id,
        profile.id,
        profile.name,
        profile.phone,
        profile.email,
        &profile.preferred_sports,
        profile.preferred_times,
        profile.notes,
        transaction.revision,
        transaction.now,
    )
    .fetch_optional(transaction.connection())
    .await?;
    Ok(customer.ok_or(ErrorCode::NotFound)?)
}

/// Loads one page of the customer's bookings, latest first.
///
/// The upcoming count leaves out the occurrences that ending a series deletes instead of
/// cancelling: those without a payment or an individual edit.
pub async fn load_customer_bookings(
    pool: &PgPool,
    facility_id: Uuid,
    customer_id: Uuid,
    cursor: Option<PageCursor>,
    now: DateTime<Utc>,
) -> ApiResult<CustomerBookingPage> {
    let row = sqlx::query!(
        r#"SELECT ARRAY(
                   SELECT bookings FROM bookings
                   WHERE facility_id = $1 AND customer_id = $2
                       AND (starts_at, id) < (coalesce($3, 'infinity'::timestamptz), $4)
                   ORDER BY starts_at DESC, id DESC LIMIT $5
               ) AS "bookings!: Vec<Booking>",
               totals.balance_cents AS "balance_cents!", totals.upcoming_count AS "upcoming_count!"
           FROM customers, (
               SELECT coalesce(sum(price_cents - paid_cents)
                       FILTER (WHERE status = 'completed' AND NOT paid), 0)::bigint AS balance_cents,
                   count(*) FILTER (WHERE status IN ('pending', 'confirmed') AND starts_at > $6
                       AND (series_id IS NULL OR is_series_exception OR paid_cents > 0)
                   ) AS upcoming_count
               FROM bookings WHERE facility_id = $1 AND customer_id = $2
           ) AS totals
           WHERE facility_id = $1 AND id = $2 AND deleted_at IS NULL"#,
        facility_id,
        customer_id,
        cursor.map(|cursor| cursor.starts_at),
        cursor.map(|cursor| cursor.id),
        PAGE_QUERY_LIMIT,
        now,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(CustomerBookingPage {
        page: BookingPage::new(row.bookings),
        balance_cents: row.balance_cents,
        upcoming_booking_count: row.upcoming_count,
    })
}
