use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use anyhow::anyhow;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::invitation_mail::send_invitation;
use super::model::{CreateInviteRequest, MembershipStatus, StaffMember};
use super::repository;
use crate::account::{self, Me};
use crate::auth::{AuthenticatedUser, Owner, Role};
use crate::error::{ApiResult, ErrorCode};
use crate::mail::EmailAddress;
use crate::state::AppState;
use crate::transaction::FacilityTransaction;
use crate::validation::ValidatedJson;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_staff)
        .service(create_invite)
        .service(resend_invite)
        .service(remove_staff_member)
        .service(accept_invitation)
        .service(decline_invitation);
}

/// Lists the owner, the managers and the open invitations.
#[utoipa::path(tag = "staff", responses((status = 200, body = Vec<StaffMember>)))]
#[get("/staff")]
async fn list_staff(
    Owner(owner): Owner,
    state: Data<AppState>,
) -> ApiResult<Json<Vec<StaffMember>>> {
    let mut staff = repository::list_memberships(&state.pool, owner.facility_id).await?;
    staff.retain(|member| member.status != MembershipStatus::Removed);
    Ok(Json(staff))
}

/// Invites a manager by e-mail. Nothing is stored when the message cannot be sent.
#[utoipa::path(
    tag = "staff",
    request_body = CreateInviteRequest,
    responses((status = 201, body = StaffMember), (status = 200, body = StaffMember))
)]
#[post("/staff/invites")]
async fn create_invite(
    Owner(owner): Owner,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CreateInviteRequest>,
) -> ApiResult<HttpResponse> {
    let memberships = repository::list_memberships(&state.pool, owner.facility_id).await?;
    if let Some(stored) = memberships.iter().find(|member| member.id == request.id) {
        return match stored.status {
            MembershipStatus::Removed => Err(ErrorCode::NotFound.into()),
            _ => Ok(HttpResponse::Ok().json(stored)),
        };
    }
    ensure_address_is_new(&memberships, &request.email)?;

    send_invitation(&state, &owner, request.email.clone()).await?;
    let now = state.clock.now();
    let invitation =
        repository::insert_invitation(&state.pool, owner.facility_id, &request, now).await?;
    Ok(HttpResponse::Created().json(invitation))
}

fn ensure_address_is_new(memberships: &[StaffMember], email: &EmailAddress) -> ApiResult<()> {
    memberships
        .iter()
        .filter(|member| member.email == email.as_str())
        .try_for_each(|member| match member.status {
            MembershipStatus::Active => Err(ErrorCode::AlreadyMember.into()),
            MembershipStatus::Invited => Err(ErrorCode::AlreadyInvited.into()),
            MembershipStatus::Removed => Ok(()),
        })
}

/// Sends an open invitation's message again.
#[utoipa::path(tag = "staff", responses((status = 204, description = "The message was sent")))]
#[post("/staff/invites/{id}/resend")]
async fn resend_invite(
    Owner(owner): Owner,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let invitation = repository::find_membership(&state.pool, owner.facility_id, *id)
        .await?
        .filter(|member| member.status == MembershipStatus::Invited)
        .ok_or(ErrorCode::NotFound)?;
    let email = EmailAddress::parse(&invitation.email)
        .map_err(|_| anyhow!("the address of invitation {id} is invalid"))?;
    send_invitation(&state, &owner, email).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Removes a manager or revokes an invitation.
#[utoipa::path(tag = "staff", responses((status = 204, description = "Removed")))]
#[delete("/staff/{id}")]
async fn remove_staff_member(
    Owner(owner): Owner,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &owner).await?;
    let member = repository::find_membership(transaction.connection(), owner.facility_id, *id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    if member.role == Role::Owner {
        return Err(ErrorCode::Forbidden.into());
    }
    if member.status != MembershipStatus::Removed {
        repository::remove_membership(&mut transaction, member.id).await?;
        transaction.mark_config_changed().await?;
        transaction.commit().await?;
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Accepts an invitation to the signed-in user's address.
#[utoipa::path(tag = "staff", responses((status = 200, body = Me)))]
#[post("/invitations/{id}/accept")]
async fn accept_invitation(
    user: AuthenticatedUser,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Me>> {
    let facility_id = repository::find_inviting_facility(&state.pool, &user, *id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    let mut transaction = FacilityTransaction::begin_job(&state, facility_id).await?;
    repository::accept_invitation(&mut transaction, &user, *id).await?;
    transaction.mark_config_changed().await?;
    transaction.commit().await?;
    Ok(Json(account::load_me(&state, user.id).await?))
}

/// Declines an invitation to the signed-in user's address.
#[utoipa::path(tag = "staff", responses((status = 204, description = "Declined")))]
#[post("/invitations/{id}/decline")]
async fn decline_invitation(
    user: AuthenticatedUser,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    if !repository::decline_invitation(&state.pool, &user, *id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(HttpResponse::NoContent().finish())
}
