//! The write path. Every write to a facility's data goes through a `FacilityTransaction`, except
//! the SQL function `try_create_booking`, which takes the same steps in one round trip.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, Weak};
use std::time::Duration;

use anyhow::anyhow;
use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgTransaction};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use uuid::Uuid;

use crate::auth::{Member, Role};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{Change, EventHub};
use crate::state::AppState;

/// One writer holds the facility's row lock while the next already waits for it.
const CONNECTIONS_PER_FACILITY: usize = 2;
const WRITE_QUEUE_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Debug, Clone, Copy, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "deletion_type", rename_all = "snake_case")]
pub enum DeletionType {
    Customer,
    Booking,
    Block,
    Notification,
    PriceRule,
    Payment,
}

/// A transaction that begins by incrementing the facility's revision. That row lock orders the
/// facility's writes, so revision order is commit order and `/sync` never skips a late commit.
/// Dropping it without `commit` writes nothing.
pub struct FacilityTransaction {
    pub facility_id: Uuid,
    /// The revision that every changed row takes.
    pub revision: i64,
    pub config_revision: i64,
    pub now: DateTime<Utc>,
    /// The author, or `None` in a background job.
    pub user_id: Option<Uuid>,
    pub role: Option<Role>,
    transaction: PgTransaction<'static>,
    event_hub: Arc<EventHub>,
    _permit: OwnedSemaphorePermit,
}

impl FacilityTransaction {
    pub async fn begin(state: &AppState, member: &Member) -> ApiResult<Self> {
        let mut transaction = Self::begin_job(state, member.facility_id).await?;
        transaction.user_id = Some(member.user_id);
        transaction.role = Some(member.role);
        Ok(transaction)
    }

    /// Begins a write that has no author.
    pub async fn begin_job(state: &AppState, facility_id: Uuid) -> ApiResult<Self> {
        let permit = state.write_queues.acquire_permit(facility_id).await?;
        let mut transaction = state.pool.begin().await?;
        let facility = sqlx::query!(
            "UPDATE facilities SET revision = revision + 1 WHERE id = $1
             RETURNING revision, config_revision",
            facility_id
        )
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ErrorCode::NotFound)?;
        Ok(Self {
            facility_id,
            revision: facility.revision,
            config_revision: facility.config_revision,
            now: state.clock.now(),
            user_id: None,
            role: None,
            transaction,
            event_hub: state.event_hub.clone(),
            _permit: permit,
        })
    }

    pub fn connection(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }

    pub fn is_owner(&self) -> bool {
        self.role == Some(Role::Owner)
    }

    /// Makes `/sync` resend the facility, its courts, members and prices, and makes open event
    /// streams recheck their membership.
    pub async fn mark_config_changed(&mut self) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE facilities SET config_revision = revision WHERE id = $1",
            self.facility_id
        )
        .execute(self.connection())
        .await?;
        self.config_revision = self.revision;
        Ok(())
    }

    pub async fn record_deletions(
        &mut self,
        deletion_type: DeletionType,
        ids: &[Uuid],
    ) -> ApiResult<()> {
        if ids.is_empty() {
            return Ok(());
        }
        sqlx::query!(
            "INSERT INTO deletions (facility_id, type, id, revision)
             SELECT $1, $2, unnest($3::uuid[]), $4
             ON CONFLICT DO NOTHING",
            self.facility_id,
            deletion_type as DeletionType,
            ids,
            self.revision
        )
        .execute(self.connection())
        .await?;
        Ok(())
    }

    pub async fn is_deleted(&mut self, deletion_type: DeletionType, id: Uuid) -> ApiResult<bool> {
        let is_deleted = sqlx::query_scalar!(
            r#"SELECT EXISTS (
                SELECT FROM deletions WHERE facility_id = $1 AND type = $2 AND id = $3
            ) AS "exists!""#,
            self.facility_id,
            deletion_type as DeletionType,
            id
        )
        .fetch_one(self.connection())
        .await?;
        Ok(is_deleted)
    }

    /// Commits, then announces the revision. A `NOTIFY` inside the transaction would serialize the
    /// commits of all facilities.
    pub async fn commit(self) -> ApiResult<()> {
        self.transaction.commit().await?;
        self.event_hub.queue_announcement(Change {
            facility_id: self.facility_id,
            revision: self.revision,
            config_revision: self.config_revision,
        });
        Ok(())
    }
}

/// Makes a facility's writes wait in memory rather than on its row lock, where a burst would hold
/// every connection of the pool.
#[derive(Default)]
pub struct WriteQueues(Mutex<HashMap<Uuid, Weak<Semaphore>>>);

impl WriteQueues {
    pub async fn acquire_permit(&self, facility_id: Uuid) -> ApiResult<OwnedSemaphorePermit> {
        let permit = self.get_semaphore(facility_id).acquire_owned();
        match tokio::time::timeout(WRITE_QUEUE_TIMEOUT, permit).await {
            Ok(permit) => Ok(permit.expect("the semaphore is never closed")),
            Err(_) => Err(ApiError::Unavailable(anyhow!(
                "the write queue of facility {facility_id} timed out"
            ))),
        }
    }

    fn get_semaphore(&self, facility_id: Uuid) -> Arc<Semaphore> {
        let mut semaphores = self.0.lock().expect("no holder of this lock panics");
        if let Some(semaphore) = semaphores.get(&facility_id).and_then(Weak::upgrade) {
            return semaphore;
        }
        semaphores.retain(|_, semaphore| semaphore.strong_count() > 0);
        let semaphore = Arc::new(Semaphore::new(CONNECTIONS_PER_FACILITY));
        semaphores.insert(facility_id, Arc::downgrade(&semaphore));
        semaphore
    }
}
