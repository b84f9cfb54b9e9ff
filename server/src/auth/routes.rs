use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, post};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::sessions::{self, RefreshToken};
use super::{access_records, sign_in_codes};
use crate::error::ApiResult;
use crate::http::client_address::ClientAddress;
use crate::mail::EmailAddress;
use crate::notifications;
use crate::state::AppState;
use crate::validation::ValidatedJson;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(request_code)
        .service(verify_code)
        .service(refresh_tokens)
        .service(sign_out);
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
struct RequestCodeRequest {
    email: EmailAddress,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
struct VerifyCodeRequest {
    email: EmailAddress,
    /// Six digits. Spaces and punctuation between them are ignored.
    code: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
struct RefreshRequest {
    refresh_token: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
struct SignOutRequest {
    refresh_token: String,
    /// The push token of this device, which stops receiving pushes.
    device_token: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TokenPair {
    /// A JWT with `sub` and `exp`, valid for 15 minutes.
    access_token: String,
    /// Valid for 60 days. Each refresh replaces it.
    refresh_token: String,
}

/// Sends a sign-in code. The answer is the same for known and unknown addresses.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = RequestCodeRequest,
    responses((status = 204, description = "The code was sent"))
)]
#[post("/auth/request-code")]
async fn request_code(
    client: ClientAddress,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<RequestCodeRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limits.check_sign_in_request(client)?;
    sign_in_codes::send_code(&state, request.email).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Exchanges a sign-in code for tokens.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = VerifyCodeRequest,
    responses((status = 200, body = TokenPair))
)]
#[post("/auth/verify")]
async fn verify_code(
    client: ClientAddress,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<VerifyCodeRequest>,
) -> ApiResult<Json<TokenPair>> {
    state.rate_limits.check_sign_in_request(client)?;
    let code: String = request.code.matches(char::is_alphanumeric).collect();
    sign_in_codes::redeem_code(&state, &request.email, &code).await?;
    let token = sessions::start_session(&state.pool, &request.email, state.clock.now()).await?;
    grant_access(&state, client, token).await
}

/// Exchanges a refresh token for a new pair.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = RefreshRequest,
    responses((status = 200, body = TokenPair))
)]
#[post("/auth/refresh")]
async fn refresh_tokens(
    client: ClientAddress,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<RefreshRequest>,
) -> ApiResult<Json<TokenPair>> {
    state.rate_limits.check_session_request(client)?;
    let now = state.clock.now();
    let token = sessions::rotate_token(&state.pool, &request.refresh_token, now).await?;
    grant_access(&state, client, token).await
}

/// Ends the session of a refresh token.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = SignOutRequest,
    responses((status = 204, description = "Signed out"))
)]
#[post("/auth/sign-out")]
async fn sign_out(
    client: ClientAddress,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<SignOutRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limits.check_session_request(client)?;
    sessions::end_session(&state.pool, &request.refresh_token).await?;
    // Knowing the device token is enough, so that a device whose session expired can unregister.
    if let Some(device_token) = request.device_token {
        notifications::delete_device_token(&state.pool, &device_token).await?;
    }
    Ok(HttpResponse::NoContent().finish())
}

async fn grant_access(
    state: &AppState,
    client: ClientAddress,
    token: RefreshToken,
) -> ApiResult<Json<TokenPair>> {
    let now = state.clock.now();
    access_records::record_access(&state.pool, token.user_id, client, now).await?;
    Ok(Json(TokenPair {
        access_token: state.signing_keys.issue_access_token(token.user_id, now)?,
        refresh_token: token.secret,
    }))
}
