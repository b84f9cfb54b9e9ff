use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::{Member, Role};
use crate::error::{ApiResult, ErrorCode};
use crate::notifications::NotificationSettings;
use crate::state::AppState;
use crate::transaction::FacilityTransaction;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Me {
    user: User,
    #[schema(required)]
    membership: Option<Membership>,
    invitations: Vec<Invitation>,
    /// Present while the user's facility awaits its purge.
    #[schema(required)]
    deletion_request: Option<DeletionRequest>,
    notification_settings: NotificationSettings,
    /// Whether the server has a push relay. Without one, the app schedules local reminders.
    push_available: bool,
}

#[derive(Serialize, ToSchema)]
struct User {
    id: Uuid,
    /// Empty until the user sets it.
    name: String,
    email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Membership {
    facility_id: Uuid,
    role: Role,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Invitation {
    id: Uuid,
    facility_name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeletionRequest {
    facility_name: String,
    purge_at: DateTime<Utc>,
}

pub async fn load_me(state: &AppState, user_id: Uuid) -> ApiResult<Me> {
    let row = sqlx::query!(
        r#"SELECT u.name, u.email, u.notify_new_booking, u.notify_cancellation, u.notify_reminder,
               m.facility_id AS "facility_id?", m.role AS "role?: Role",
               f.name AS "facility_name?", f.deletion_requested_at AS "deletion_requested_at?",
               d.purge_at AS "purge_at?",
               ARRAY(
                   SELECT jsonb_build_object('id', i.id, 'facilityName', inviter.name)
                   FROM memberships i
                   JOIN facilities inviter ON inviter.id = i.facility_id
                   WHERE i.invited_email = u.email AND i.status = 'invited'
                       AND inviter.deletion_requested_at IS NULL
                   ORDER BY i.created_at, i.id
               ) AS "invitations!: Vec<sqlx::types::Json<Invitation>>"
           FROM users u
           LEFT JOIN memberships m ON m.user_id = u.id AND m.status = 'active'
           LEFT JOIN facilities f ON f.id = m.facility_id
           LEFT JOIN deletion_requests d ON d.user_id = u.id
           WHERE u.id = $1"#,
        user_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ErrorCode::Unauthenticated)?;

    let membership = Option::zip(row.facility_id, row.role)
        .filter(|_| row.deletion_requested_at.is_none())
        .map(|(facility_id, role)| Membership { facility_id, role });
    let deletion_request =
        Option::zip(row.facility_name, row.purge_at).map(|(facility_name, purge_at)| {
            DeletionRequest {
                facility_name,
                purge_at,
            }
        });
    Ok(Me {
        user: User {
            id: user_id,
            name: row.name,
            email: row.email,
        },
        membership,
        invitations: row.invitations.into_iter().map(|json| json.0).collect(),
        deletion_request,
        notification_settings: NotificationSettings {
            new_booking: row.notify_new_booking,
            cancellation: row.notify_cancellation,
            reminder: row.notify_reminder,
        },
        push_available: state.push_sender.is_some(),
    })
}

/// A member's name is part of the facility's configuration, so renaming one is a facility write.
pub async fn rename_user(state: &AppState, user_id: Uuid, name: &str) -> ApiResult<()> {
    let update = sqlx::query!("UPDATE users SET name = $2 WHERE id = $1", user_id, name);
    let Some(member) = Member::find(&state.pool, user_id).await? else {
        update.execute(&state.pool).await?;
        return Ok(());
    };
    let mut transaction = FacilityTransaction::begin(state, &member).await?;
    update.execute(transaction.connection()).await?;
    transaction.mark_config_changed().await?;
    transaction.commit().await
}
