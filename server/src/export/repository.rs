use chrono::NaiveDate;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::{
    BookingPayment, CustomerExport, ExportPeriod, FacilityExport, MAX_BOOKINGS_PER_EXPORT,
};
use crate::blocks::model::Block;
use crate::bookings::model::Booking;
use crate::courts::repository::load_courts;
use crate::customers::model::Customer;
use crate::database::begin_snapshot;
use crate::error::{ApiError, ApiResult, ErrorCode, FieldErrorCode};
use crate::facility::model::Facility;
use crate::facility::opening_hours::to_instant;
use crate::facility::repository::load_facility;
use crate::payments::model::Payment;
use crate::prices::repository::load_price_rules;
use crate::series::repository::load_facility_series;
use crate::staff::list_memberships;

/// Returns each business date that has bookings with their number, in ascending order.
pub async fn count_daily_bookings(
    pool: &PgPool,
    facility_id: Uuid,
    period: ExportPeriod,
) -> sqlx::Result<Vec<(NaiveDate, i64)>> {
    sqlx::query!(
        r#"SELECT business_date, count(*) AS "booking_count!" FROM bookings
           WHERE facility_id = $1 AND business_date
               BETWEEN coalesce($2, '-infinity'::date) AND coalesce($3, 'infinity'::date)
           GROUP BY business_date ORDER BY business_date"#,
        facility_id,
        period.from,
        period.to,
    )
    .map(|row| (row.business_date, row.booking_count))
    .fetch_all(pool)
    .await
}

pub async fn load_facility_export(
    pool: &PgPool,
    facility_id: Uuid,
    period: ExportPeriod,
) -> ApiResult<FacilityExport> {
    let connection = &mut *begin_snapshot(pool).await?;
    let bookings = sqlx::query_scalar!(
        r#"SELECT bookings AS "booking!: Booking" FROM bookings
           WHERE facility_id = $1 AND business_date
               BETWEEN coalesce($2, '-infinity'::date) AND coalesce($3, 'infinity'::date)
           ORDER BY business_date, starts_at, id LIMIT $4"#,
        facility_id,
        period.from,
        period.to,
        MAX_BOOKINGS_PER_EXPORT + 1,
    )
    .fetch_all(&mut *connection)
    .await?;
    check_booking_limit(&bookings, "to")?;
    let facility = load_facility(connection, facility_id).await?;
    Ok(FacilityExport {
        staff: list_memberships(&mut *connection, facility_id).await?,
        courts: load_courts(connection, facility_id).await?,
        price_rules: load_price_rules(connection, facility_id).await?,
        customers: list_customers(connection, facility_id, None).await?,
        series: load_facility_series(&mut *connection, facility_id, None).await?,
        payments: list_payments(connection, facility_id, &bookings).await?,
        blocks: list_blocks(connection, &facility, period).await?,
        bookings,
        facility,
    })
}

/// Fails with `not_found` for an unknown or deleted customer.
pub async fn load_customer_export(
    pool: &PgPool,
    facility_id: Uuid,
    customer_id: Uuid,
) -> ApiResult<CustomerExport> {
    let connection = &mut *begin_snapshot(pool).await?;
    let customer = list_customers(connection, facility_id, Some(customer_id))
        .await?
        .pop();
    let customer = customer.ok_or(ErrorCode::NotFound)?;
    let bookings = sqlx::query_scalar!(
        r#"SELECT bookings AS "booking!: Booking" FROM bookings
           WHERE facility_id = $1 AND customer_id = $2 ORDER BY starts_at, id LIMIT $3"#,
        facility_id,
        customer_id,
        MAX_BOOKINGS_PER_EXPORT + 1,
    )
    .fetch_all(&mut *connection)
    .await?;
    check_booking_limit(&bookings, "id")?;
    Ok(CustomerExport {
        customer,
        series: load_facility_series(&mut *connection, facility_id, Some(customer_id)).await?,
        payments: list_payments(connection, facility_id, &bookings).await?,
        bookings,
    })
}

/// `field` names the request parameter that selected too many bookings.
fn check_booking_limit(bookings: &[Booking], field: &'static str) -> ApiResult<()> {
    if bookings.len() as i64 > MAX_BOOKINGS_PER_EXPORT {
        return Err(ApiError::invalid_field(field, FieldErrorCode::OutOfRange));
    }
    Ok(())
}

async fn list_customers(
    connection: &mut PgConnection,
    facility_id: Uuid,
    customer_id: Option<Uuid>,
) -> sqlx::Result<Vec<Customer>> {
    sqlx::query_scalar!(
        r#"SELECT customers AS "customer!: Customer" FROM customers
           WHERE facility_id = $1 AND ($2::uuid IS NULL OR id = $2) AND deleted_at IS NULL
           ORDER BY created_at, id"#,
        facility_id,
        customer_id,
    )
    .fetch_all(connection)
    .await
}

async fn list_payments(
    connection: &mut PgConnection,
    facility_id: Uuid,
    bookings: &[Booking],
) -> sqlx::Result<Vec<BookingPayment>> {
    let booking_ids: Vec<Uuid> = bookings.iter().map(|booking| booking.id).collect();
    sqlx::query_as!(
        BookingPayment,
        r#"SELECT booking_id, payments AS "payment!: Payment" FROM payments
           WHERE facility_id = $1 AND booking_id = ANY($2) ORDER BY created_at, creation_order"#,
        facility_id,
        &booking_ids,
    )
    .fetch_all(connection)
    .await
}

/// Lists the blocks that overlap the period.
async fn list_blocks(
    connection: &mut PgConnection,
    facility: &Facility,
    period: ExportPeriod,
) -> sqlx::Result<Vec<Block>> {
    sqlx::query_scalar!(
        r#"SELECT blocks AS "block!: Block" FROM blocks
           WHERE facility_id = $1 AND tstzrange(starts_at, ends_at) && tstzrange($2, $3)
           ORDER BY starts_at, id"#,
        facility.id,
        period
            .from
            .map(|from| to_instant(facility.timezone, from, 0)),
        period
            .to
            .map(|to| facility.to_calendar().get_end_of_business_date(to)),
    )
    .fetch_all(connection)
    .await
}
