use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Role;
use crate::mail::EmailAddress;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "membership_status", rename_all = "snake_case")]
pub enum MembershipStatus {
    Invited,
    Active,
    Removed,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffMember {
    /// The id of the membership.
    pub id: Uuid,
    /// Null until the invitation is accepted.
    #[schema(required)]
    pub user_id: Option<Uuid>,
    /// Empty until the invitation is accepted and the user sets a name.
    pub name: String,
    pub email: String,
    pub role: Role,
    pub status: MembershipStatus,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct CreateInviteRequest {
    pub id: Uuid,
    pub email: EmailAddress,
}
