use uuid::Uuid;

use super::model::Block;
use crate::error::ApiResult;
use crate::transaction::{DeletionType, FacilityTransaction};

pub async fn find_block(
    transaction: &mut FacilityTransaction,
    block_id: Uuid,
) -> ApiResult<Option<Block>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT blocks AS "block!: Block" FROM blocks WHERE facility_id = $1 AND id = $2"#,
        transaction.facility_id,
        block_id,
    )
    .fetch_optional(transaction.connection())
    .await?)
}

/// Inserts or updates `block`. Fails with `slot_conflict` when its period is not free.
pub async fn save_block(transaction: &mut FacilityTransaction, block: &Block) -> ApiResult<Block> {
    Ok(sqlx::query_scalar!(
        r#"INSERT INTO blocks (facility_id, id, court_id, starts_at, ends_at, reason, closure_id,
               revision)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
           ON CONFLICT (facility_id, id) DO UPDATE SET court_id = $3, starts_at = $4, ends_at = $5,
               reason = $6, closure_id = $7, revision = $8
           RETURNING blocks AS "block!: Block""#,
        transaction.facility_id,
        block.id,
        block.court_id,
        block.starts_at,
        block.ends_at,
        block.reason,
        block.closure_id,
        transaction.revision,
    )
    .fetch_one(transaction.connection())
    .await?)
}

pub async fn delete_blocks(
    transaction: &mut FacilityTransaction,
    block_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM blocks WHERE facility_id = $1 AND id = ANY($2)",
        transaction.facility_id,
        block_ids,
    )
    .execute(transaction.connection())
    .await?;
    transaction
        .record_deletions(DeletionType::Block, block_ids)
        .await
}

/// Deletes the court's blocks that have not started. Earlier ones still count in past occupancy.
pub async fn delete_future_court_blocks(
    transaction: &mut FacilityTransaction,
    court_id: Uuid,
) -> ApiResult<()> {
    let block_ids = sqlx::query_scalar!(
        "SELECT id FROM blocks WHERE facility_id = $1 AND court_id = $2 AND starts_at >= $3",
        transaction.facility_id,
        court_id,
        transaction.now,
    )
    .fetch_all(transaction.connection())
    .await?;
    delete_blocks(transaction, &block_ids).await
}
