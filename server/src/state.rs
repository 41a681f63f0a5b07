use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::assistant::Model;
use crate::auth::{Mailer, TokenKeys};
use crate::config::Config;
use crate::limits::RateLimiters;
use crate::metrics::Metrics;
use crate::relay::Relay;

#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    /// Cancelling it starts a graceful shutdown.
    pub shutdown: CancellationToken,
    pub(crate) assistant_model: Option<Arc<Model>>,
    pub(crate) mailer: Arc<Mailer>,
    pub(crate) token_keys: Arc<TokenKeys>,
    pub(crate) rate_limiters: Arc<RateLimiters>,
    pub(crate) metrics: Arc<Metrics>,
    pub(crate) relay: Arc<Relay>,
}

impl AppState {
    pub async fn new(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        let metrics = Arc::default();
        Ok(Self {
            assistant_model: Model::from_config(&config)?.map(Arc::new),
            mailer: Arc::new(Mailer::new(&config)?),
            token_keys: Arc::new(TokenKeys::new(&config.token_secret)?),
            rate_limiters: Arc::default(),
            relay: Arc::new(Relay::start(&config, &pool, &metrics).await?),
            metrics,
            shutdown: CancellationToken::new(),
            config: Arc::new(config),
            pool,
        })
    }
}
