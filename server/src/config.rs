use std::net::SocketAddr;
use std::num::NonZeroU32;
use std::path::PathBuf;

use axum::http::HeaderValue;
use ipnet::IpNet;
use lettre::message::Mailbox;

const MIN_SECRET_BYTES: usize = 32;

#[derive(clap::Parser)]
pub struct Config {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Pooled PostgreSQL connections; the relay's writers open 4 more
    #[arg(long, env, default_value = "10")]
    pub database_pool_size: NonZeroU32,

    /// Key that signs bearer tokens
    #[arg(long, env, hide_env_values = true)]
    pub token_secret: String,

    /// Key that hashes email addresses and sign-in codes; changing it orphans every account
    #[arg(long, env, hide_env_values = true)]
    pub email_hash_secret: String,

    /// SMTP server, such as smtps://user:password@mail.example.com
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of sign-in emails
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Directory for uploaded blobs
    #[arg(long, env)]
    pub blob_directory: PathBuf,

    /// Address of the HTTP and WebSocket listener
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Address of a separate listener for Prometheus metrics
    #[arg(long, env)]
    pub metrics_address: Option<SocketAddr>,

    /// Comma-separated servers of the NATS cluster that connects several nodes
    #[arg(long, env, hide_env_values = true, value_delimiter = ',')]
    pub nats_url: Vec<String>,

    /// Comma-separated browser origins that may call the API
    #[arg(long, env, value_delimiter = ',')]
    pub cors_origins: Vec<HeaderValue>,

    /// Comma-separated CIDR ranges of proxies whose X-Forwarded-For header is trusted
    #[arg(long, env, value_delimiter = ',')]
    pub trusted_proxies: Vec<IpNet>,

    /// Comma-separated stun: and turn: URLs of the operator's coturn
    #[arg(long, env, value_delimiter = ',')]
    pub ice_server_urls: Vec<String>,

    /// coturn's static-auth-secret
    #[arg(long, env, hide_env_values = true)]
    pub turn_secret: Option<String>,

    /// Base URL of the assistant's chat-completions server, such as http://127.0.0.1:11434/v1
    #[arg(long, env, hide_env_values = true, requires = "assistant_model")]
    pub assistant_url: Option<String>,

    /// Name of the model at ASSISTANT_URL
    #[arg(long, env, requires = "assistant_url")]
    pub assistant_model: Option<String>,
}

impl Config {
    /// Runs after parsing, because clap's own validation errors print the rejected value.
    pub fn validate_secrets(&self) -> anyhow::Result<()> {
        for (name, secret) in [
            ("TOKEN_SECRET", &self.token_secret),
            ("EMAIL_HASH_SECRET", &self.email_hash_secret),
        ] {
            anyhow::ensure!(
                secret.len() >= MIN_SECRET_BYTES,
                "{name} has {} bytes; at least {MIN_SECRET_BYTES} are required",
                secret.len()
            );
        }
        anyhow::ensure!(
            self.turn_secret.is_some()
                || !self
                    .ice_server_urls
                    .iter()
                    .any(|url| url.starts_with("turn")),
            "ICE_SERVER_URLS names a TURN server, so TURN_SECRET is required"
        );
        Ok(())
    }
}
