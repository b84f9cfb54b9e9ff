use actix_web::get;
use actix_web::web::{Data, Json};
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::cursor::SyncCursor;
use super::model::SyncResponse;
use super::repository::{load_changes, load_snapshot};
use crate::auth::Member;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::validation::ValidatedQuery;

pub fn configure(config: &mut ServiceConfig) {
    config.service(sync_changes);
}

#[derive(Debug, Deserialize, Validate, IntoParams)]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
struct SyncQuery {
    /// The `cursor` of the previous response.
    since: Option<String>,
}

/// Get the changes after a cursor, or a snapshot when it is missing, unknown or too far behind.
#[utoipa::path(tag = "sync", params(SyncQuery), responses((status = 200, body = SyncResponse)))]
#[get("/sync")]
async fn sync_changes(
    member: Member,
    state: Data<AppState>,
    ValidatedQuery(query): ValidatedQuery<SyncQuery>,
) -> ApiResult<Json<SyncResponse>> {
    let latest = SyncCursor {
        epoch: member.sync_epoch,
        revision: member.revision,
    };
    let response = match query.since.as_deref().and_then(SyncCursor::parse) {
        Some(since) if since == latest => SyncResponse::new(latest),
        Some(since) if since.can_advance_to(latest) => {
            load_changes(&state.pool, &member, since.revision).await?
        }
        _ => load_snapshot(&state.pool, &member).await?,
    };
    Ok(Json(response))
}
