use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(_config: &mut ServiceConfig) {}

pub async fn extend_open_series(_state: &AppState) -> ApiResult<()> {
    Ok(())
}
