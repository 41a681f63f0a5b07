//! Stores encrypted envelopes until their recipient acknowledges them, and forwards encrypted signals.
//!
//! An envelope goes from the sender's `connection` to a `writer`, which commits it in a `batch`.
//! The `dispatcher` then tells the `inbox` of the recipient's connection, on any node.

mod batch;
mod cluster;
mod committer;
mod connection;
mod dispatcher;
mod events;
mod inbox;
mod mailbox;
mod reconcile;
mod registry;
mod request_queue;
mod retention;
mod session;
mod socket;
mod window;
mod writer;

use std::sync::Arc;

use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::{State, WebSocketUpgrade};
use axum::response::Response;
use chrono::Utc;
pub use events::{ClientEvent, RefusalCode, ServerEvent};
pub use inbox::CloseReason;
pub use mailbox::{close_mailboxes, create_mailbox};
pub use reconcile::reconcile_connections;
pub use retention::{delete_expired_envelopes, purge_closed_mailboxes, purge_mailbox};
use sqlx::PgPool;
use tokio_util::task::TaskTracker;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use self::cluster::Cluster;
use self::dispatcher::{Dispatcher, Notification};
use self::socket::EventSocket;
use self::writer::WriterPool;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::limits;
use crate::metrics::Metrics;
use crate::state::AppState;

/// The default of 128 KiB would dominate the memory of an idle connection.
const READ_BUFFER_BYTES: usize = 2048;

pub struct Relay {
    dispatcher: Arc<Dispatcher>,
    writers: WriterPool,
    sockets: TaskTracker,
}

impl Relay {
    pub async fn start(
        config: &Config,
        pool: &PgPool,
        metrics: &Arc<Metrics>,
    ) -> anyhow::Result<Self> {
        let dispatcher = Arc::new(Dispatcher::start(&config.nats_url).await?);
        Ok(Self {
            writers: WriterPool::start(pool, &dispatcher, metrics),
            dispatcher,
            sockets: TaskTracker::new(),
        })
    }

    /// Waits until `AppState::shutdown` has closed every socket and their last writes are committed.
    pub async fn stop(&self) {
        self.sockets.close();
        self.sockets.wait().await;
        self.writers.stop().await;
    }

    pub fn disconnect_device(&self, device_id: Uuid, reason: CloseReason) {
        self.dispatcher
            .broadcast_notification(Notification::Disconnect { device_id, reason });
    }

    pub fn count_connections(&self) -> usize {
        self.dispatcher.registry.count_connections()
    }

    pub fn is_nats_connected(&self) -> bool {
        self.dispatcher
            .cluster
            .as_ref()
            .is_some_and(Cluster::is_connected)
    }
}

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_relay))
}

/// Upgrades to a WebSocket that carries `ClientEvent` and `ServerEvent` as JSON text frames.
#[utoipa::path(get, path = "/ws", security(()), responses((status = 101, description = "Upgraded")))]
async fn open_relay(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let tracker_token = state.relay.sockets.token();
    // Issued before the response, so it precedes that of any socket that the client opens afterwards.
    let opened_at = state.relay.dispatcher.registry.issue_timestamp(Utc::now());
    Ok(upgrade
        .map_err(|_| ApiError::InvalidRequest("request is not a WebSocket upgrade".into()))?
        .read_buffer_size(READ_BUFFER_BYTES)
        .max_frame_size(limits::MAX_WEBSOCKET_MESSAGE_BYTES)
        .max_message_size(limits::MAX_WEBSOCKET_MESSAGE_BYTES)
        .on_upgrade(async move |stream| {
            session::serve_socket(&state, &mut EventSocket { stream, opened_at }).await;
            drop(tracker_token);
        }))
}
