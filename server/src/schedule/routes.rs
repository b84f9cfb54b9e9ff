use actix_web::get;
use actix_web::web::{Data, Json};
use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::repository::{Schedule, load_schedule};
use crate::auth::AccessToken;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::state::AppState;
use crate::validation::{ValidatedQuery, validate_date};

const MAX_DAY_COUNT: i64 = 62;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_schedule);
}

#[derive(Debug, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct ScheduleQuery {
    /// The first business date.
    #[garde(custom(validate_date))]
    from: NaiveDate,
    /// The last business date. The range has at most 62 dates.
    #[garde(custom(validate_date))]
    to: NaiveDate,
}

/// Get the bookings and blocks of a range of business dates.
#[utoipa::path(tag = "schedule", params(ScheduleQuery), responses((status = 200, body = Schedule)))]
#[get("/schedule")]
async fn get_schedule(
    token: AccessToken,
    state: Data<AppState>,
    ValidatedQuery(query): ValidatedQuery<ScheduleQuery>,
) -> ApiResult<Json<Schedule>> {
    let day_count = (query.to - query.from).num_days() + 1;
    if !(1..=MAX_DAY_COUNT).contains(&day_count) {
        return Err(ApiError::invalid_field("to", FieldErrorCode::OutOfRange));
    }
    Ok(Json(
        load_schedule(&state.pool, token.user_id, query.from, query.to).await?,
    ))
}
