use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(_config: &mut ServiceConfig) {}

pub async fn refresh_expired_statistics(_state: &AppState) -> ApiResult<()> {
    Ok(())
}
