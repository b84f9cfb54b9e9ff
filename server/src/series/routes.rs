use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::creation::{insert_series, preview_new_series};
use super::ending::end_series_from;
use super::model::{BookingSeries, SeriesDetail, SeriesPreview, SeriesSummary};
use super::month::{load_detail, load_summaries, pay_month};
use super::pricing::apply_reprice;
use super::repository::{claim_request_id, find_series, load_series};
use super::requests::{
    CreateSeriesRequest, EndSeriesRequest, MonthQuery, PayMonthRequest, RepriceSeriesRequest,
    UpdateSeriesRequest,
};
use super::update::{apply_update, plan_update};
use crate::auth::{Member, Owner};
use crate::bookings::writes::record_alert;
use crate::error::ApiResult;
use crate::notifications::NotificationType;
use crate::state::AppState;
use crate::transaction::{DeletionType, FacilityTransaction};
use crate::validation::{ValidatedJson, ValidatedQuery};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(preview_series)
        .service(create_series)
        .service(list_series)
        .service(get_series)
        .service(preview_series_update)
        .service(update_series)
        .service(end_series)
        .service(reprice_series)
        .service(pay_series_month);
}

/// List the dates that a new series would book and skip. Nothing is stored.
#[utoipa::path(
    tag = "series",
    request_body = CreateSeriesRequest,
    responses((status = 200, body = SeriesPreview))
)]
#[post("/booking-series/preview")]
async fn preview_series(
    member: Member,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CreateSeriesRequest>,
) -> ApiResult<Json<SeriesPreview>> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    // After a lost response, the retry must not conflict with its own occurrences.
    if let Some(series) = find_series(&mut transaction, request.id).await? {
        return Ok(Json(SeriesPreview {
            dates: Vec::new(),
            skipped_dates: series.skipped_dates,
        }));
    }
    Ok(Json(preview_new_series(&mut transaction, request).await?))
}

/// Book a slot every week or fortnight. Dates on which it is taken are skipped.
#[utoipa::path(
    tag = "series",
    request_body = CreateSeriesRequest,
    responses((status = 201, body = BookingSeries), (status = 200, body = BookingSeries))
)]
#[post("/booking-series")]
async fn create_series(
    member: Member,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CreateSeriesRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    if let Some(series) = find_series(&mut transaction, request.id).await? {
        return Ok(HttpResponse::Ok().json(series));
    }
    let (series, bookings) = insert_series(&mut transaction, request).await?;
    record_alert(&mut transaction, NotificationType::NewBooking, &bookings).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(series))
}

/// List the series of a month, each with its next game, total and balance.
#[utoipa::path(
    tag = "series",
    params(MonthQuery),
    responses((status = 200, body = Vec<SeriesSummary>))
)]
#[get("/booking-series")]
async fn list_series(
    member: Member,
    state: Data<AppState>,
    ValidatedQuery(query): ValidatedQuery<MonthQuery>,
) -> ApiResult<Json<Vec<SeriesSummary>>> {
    let now = state.clock.now();
    Ok(Json(
        load_summaries(&state.pool, member.facility_id, None, query.month, now).await?,
    ))
}

/// Get a series with its games of one month.
#[utoipa::path(tag = "series", params(MonthQuery), responses((status = 200, body = SeriesDetail)))]
#[get("/booking-series/{id}")]
async fn get_series(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedQuery(query): ValidatedQuery<MonthQuery>,
) -> ApiResult<Json<SeriesDetail>> {
    let now = state.clock.now();
    Ok(Json(
        load_detail(&state.pool, member.facility_id, *id, query.month, now).await?,
    ))
}

/// List the dates that an edit would change and leave in place. Nothing is stored.
#[utoipa::path(
    tag = "series",
    request_body = UpdateSeriesRequest,
    responses((status = 200, body = SeriesPreview))
)]
#[post("/booking-series/{id}/preview")]
async fn preview_series_update(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateSeriesRequest>,
) -> ApiResult<Json<SeriesPreview>> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    let series = load_series(&mut transaction, *id).await?;
    if !claim_request_id(&mut transaction, *id, request.request_id).await? {
        return Ok(Json(SeriesPreview {
            dates: Vec::new(),
            skipped_dates: Vec::new(),
        }));
    }
    Ok(Json(
        plan_update(&mut transaction, series, &request)
            .await?
            .to_preview(),
    ))
}

/// Edit an occurrence and those that follow it.
#[utoipa::path(
    tag = "series",
    request_body = UpdateSeriesRequest,
    responses((status = 200, body = BookingSeries))
)]
#[patch("/booking-series/{id}")]
async fn update_series(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateSeriesRequest>,
) -> ApiResult<Json<BookingSeries>> {
    write_once(
        &state,
        &member,
        *id,
        request.request_id,
        async |transaction, series| {
            let plan = plan_update(transaction, series, &request).await?;
            apply_update(transaction, plan).await
        },
    )
    .await
}

/// End a series, deleting its unpaid future occurrences.
#[utoipa::path(
    tag = "series",
    request_body = EndSeriesRequest,
    responses((status = 200, body = BookingSeries))
)]
#[post("/booking-series/{id}/end")]
async fn end_series(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(request): ValidatedJson<EndSeriesRequest>,
) -> ApiResult<Json<BookingSeries>> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    let series = load_series(&mut transaction, *id).await?;
    if let Some(booking_id) = request.from_booking_id
        && series.ended_at.is_some()
        && transaction
            .is_deleted(DeletionType::Booking, booking_id)
            .await?
    {
        return Ok(Json(series));
    }
    let series = end_series_from(&mut transaction, series, request.from_booking_id).await?;
    transaction.commit().await?;
    Ok(Json(series))
}

/// Change the price of a series' future occurrences.
#[utoipa::path(
    tag = "series",
    request_body = RepriceSeriesRequest,
    responses((status = 200, body = BookingSeries))
)]
#[post("/booking-series/{id}/reprice")]
async fn reprice_series(
    Owner(owner): Owner,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(request): ValidatedJson<RepriceSeriesRequest>,
) -> ApiResult<Json<BookingSeries>> {
    write_once(
        &state,
        &owner,
        *id,
        request.request_id,
        async |transaction, series| apply_reprice(transaction, series, &request).await,
    )
    .await
}

/// Record the payment of a month's whole balance.
#[utoipa::path(
    tag = "series",
    request_body = PayMonthRequest,
    responses((status = 200, body = BookingSeries))
)]
#[post("/booking-series/{id}/payments")]
async fn pay_series_month(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(request): ValidatedJson<PayMonthRequest>,
) -> ApiResult<Json<BookingSeries>> {
    write_once(
        &state,
        &member,
        *id,
        request.request_id,
        async |transaction, series| {
            pay_month(transaction, &series, &request).await?;
            Ok(series)
        },
    )
    .await
}

/// Commits `write` on the series, unless the series has already received `request_id`.
async fn write_once(
    state: &AppState,
    member: &Member,
    series_id: Uuid,
    request_id: Uuid,
    write: impl AsyncFnOnce(&mut FacilityTransaction, BookingSeries) -> ApiResult<BookingSeries>,
) -> ApiResult<Json<BookingSeries>> {
    let mut transaction = FacilityTransaction::begin(state, member).await?;
    let mut series = load_series(&mut transaction, series_id).await?;
    if claim_request_id(&mut transaction, series_id, request_id).await? {
        series = write(&mut transaction, series).await?;
        transaction.commit().await?;
    }
    Ok(Json(series))
}
