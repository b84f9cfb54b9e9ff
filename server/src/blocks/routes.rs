use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{Block, CreateBlockRequest, UpdateBlockRequest};
use super::repository;
use crate::auth::Member;
use crate::courts::repository::load_court;
use crate::error::{ApiResult, ErrorCode};
use crate::state::AppState;
use crate::transaction::{DeletionType, FacilityTransaction};
use crate::validation::ValidatedJson;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_block)
        .service(update_block)
        .service(delete_block);
}

/// Block a court for a period, which may span days.
#[utoipa::path(
    tag = "blocks",
    request_body = CreateBlockRequest,
    responses((status = 201, body = Block), (status = 200, body = Block))
)]
#[post("/blocks")]
async fn create_block(
    member: Member,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CreateBlockRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    if let Some(block) = repository::find_block(&mut transaction, request.id).await? {
        return Ok(HttpResponse::Ok().json(block));
    }
    if transaction
        .is_deleted(DeletionType::Block, request.id)
        .await?
    {
        return Err(ErrorCode::NotFound.into());
    }
    let block = commit_block(transaction, request.into()).await?;
    Ok(HttpResponse::Created().json(block))
}

/// Change a block's court, period or reason.
#[utoipa::path(
    tag = "blocks",
    request_body = UpdateBlockRequest,
    responses((status = 200, body = Block))
)]
#[patch("/blocks/{id}")]
async fn update_block(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateBlockRequest>,
) -> ApiResult<Json<Block>> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    let block = repository::find_block(&mut transaction, *id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    Ok(Json(
        commit_block(transaction, request.apply_to(block)).await?,
    ))
}

/// Delete a block, which frees its period.
#[utoipa::path(tag = "blocks", responses((status = 204)))]
#[delete("/blocks/{id}")]
async fn delete_block(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    if repository::find_block(&mut transaction, *id)
        .await?
        .is_some()
    {
        repository::delete_blocks(&mut transaction, &[*id]).await?;
        transaction.commit().await?;
    } else if !transaction.is_deleted(DeletionType::Block, *id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(HttpResponse::NoContent().finish())
}

async fn commit_block(mut transaction: FacilityTransaction, block: Block) -> ApiResult<Block> {
    block.check_duration()?;
    load_court(&mut transaction, block.court_id).await?;
    let block = repository::save_block(&mut transaction, &block).await?;
    transaction.commit().await?;
    Ok(block)
}
