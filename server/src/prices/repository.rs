use sqlx::PgConnection;
use uuid::Uuid;

use super::model::PriceRule;
use crate::courts::repository::load_court;
use crate::error::ApiResult;
use crate::transaction::{DeletionType, FacilityTransaction};

/// Lists the rules in creation order.
pub async fn load_price_rules(
    connection: &mut PgConnection,
    facility_id: Uuid,
) -> ApiResult<Vec<PriceRule>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT price_rules AS "rule!: PriceRule" FROM price_rules
           WHERE facility_id = $1 ORDER BY creation_order"#,
        facility_id,
    )
    .fetch_all(connection)
    .await?)
}

pub async fn find_price_rule(
    transaction: &mut FacilityTransaction,
    rule_id: Uuid,
) -> ApiResult<Option<PriceRule>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT price_rules AS "rule!: PriceRule" FROM price_rules
           WHERE facility_id = $1 AND id = $2"#,
        transaction.facility_id,
        rule_id,
    )
    .fetch_optional(transaction.connection())
    .await?)
}

/// Inserts `rule`, or updates it and keeps its creation order.
pub async fn save_price_rule(
    transaction: &mut FacilityTransaction,
    rule: PriceRule,
) -> ApiResult<PriceRule> {
    if let Some(court_id) = rule.court_id {
        load_court(transaction, court_id).await?;
    }
    let rule = sqlx::query_scalar!(
        r#"INSERT INTO price_rules (facility_id, id, court_id, sport, weekdays, start_minute,
               end_minute, price_per_hour_cents, created_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
           ON CONFLICT (facility_id, id) DO UPDATE SET court_id = $3, sport = $4, weekdays = $5,
               start_minute = $6, end_minute = $7, price_per_hour_cents = $8
           RETURNING price_rules AS "rule!: PriceRule""#,
        transaction.facility_id,
        rule.id,
        rule.court_id,
        rule.sport,
        &rule.weekdays,
        rule.start.to_minutes(),
        rule.end.to_minutes(),
        rule.price_per_hour_cents,
        rule.created_at,
    )
    .fetch_one(transaction.connection())
    .await?;
    transaction.mark_config_changed().await?;
    Ok(rule)
}

pub async fn delete_price_rules(
    transaction: &mut FacilityTransaction,
    rule_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM price_rules WHERE facility_id = $1 AND id = ANY($2)",
        transaction.facility_id,
        rule_ids,
    )
    .execute(transaction.connection())
    .await?;
    transaction
        .record_deletions(DeletionType::PriceRule, rule_ids)
        .await?;
    transaction.mark_config_changed().await
}

pub async fn delete_court_price_rules(
    transaction: &mut FacilityTransaction,
    court_id: Uuid,
) -> ApiResult<()> {
    let rule_ids = sqlx::query_scalar!(
        "SELECT id FROM price_rules WHERE facility_id = $1 AND court_id = $2",
        transaction.facility_id,
        court_id,
    )
    .fetch_all(transaction.connection())
    .await?;
    delete_price_rules(transaction, &rule_ids).await
}
