use std::sync::Arc;

use sqlx::PgPool;

use crate::auth::{Mailer, TokenKeys};
use crate::config::Config;
use crate::limits::RateLimiters;
use crate::relay::Relay;

#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub mailer: Arc<Mailer>,
    pub token_keys: Arc<TokenKeys>,
    pub rate_limiters: Arc<RateLimiters>,
    pub relay: Arc<Relay>,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        Ok(Self {
            mailer: Arc::new(Mailer::new(&config)?),
            token_keys: Arc::new(TokenKeys::new(&config.token_secret)?),
            rate_limiters: Arc::default(),
            relay: Arc::new(Relay::new(&pool)),
            config: Arc::new(config),
            pool,
        })
    }
}
