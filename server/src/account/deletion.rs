//! Account deletion. An owner's request suspends the facility and can be cancelled until the purge.
//! Any other account is deleted at once.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::auth::AuthenticatedUser;
use crate::error::{ApiResult, ErrorCode};
use crate::jobs::run_for_each_facility;
use crate::mail::EmailAddress;
use crate::state::AppState;
use crate::transaction::FacilityTransaction;

const GRACE_PERIOD: TimeDelta = TimeDelta::days(7);

struct OwnedFacility {
    id: Uuid,
    name: String,
}

pub async fn request_deletion(
    state: &AppState,
    user: &AuthenticatedUser,
    typed_facility_name: &str,
) -> ApiResult<()> {
    let Some(facility) = find_owned_facility(&state.pool, user.id).await? else {
        return delete_account_now(state, user.id).await;
    };
    if normalize_name(typed_facility_name) != normalize_name(&facility.name) {
        return Err(ErrorCode::FacilityNameMismatch.into());
    }
    suspend_facility(state, facility.id, user.id).await
}

/// Acts on a request that reached the operator by e-mail. Returns whether the account exists.
pub async fn request_deletion_by_email(state: &AppState, email: &EmailAddress) -> ApiResult<bool> {
    let user_id = sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", email.as_str())
        .fetch_optional(&state.pool)
        .await?;
    let Some(user_id) = user_id else {
        return Ok(false);
    };
    match find_owned_facility(&state.pool, user_id).await? {
        Some(facility) => suspend_facility(state, facility.id, user_id).await?,
        None => delete_account_now(state, user_id).await?,
    }
    Ok(true)
}

async fn suspend_facility(state: &AppState, facility_id: Uuid, owner_id: Uuid) -> ApiResult<()> {
    let mut transaction = FacilityTransaction::begin_job(state, facility_id).await?;
    sqlx::query!(
        "WITH request AS (
             INSERT INTO deletion_requests
                 (id, user_id, facility_id, status, requested_at, purge_at)
             VALUES (gen_random_uuid(), $1, $2, 'pending', $3, $4)
             ON CONFLICT (facility_id) DO NOTHING
         )
         UPDATE facilities SET deletion_requested_at = $3
         WHERE id = $2 AND deletion_requested_at IS NULL",
        owner_id,
        facility_id,
        transaction.now,
        transaction.now + GRACE_PERIOD
    )
    .execute(transaction.connection())
    .await?;
    transaction.mark_config_changed().await?;
    transaction.commit().await
}

pub async fn cancel_deletion(state: &AppState, user: &AuthenticatedUser) -> ApiResult<()> {
    let Some(facility) = find_owned_facility(&state.pool, user.id).await? else {
        return Ok(());
    };
    let mut transaction = FacilityTransaction::begin_job(state, facility.id).await?;
    sqlx::query!(
        "WITH request AS (DELETE FROM deletion_requests WHERE facility_id = $1)
         UPDATE facilities SET deletion_requested_at = NULL WHERE id = $1",
        facility.id
    )
    .execute(transaction.connection())
    .await?;
    transaction.mark_config_changed().await?;
    transaction.commit().await
}

/// The job step that deletes each facility whose grace period has ended, and its owner's account.
pub async fn purge_due_accounts(state: &AppState) -> ApiResult<()> {
    let facility_ids = sqlx::query_scalar!(
        r#"SELECT facility_id AS "facility_id!" FROM deletion_requests
           WHERE facility_id IS NOT NULL AND purge_at <= $1
           ORDER BY purge_at"#,
        state.clock.now()
    )
    .fetch_all(&state.pool)
    .await?;
    run_for_each_facility(state, facility_ids, purge_facility).await
}

async fn purge_facility(mut transaction: FacilityTransaction) -> ApiResult<()> {
    // The owner may have cancelled while this job waited for the facility's lock.
    let Some(owner_id) = sqlx::query_scalar!(
        r#"UPDATE deletion_requests SET status = 'done' WHERE facility_id = $1 AND purge_at <= $2
           RETURNING user_id AS "user_id!""#,
        transaction.facility_id,
        transaction.now
    )
    .fetch_optional(transaction.connection())
    .await?
    else {
        return Ok(());
    };
    // The delete cascades through years of bookings.
    sqlx::query!("SET LOCAL statement_timeout = 0")
        .execute(transaction.connection())
        .await?;
    sqlx::query!(
        "DELETE FROM facilities WHERE id = $1",
        transaction.facility_id
    )
    .execute(transaction.connection())
    .await?;
    // Devices of the facilities that the owner once managed have their name cached.
    sqlx::query!(
        "UPDATE facilities SET revision = revision + 1, config_revision = revision + 1
         WHERE id IN (SELECT facility_id FROM memberships WHERE user_id = $1)",
        owner_id
    )
    .execute(transaction.connection())
    .await?;
    delete_user(transaction.connection(), owner_id).await?;
    transaction.commit().await
}

async fn delete_account_now(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    leave_facilities(state, user_id).await?;
    let mut transaction = state.pool.begin().await?;
    record_completed_request(&mut transaction, state.clock.now()).await?;
    delete_user(&mut transaction, user_id).await?;
    Ok(transaction.commit().await?)
}

/// Removes the user from the members that devices have cached, former facilities included.
async fn leave_facilities(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let facility_ids = sqlx::query_scalar!(
        "SELECT facility_id FROM memberships WHERE user_id = $1",
        user_id
    )
    .fetch_all(&state.pool)
    .await?;
    for facility_id in facility_ids {
        let mut transaction = FacilityTransaction::begin_job(state, facility_id).await?;
        sqlx::query!(
            "WITH inbox AS (DELETE FROM notifications WHERE facility_id = $1 AND user_id = $2)
             DELETE FROM memberships WHERE facility_id = $1 AND user_id = $2",
            facility_id,
            user_id
        )
        .execute(transaction.connection())
        .await?;
        transaction.mark_config_changed().await?;
        transaction.commit().await?;
    }
    Ok(())
}

async fn record_completed_request(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO deletion_requests (id, status, requested_at, purge_at)
         VALUES (gen_random_uuid(), 'done', $1, $1)",
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Sessions and device tokens cascade. Rows that hold only the address are deleted here.
async fn delete_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING email),
             codes AS (DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted_user))
         DELETE FROM memberships WHERE invited_email IN (SELECT email FROM deleted_user)",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn find_owned_facility(pool: &PgPool, user_id: Uuid) -> ApiResult<Option<OwnedFacility>> {
    let facility = sqlx::query_as!(
        OwnedFacility,
        "SELECT id, name FROM facilities WHERE owner_id = $1",
        user_id
    )
    .fetch_optional(pool)
    .await?;
    Ok(facility)
}

/// Ignores case and spacing, which a phone's keyboard changes by itself.
fn normalize_name(name: &str) -> String {
    name.to_lowercase().split_whitespace().collect()
}
