use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::gaps::find_price_gaps;
use super::model::{CreatePriceRuleRequest, PriceRule, PriceRuleList, UpdatePriceRuleRequest};
use super::repository;
use crate::auth::Owner;
use crate::courts::repository::load_courts;
use crate::error::{ApiResult, ErrorCode};
use crate::facility::repository::load_facility;
use crate::state::AppState;
use crate::transaction::{DeletionType, FacilityTransaction};
use crate::validation::ValidatedJson;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_price_rules)
        .service(create_price_rule)
        .service(update_price_rule)
        .service(delete_price_rule);
}

/// List the price rules, and the opening hours that none of them covers.
#[utoipa::path(tag = "prices", responses((status = 200, body = PriceRuleList)))]
#[get("/price-rules")]
async fn list_price_rules(
    Owner(owner): Owner,
    state: Data<AppState>,
) -> ApiResult<Json<PriceRuleList>> {
    let mut connection = state.pool.acquire().await?;
    let facility = load_facility(&mut connection, owner.facility_id).await?;
    let courts = load_courts(&mut connection, owner.facility_id).await?;
    let rules = repository::load_price_rules(&mut connection, owner.facility_id).await?;
    let gaps = find_price_gaps(&rules, &courts, &facility.opening_hours);
    Ok(Json(PriceRuleList { rules, gaps }))
}

/// Add a price rule. Existing bookings keep their prices.
#[utoipa::path(
    tag = "prices",
    request_body = CreatePriceRuleRequest,
    responses((status = 201, body = PriceRule), (status = 200, body = PriceRule))
)]
#[post("/price-rules")]
async fn create_price_rule(
    Owner(owner): Owner,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CreatePriceRuleRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &owner).await?;
    if let Some(rule) = repository::find_price_rule(&mut transaction, request.id).await? {
        return Ok(HttpResponse::Ok().json(rule));
    }
    if transaction
        .is_deleted(DeletionType::PriceRule, request.id)
        .await?
    {
        return Err(ErrorCode::NotFound.into());
    }
    let rule = request.into_rule(transaction.now);
    let rule = repository::save_price_rule(&mut transaction, rule).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(rule))
}

/// Change a price rule. It keeps its creation order, which breaks ties between rules.
#[utoipa::path(
    tag = "prices",
    request_body = UpdatePriceRuleRequest,
    responses((status = 200, body = PriceRule))
)]
#[patch("/price-rules/{id}")]
async fn update_price_rule(
    Owner(owner): Owner,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdatePriceRuleRequest>,
) -> ApiResult<Json<PriceRule>> {
    let mut transaction = FacilityTransaction::begin(&state, &owner).await?;
    let rule = repository::find_price_rule(&mut transaction, *id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    let rule = repository::save_price_rule(&mut transaction, request.apply_to(rule)).await?;
    transaction.commit().await?;
    Ok(Json(rule))
}

/// Delete a price rule.
#[utoipa::path(tag = "prices", responses((status = 204)))]
#[delete("/price-rules/{id}")]
async fn delete_price_rule(
    Owner(owner): Owner,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &owner).await?;
    if repository::find_price_rule(&mut transaction, *id)
        .await?
        .is_some()
    {
        repository::delete_price_rules(&mut transaction, &[*id]).await?;
        transaction.commit().await?;
    } else if !transaction.is_deleted(DeletionType::PriceRule, *id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(HttpResponse::NoContent().finish())
}
