use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use sqlx::Connection;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(check_liveness).service(check_readiness);
}

/// Succeeds while the process answers requests.
#[utoipa::path(tag = "health", security(()), responses((status = 200, description = "Alive")))]
#[get("/health/live")]
async fn check_liveness() -> HttpResponse {
    HttpResponse::Ok().finish()
}

/// Succeeds while the database is reachable.
#[utoipa::path(tag = "health", security(()), responses((status = 200, description = "Ready")))]
#[get("/health/ready")]
async fn check_readiness(state: Data<AppState>) -> ApiResult<HttpResponse> {
    state.pool.acquire().await?.ping().await?;
    Ok(HttpResponse::Ok().finish())
}
