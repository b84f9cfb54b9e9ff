use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{
    CreateFacilityRequest, EARLIEST_EFFECTIVE_DATE, Facility, UpdateFacilityRequest,
};
use super::repository;
use crate::auth::{AuthenticatedUser, Owner};
use crate::error::{ApiResult, ErrorCode};
use crate::staff;
use crate::state::AppState;
use crate::transaction::FacilityTransaction;
use crate::validation::ValidatedJson;

pub fn configure(config: &mut ServiceConfig) {
    config.service(create_facility).service(update_facility);
}

/// Create a facility, owned by the signed-in user.
#[utoipa::path(
    tag = "facility",
    request_body = CreateFacilityRequest,
    responses((status = 201, body = Facility), (status = 200, body = Facility))
)]
#[post("/facility")]
async fn create_facility(
    user: AuthenticatedUser,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CreateFacilityRequest>,
) -> ApiResult<HttpResponse> {
    let facility = request.into_facility(user.id, state.clock.now());
    let mut transaction = state.pool.begin().await?;
    let mut response = if repository::insert_facility(&mut transaction, &facility).await? {
        repository::save_opening_hours(&mut transaction, &facility, EARLIEST_EFFECTIVE_DATE)
            .await?;
        staff::add_owner(&mut transaction, &user, facility.id, facility.created_at).await?;
        HttpResponse::Created()
    } else {
        HttpResponse::Ok()
    };

    let stored_facility = repository::load_facility(&mut transaction, facility.id).await?;
    if stored_facility.owner_id != user.id {
        return Err(ErrorCode::NotFound.into());
    }
    transaction.commit().await?;
    Ok(response.json(stored_facility))
}

/// Change the facility's settings. New opening hours apply from today and leave bookings as they are.
#[utoipa::path(
    tag = "facility",
    request_body = UpdateFacilityRequest,
    responses((status = 200, body = Facility))
)]
#[patch("/facility")]
async fn update_facility(
    Owner(owner): Owner,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<UpdateFacilityRequest>,
) -> ApiResult<Json<Facility>> {
    let mut transaction = FacilityTransaction::begin(&state, &owner).await?;
    let previous = repository::load_locked_facility(&mut transaction).await?;
    let facility = request.apply_to(previous.clone());

    if facility.timezone != previous.timezone
        && repository::has_bookings(transaction.connection(), facility.id).await?
    {
        return Err(ErrorCode::TimezoneLocked.into());
    }
    repository::update_facility(transaction.connection(), &facility).await?;
    if facility.opening_hours != previous.opening_hours {
        let today = previous.to_calendar().get_business_date(transaction.now);
        repository::save_opening_hours(transaction.connection(), &facility, today).await?;
    }
    transaction.mark_config_changed().await?;
    transaction.commit().await?;
    Ok(Json(facility))
}
