use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, patch, post};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::{Me, deletion, profile};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::validation::ValidatedJson;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_me)
        .service(update_me)
        .service(request_account_deletion)
        .service(cancel_account_deletion);
}

#[derive(Deserialize, Validate, ToSchema)]
struct UpdateMeRequest {
    #[garde(length(chars, min = 2, max = 80))]
    #[schema(min_length = 2, max_length = 80)]
    name: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
struct CreateDeletionRequest {
    /// Required from an owner, as confirmation.
    facility_name: Option<String>,
}

/// Returns the signed-in user, their membership and their invitations.
#[utoipa::path(tag = "account", responses((status = 200, body = Me)))]
#[get("/me")]
async fn get_me(user: AuthenticatedUser, state: Data<AppState>) -> ApiResult<Json<Me>> {
    Ok(Json(profile::load_me(&state, user.id).await?))
}

/// Changes the user's name.
#[utoipa::path(
    tag = "account",
    request_body = UpdateMeRequest,
    responses((status = 200, body = Me))
)]
#[patch("/me")]
async fn update_me(
    user: AuthenticatedUser,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<UpdateMeRequest>,
) -> ApiResult<Json<Me>> {
    profile::rename_user(&state, user.id, &request.name).await?;
    Ok(Json(profile::load_me(&state, user.id).await?))
}

/// Deletes the account.
///
/// An owner's facility is suspended at once and purged after 7 days, together with the account.
/// Any other account is deleted at once.
#[utoipa::path(
    tag = "account",
    request_body = CreateDeletionRequest,
    responses((status = 202, description = "The deletion was accepted"))
)]
#[post("/me/deletion")]
async fn request_account_deletion(
    user: AuthenticatedUser,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CreateDeletionRequest>,
) -> ApiResult<HttpResponse> {
    let facility_name = request.facility_name.unwrap_or_default();
    deletion::request_deletion(&state, &user, &facility_name).await?;
    Ok(HttpResponse::Accepted().finish())
}

/// Cancels the owner's pending deletion, which restores every member's access.
#[utoipa::path(tag = "account", responses((status = 204, description = "No deletion is pending")))]
#[delete("/me/deletion")]
async fn cancel_account_deletion(
    user: AuthenticatedUser,
    state: Data<AppState>,
) -> ApiResult<HttpResponse> {
    deletion::cancel_deletion(&state, &user).await?;
    Ok(HttpResponse::NoContent().finish())
}
