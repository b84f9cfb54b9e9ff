use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::model::{CreateInviteRequest, MembershipStatus, StaffMember};
use crate::auth::{AuthenticatedUser, Role};
use crate::error::{ApiResult, ErrorCode};
use crate::transaction::FacilityTransaction;

/// Lists every membership, removed ones included: the owner first, then in order of invitation.
pub async fn list_memberships(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
) -> ApiResult<Vec<StaffMember>> {
    let memberships = sqlx::query_as!(
        StaffMember,
        r#"SELECT m.id, m.user_id, COALESCE(u.name, '') AS "name!", m.invited_email AS email,
               m.role AS "role: Role", m.status AS "status: MembershipStatus"
           FROM memberships m
           LEFT JOIN users u ON u.id = m.user_id
           WHERE m.facility_id = $1
           ORDER BY m.role, m.created_at, m.id"#,
        facility_id
    )
    .fetch_all(executor)
    .await?;
    Ok(memberships)
}

pub async fn find_membership(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
    id: Uuid,
) -> ApiResult<Option<StaffMember>> {
    let memberships = list_memberships(executor, facility_id).await?;
    Ok(memberships.into_iter().find(|member| member.id == id))
}

/// Makes `user` the owner of a new facility. Fails with `already_member` when they have one.
pub async fn add_owner(
    connection: &mut PgConnection,
    user: &AuthenticatedUser,
    facility_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    leave_suspended_facility(connection, user.id).await?;
    sqlx::query!(
        "INSERT INTO memberships (facility_id, id, user_id, role, status, invited_email, created_at)
         VALUES ($1, gen_random_uuid(), $2, 'owner', 'active', $3, $4)",
        facility_id,
        user.id,
        user.email,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails with `already_invited` when a concurrent request took the id or the address.
pub async fn insert_invitation(
    pool: &PgPool,
    facility_id: Uuid,
    request: &CreateInviteRequest,
    now: DateTime<Utc>,
) -> ApiResult<StaffMember> {
    let invitation = sqlx::query_as!(
        StaffMember,
        r#"INSERT INTO memberships (facility_id, id, role, status, invited_email, created_at)
           VALUES ($1, $2, 'manager', 'invited', $3, $4)
           ON CONFLICT DO NOTHING
           RETURNING id, user_id, '' AS "name!", invited_email AS email, role AS "role: Role",
               status AS "status: MembershipStatus""#,
        facility_id,
        request.id,
        request.email.as_str(),
        now
    )
    .fetch_optional(pool)
    .await?;
    Ok(invitation.ok_or(ErrorCode::AlreadyInvited)?)
}

/// The row stays, so that history still shows the name and a retried invitation is not sent again.
pub async fn remove_membership(transaction: &mut FacilityTransaction, id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH removed AS (
             UPDATE memberships SET status = 'removed' WHERE facility_id = $1 AND id = $2
             RETURNING user_id
         )
         DELETE FROM notifications
         WHERE facility_id = $1 AND user_id IN (SELECT user_id FROM removed)",
        transaction.facility_id,
        id
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Returns the facility of an invitation to `user` that is open or already accepted.
pub async fn find_inviting_facility(
    pool: &PgPool,
    user: &AuthenticatedUser,
    invitation_id: Uuid,
) -> ApiResult<Option<Uuid>> {
    let facility_id = sqlx::query_scalar!(
        "SELECT m.facility_id FROM memberships m
         JOIN facilities f ON f.id = m.facility_id
         WHERE m.id = $1 AND m.invited_email = $2 AND m.status <> 'removed'
             AND f.deletion_requested_at IS NULL
         ORDER BY m.created_at",
        invitation_id,
        user.email
    )
    .fetch_optional(pool)
    .await?;
    Ok(facility_id)
}

pub async fn accept_invitation(
    transaction: &mut FacilityTransaction,
    user: &AuthenticatedUser,
    invitation_id: Uuid,
) -> ApiResult<()> {
    leave_suspended_facility(transaction.connection(), user.id).await?;
    sqlx::query!(
        "DELETE FROM memberships WHERE facility_id = $1 AND user_id = $2 AND status = 'removed'",
        transaction.facility_id,
        user.id
    )
    .execute(transaction.connection())
    .await?;
    sqlx::query_scalar!(
        "UPDATE memberships SET status = 'active', user_id = $3
         WHERE facility_id = $1 AND id = $2 AND status <> 'removed'
         RETURNING id",
        transaction.facility_id,
        invitation_id,
        user.id
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(())
}

/// Returns whether the invitation was addressed to `user` and has not been accepted.
pub async fn decline_invitation(
    pool: &PgPool,
    user: &AuthenticatedUser,
    invitation_id: Uuid,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "UPDATE memberships SET status = 'removed'
         WHERE id = $1 AND invited_email = $2 AND user_id IS NULL",
        invitation_id,
        user.email
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Frees a manager whose facility awaits its purge to join another. No device syncs that facility
/// meanwhile, and cancelling the deletion resends its members.
async fn leave_suspended_facility(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE memberships m SET status = 'removed'
         FROM facilities f
         WHERE m.user_id = $1 AND m.role = 'manager' AND f.id = m.facility_id
             AND f.deletion_requested_at IS NOT NULL",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
