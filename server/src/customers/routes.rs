use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::erasure::erase_customer;
use super::model::{
    CreateCustomerRequest, Customer, CustomerBookingPage, CustomerBookingsQuery,
    UpdateCustomerRequest,
};
use super::repository::{find_customer, load_customer, load_customer_bookings, save_customer};
use crate::auth::Member;
use crate::error::{ApiResult, ErrorCode};
use crate::state::AppState;
use crate::transaction::{DeletionType, FacilityTransaction};
use crate::validation::{ValidatedJson, ValidatedQuery};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_customer)
        .service(update_customer)
        .service(delete_customer)
        .service(list_customer_bookings);
}

/// Add a customer. Two customers may share a phone number.
#[utoipa::path(
    tag = "customers",
    request_body = CreateCustomerRequest,
    responses((status = 201, body = Customer), (status = 200, body = Customer))
)]
#[post("/customers")]
async fn create_customer(
    member: Member,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CreateCustomerRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    if let Some(customer) = find_customer(&mut transaction, request.id).await? {
        return Ok(HttpResponse::Ok().json(customer));
    }
    let customer = save_customer(&mut transaction, &request.normalize()?).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(customer))
}

/// Change a customer's contact details or preferences.
#[utoipa::path(
    tag = "customers",
    request_body = UpdateCustomerRequest,
    responses((status = 200, body = Customer))
)]
#[patch("/customers/{id}")]
async fn update_customer(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateCustomerRequest>,
) -> ApiResult<Json<Customer>> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    let customer = load_customer(&mut transaction, *id).await?;
    let customer =
        save_customer(&mut transaction, &request.apply_to(customer).normalize()?).await?;
    transaction.commit().await?;
    Ok(Json(customer))
}

/// Delete a customer: end their series, cancel their future bookings and erase their personal data.
#[utoipa::path(tag = "customers", responses((status = 204)))]
#[delete("/customers/{id}")]
async fn delete_customer(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    if find_customer(&mut transaction, *id).await?.is_some() {
        erase_customer(&mut transaction, *id).await?;
        transaction.commit().await?;
    } else if !transaction.is_deleted(DeletionType::Customer, *id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(HttpResponse::NoContent().finish())
}

/// List a customer's bookings, latest first.
#[utoipa::path(
    tag = "customers",
    params(CustomerBookingsQuery),
    responses((status = 200, body = CustomerBookingPage))
)]
#[get("/customers/{id}/bookings")]
async fn list_customer_bookings(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedQuery(query): ValidatedQuery<CustomerBookingsQuery>,
) -> ApiResult<Json<CustomerBookingPage>> {
    let now = state.clock.now();
    Ok(Json(
        load_customer_bookings(&state.pool, member.facility_id, *id, query.cursor, now).await?,
    ))
}
