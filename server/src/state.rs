use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::auth::SigningKeys;
use crate::bookings::rules_cache::{RulesCache, create_rules_cache};
use crate::clock::Clock;
use crate::database;
use crate::events::EventHub;
use crate::http::rate_limits::RateLimits;
use crate::mail::Mailer;
use crate::metrics::Metrics;
use crate::push::PushSender;
use crate::settings::Settings;
use crate::transaction::WriteQueues;

/// Everything that handlers and jobs depend on. All of it but `pool` is shared by the process.
#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub settings: Arc<Settings>,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    /// `None` when the operator runs no push relay.
    pub push_sender: Option<Arc<dyn PushSender>>,
    pub signing_keys: Arc<SigningKeys>,
    pub rate_limits: Arc<RateLimits>,
    pub write_queues: Arc<WriteQueues>,
    pub rules_cache: Arc<RulesCache>,
    pub event_hub: Arc<EventHub>,
    pub metrics: Arc<Metrics>,
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(
        settings: Settings,
        mailer: Arc<dyn Mailer>,
        push_sender: Option<Arc<dyn PushSender>>,
        clock: Arc<dyn Clock>,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            pool: database::create_background_pool(&settings.database),
            signing_keys: Arc::new(SigningKeys::new(&settings.jwt_secret)?),
            rate_limits: Arc::new(RateLimits::new(&settings)),
            settings: Arc::new(settings),
            clock,
            mailer,
            push_sender,
            write_queues: Arc::default(),
            rules_cache: Arc::new(create_rules_cache()),
            event_hub: Arc::default(),
            metrics: Arc::default(),
            shutdown: CancellationToken::new(),
        })
    }

    /// A connection dies with the runtime that opened it, so each worker needs its own pool: a
    /// shared one would fail requests as the workers stop one by one.
    pub fn clone_for_worker(&self) -> Self {
        Self {
            pool: database::create_request_pool(&self.settings.database),
            ..self.clone()
        }
    }
}
