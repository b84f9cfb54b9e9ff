use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, patch, post, put};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{Court, CreateCourtRequest, ReorderCourtsRequest, UpdateCourtRequest};
use super::repository;
use crate::auth::Owner;
use crate::error::{ApiResult, ErrorCode};
use crate::series::end_court_series;
use crate::state::AppState;
use crate::transaction::FacilityTransaction;
use crate::validation::ValidatedJson;
use crate::{blocks, prices};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_court)
        .service(reorder_courts)
        .service(update_court)
        .service(delete_court);
}

/// Register a court.
#[utoipa::path(
    tag = "courts",
    request_body = CreateCourtRequest,
    responses((status = 201, body = Court), (status = 200, body = Court))
)]
#[post("/courts")]
async fn create_court(
    Owner(owner): Owner,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CreateCourtRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &owner).await?;
    match repository::find_court(&mut transaction, request.id).await? {
        Some(court) if court.deleted_at.is_some() => Err(ErrorCode::NotFound.into()),
        Some(court) => Ok(HttpResponse::Ok().json(court)),
        None => {
            let court = repository::insert_court(&mut transaction, request).await?;
            transaction.commit().await?;
            Ok(HttpResponse::Created().json(court))
        }
    }
}

/// Set the order of the calendar's columns.
#[utoipa::path(tag = "courts", request_body = ReorderCourtsRequest, responses((status = 204)))]
#[put("/courts/order")]
async fn reorder_courts(
    Owner(owner): Owner,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<ReorderCourtsRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &owner).await?;
    repository::reorder_courts(&mut transaction, &request.court_ids).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Change a court. Deactivating it ends its series and keeps its other bookings.
#[utoipa::path(
    tag = "courts",
    request_body = UpdateCourtRequest,
    responses((status = 200, body = Court))
)]
#[patch("/courts/{id}")]
async fn update_court(
    Owner(owner): Owner,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateCourtRequest>,
) -> ApiResult<Json<Court>> {
    let mut transaction = FacilityTransaction::begin(&state, &owner).await?;
    let previous = repository::load_court(&mut transaction, *id).await?;
    let court = request.apply_to(previous.clone());
    repository::update_court(&mut transaction, &court).await?;
    if previous.active && !court.active {
        end_court_series(&mut transaction, court.id).await?;
    }
    transaction.commit().await?;
    Ok(Json(court))
}

/// Delete a court that has no future bookings. Its past bookings and revenue stay.
#[utoipa::path(tag = "courts", responses((status = 204)))]
#[delete("/courts/{id}")]
async fn delete_court(
    Owner(owner): Owner,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &owner).await?;
    let court = repository::find_court(&mut transaction, *id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    if court.deleted_at.is_some() {
        return Ok(HttpResponse::NoContent().finish());
    }
    if repository::has_future_bookings(&mut transaction, court.id).await? {
        return Err(ErrorCode::CourtHasFutureBookings.into());
    }

    let court = Court {
        active: false,
        deleted_at: Some(transaction.now),
        ..court
    };
    repository::update_court(&mut transaction, &court).await?;
    end_court_series(&mut transaction, court.id).await?;
    prices::repository::delete_court_price_rules(&mut transaction, court.id).await?;
    blocks::repository::delete_future_court_blocks(&mut transaction, court.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
