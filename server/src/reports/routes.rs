use actix_web::get;
use actix_web::web::{Data, Json};
use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::Report;
use super::period::Period;
use super::report_builder::build_report;
use super::repository::ReportScope;
use crate::auth::Owner;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::state::AppState;
use crate::validation::{ValidatedQuery, validate_date};

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_report);
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ReportQuery {
    /// The first business date.
    #[garde(custom(validate_date))]
    from: NaiveDate,
    /// The last business date, less than three years after `from`.
    #[garde(custom(validate_date))]
    to: NaiveDate,
    /// Limits every figure to one court.
    #[garde(skip)]
    court_id: Option<Uuid>,
}

/// Occupancy, revenue and their breakdowns for a period.
#[utoipa::path(tag = "reports", params(ReportQuery), responses((status = 200, body = Report)))]
#[get("/reports")]
async fn get_report(
    Owner(owner): Owner,
    state: Data<AppState>,
    ValidatedQuery(query): ValidatedQuery<ReportQuery>,
) -> ApiResult<Json<Report>> {
    let period = Period::new(query.from, query.to)
        .ok_or_else(|| ApiError::invalid_field("to", FieldErrorCode::OutOfRange))?;
    let scope = ReportScope {
        facility_id: owner.facility_id,
        court_id: query.court_id,
    };
    Ok(Json(
        build_report(&state.pool, scope, period, state.clock.now()).await?,
    ))
}
