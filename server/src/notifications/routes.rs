use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, patch, post, put};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{
    DeviceTokenRequest, Notification, NotificationSettings, UpdateNotificationRequest,
};
use super::{devices, inbox};
use crate::auth::{AuthenticatedUser, Member};
use crate::error::{ApiResult, ErrorCode};
use crate::state::AppState;
use crate::transaction::FacilityTransaction;
use crate::validation::ValidatedJson;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(mark_all_notifications_read)
        .service(update_notification)
        .service(save_notification_settings)
        .service(save_device_token);
}

/// Marks an item of the user's inbox as read or unread.
#[utoipa::path(
    tag = "notifications",
    request_body = UpdateNotificationRequest,
    responses((status = 200, body = Notification))
)]
#[patch("/notifications/{id}")]
async fn update_notification(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateNotificationRequest>,
) -> ApiResult<Json<Notification>> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    let notification = inbox::set_read(&mut transaction, *id, request.read)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    transaction.commit().await?;
    Ok(Json(notification))
}

/// Marks the user's whole inbox as read.
#[utoipa::path(tag = "notifications", responses((status = 204, description = "All read")))]
#[post("/notifications/read-all")]
async fn mark_all_notifications_read(
    member: Member,
    state: Data<AppState>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    inbox::mark_all_read(&mut transaction).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Chooses which types of alert the user receives.
#[utoipa::path(
    tag = "notifications",
    request_body = NotificationSettings,
    responses((status = 200, body = NotificationSettings))
)]
#[put("/me/notification-settings")]
async fn save_notification_settings(
    user: AuthenticatedUser,
    state: Data<AppState>,
    ValidatedJson(settings): ValidatedJson<NotificationSettings>,
) -> ApiResult<Json<NotificationSettings>> {
    inbox::save_settings(&state.pool, user.id, &settings).await?;
    Ok(Json(settings))
}

/// Registers a device for the user's pushes.
#[utoipa::path(
    tag = "notifications",
    request_body = DeviceTokenRequest,
    responses((status = 204, description = "Registered"))
)]
#[put("/me/device-token")]
async fn save_device_token(
    user: AuthenticatedUser,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<DeviceTokenRequest>,
) -> ApiResult<HttpResponse> {
    devices::save_device_token(&state.pool, user.id, &request, state.clock.now()).await?;
    Ok(HttpResponse::NoContent().finish())
}
