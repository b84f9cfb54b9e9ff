use actix_web::get;
use actix_web::web::{Data, Json, Path};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{CustomerExport, ExportPart, ExportPeriod, FacilityExport};
use super::parts::split_into_parts;
use super::repository;
use crate::auth::Owner;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::validation::ValidatedQuery;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_export_parts)
        .service(export_facility)
        .service(export_customer);
}

/// Split a period into consecutive parts of at most 10,000 bookings, to export one at a time.
#[utoipa::path(
    tag = "export",
    params(ExportPeriod),
    responses((status = 200, body = Vec<ExportPart>))
)]
#[get("/export/parts")]
async fn list_export_parts(
    Owner(owner): Owner,
    state: Data<AppState>,
    ValidatedQuery(period): ValidatedQuery<ExportPeriod>,
) -> ApiResult<Json<Vec<ExportPart>>> {
    let counts = repository::count_daily_bookings(&state.pool, owner.facility_id, period).await?;
    Ok(Json(split_into_parts(period, &counts)))
}

/// The facility's data, with the bookings of a period. More than 10,000 bookings are refused.
#[utoipa::path(
    tag = "export",
    params(ExportPeriod),
    responses((status = 200, body = FacilityExport))
)]
#[get("/export")]
async fn export_facility(
    Owner(owner): Owner,
    state: Data<AppState>,
    ValidatedQuery(period): ValidatedQuery<ExportPeriod>,
) -> ApiResult<Json<FacilityExport>> {
    Ok(Json(
        repository::load_facility_export(&state.pool, owner.facility_id, period).await?,
    ))
}

/// One customer's data, for their access request under the LGPD.
#[utoipa::path(tag = "export", responses((status = 200, body = CustomerExport)))]
#[get("/customers/{id}/export")]
async fn export_customer(
    Owner(owner): Owner,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<CustomerExport>> {
    Ok(Json(
        repository::load_customer_export(&state.pool, owner.facility_id, *id).await?,
    ))
}
