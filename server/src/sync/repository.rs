use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::cursor::SyncCursor;
use super::model::{CachedResourceType, Deletion, FacilityConfig, FacilityMember, SyncResponse};
use crate::auth::{Member, Role};
use crate::blocks::model::Block;
use crate::bookings::model::Booking;
use crate::courts::repository::load_courts;
use crate::customers::model::Customer;
use crate::database::begin_snapshot;
use crate::error::ApiResult;
use crate::facility::repository::load_facility;
use crate::notifications::Notification;
use crate::prices::intervals::PriceTable;
use crate::prices::repository::load_price_rules;

const SNAPSHOT_NOTIFICATION_COUNT: i64 = 200;

/// Loads what changed after revision `since`.
///
/// Most calls find no change to the configuration, and take one statement. The others read again
/// in a transaction, so that the configuration and the rows come from one snapshot.
pub async fn load_changes(pool: &PgPool, member: &Member, since: i64) -> ApiResult<SyncResponse> {
    if member.config_revision <= since {
        let (response, config_revision) = load_changed_rows(pool, member, since).await?;
        if config_revision <= since {
            return Ok(response);
        }
    }
    let mut transaction = begin_snapshot(pool).await?;
    let (response, _) = load_changed_rows(&mut *transaction, member, since).await?;
    let facility_config = load_facility_config(&mut transaction, member.facility_id).await?;
    transaction.commit().await?;
    Ok(SyncResponse {
        facility_config: Some(facility_config),
        ..response
    })
}

pub async fn load_snapshot(pool: &PgPool, member: &Member) -> ApiResult<SyncResponse> {
    let mut transaction = begin_snapshot(pool).await?;
    let facility_config = load_facility_config(&mut transaction, member.facility_id).await?;
    let row = sqlx::query!(
        r#"SELECT revision, sync_epoch,
               ARRAY(
                   SELECT notifications FROM notifications WHERE facility_id = $1 AND user_id = $2
                   ORDER BY created_at DESC, revision DESC LIMIT $3
               ) AS "notifications!: Vec<Notification>",
               ARRAY(SELECT id FROM deletions WHERE facility_id = $1 AND type = 'customer')
                   AS "deleted_customer_ids!"
           FROM facilities WHERE id = $1"#,
        member.facility_id,
        member.user_id,
        SNAPSHOT_NOTIFICATION_COUNT,
    )
    .fetch_one(&mut *transaction)
    .await?;
    // Listed columns are faster to send and decode than whole-row values.
    let customers = sqlx::query_as!(
        Customer,
        r#"SELECT id, name, phone, email, preferred_sports, preferred_times, notes, created_at,
               booking_count, cancellation_count, no_show_count, last_visit_date,
               recent_incident_dates
           FROM customers
           WHERE facility_id = $1 AND deleted_at IS NULL"#,
        member.facility_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;
    let deletions = row.deleted_customer_ids.into_iter().map(|id| Deletion {
        resource_type: CachedResourceType::Customer,
        id,
    });
    Ok(SyncResponse {
        is_snapshot: true,
        deletions: deletions.collect(),
        facility_config: Some(facility_config),
        customers,
        notifications: row.notifications,
        ..SyncResponse::new(SyncCursor {
            epoch: row.sync_epoch,
            revision: row.revision,
        })
    })
}

/// Returns the rows changed after revision `since`, and the facility's `config_revision`.
///
/// No row is past the facility's revision. That upper bound is there for the planner, which
/// assumes that a closed range is narrow and so scans the revision indexes.
async fn load_changed_rows(
    executor: impl PgExecutor<'_>,
    member: &Member,
    since: i64,
) -> ApiResult<(SyncResponse, i64)> {
    let row = sqlx::query!(
        r#"SELECT revision, config_revision,
               ARRAY(
                   SELECT customers FROM customers
                   WHERE facility_id = $1 AND revision > $3 AND revision <= facilities.revision
                       AND deleted_at IS NULL
               ) AS "customers!: Vec<Customer>",
               ARRAY(
                   SELECT bookings FROM bookings
                   WHERE facility_id = $1 AND revision > $3 AND revision <= facilities.revision
               ) AS "bookings!: Vec<Booking>",
               ARRAY(
                   SELECT blocks FROM blocks
                   WHERE facility_id = $1 AND revision > $3 AND revision <= facilities.revision
               ) AS "blocks!: Vec<Block>",
               ARRAY(
                   SELECT notifications FROM notifications
                   WHERE facility_id = $1 AND revision > $3 AND revision <= facilities.revision
                       AND user_id = $2
               ) AS "notifications!: Vec<Notification>",
               to_json(ARRAY(
                   SELECT json_build_object('type', type, 'id', id) FROM deletions
                   WHERE facility_id = $1 AND revision > $3 AND revision <= facilities.revision
                       AND type IN ('customer', 'booking', 'block', 'notification')
               )) AS "deletions!: Json<Vec<Deletion>>"
           FROM facilities WHERE id = $1"#,
        member.facility_id,
        member.user_id,
        since,
    )
    .fetch_one(executor)
    .await?;
    let response = SyncResponse {
        customers: row.customers,
        bookings: row.bookings,
        blocks: row.blocks,
        notifications: row.notifications,
        deletions: row.deletions.0,
        ..SyncResponse::new(SyncCursor {
            epoch: member.sync_epoch,
            revision: row.revision,
        })
    };
    Ok((response, row.config_revision))
}

async fn load_facility_config(
    connection: &mut PgConnection,
    facility_id: Uuid,
) -> ApiResult<FacilityConfig> {
    let facility = load_facility(connection, facility_id).await?;
    let courts = load_courts(connection, facility_id).await?;
    let rules = load_price_rules(connection, facility_id).await?;
    let members = sqlx::query_as!(
        FacilityMember,
        r#"SELECT users.id AS user_id, name, role AS "role: Role", status = 'active' AS "active!"
           FROM memberships JOIN users ON users.id = user_id
           WHERE facility_id = $1 ORDER BY memberships.created_at, memberships.id"#,
        facility_id,
    )
    .fetch_all(connection)
    .await?;

    let price_table = PriceTable::new(&rules);
    let mut price_intervals = Vec::new();
    for court in courts.iter().filter(|court| court.deleted_at.is_none()) {
        for sport in &court.sports {
            let prices = price_table.resolve(court.id, sport);
            price_intervals.extend(prices.to_intervals(court.id, sport));
        }
    }
    Ok(FacilityConfig {
        facility,
        courts,
        members,
        price_intervals,
    })
}
