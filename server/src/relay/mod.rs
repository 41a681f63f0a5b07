//! Stores encrypted envelopes until their recipient acknowledges them, and forwards encrypted signals.

mod connection;
mod enqueue;
mod events;
mod mailbox;
mod registry;
mod writer;

use std::sync::Arc;

use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::{State, WebSocketUpgrade};
use axum::response::Response;
pub use events::{ClientEvent, RefusalCode, ServerEvent};
pub use mailbox::{create_mailbox, revoke_mailbox};
use sqlx::PgPool;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use self::registry::Registry;
use self::writer::WriterPool;
use crate::error::{ApiError, ApiResult};
use crate::limits;
use crate::state::AppState;

/// The default of 128 KiB would dominate the memory of an idle connection.
const READ_BUFFER_BYTES: usize = 2048;

pub struct Relay {
    registry: Arc<Registry>,
    writers: WriterPool,
}

impl Relay {
    pub fn new(pool: &PgPool) -> Self {
        let registry = Arc::default();
        Self {
            writers: WriterPool::new(pool, &registry),
            registry,
        }
    }

    pub fn disconnect_device(&self, device_id: Uuid, reason: ApiError) {
        self.registry.close_connection(device_id, reason);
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
    Ok(upgrade
        .map_err(|_| ApiError::InvalidRequest("request is not a WebSocket upgrade".into()))?
        .read_buffer_size(READ_BUFFER_BYTES)
        .max_frame_size(limits::MAX_WEBSOCKET_MESSAGE_BYTES)
        .max_message_size(limits::MAX_WEBSOCKET_MESSAGE_BYTES)
        .on_upgrade(|socket| connection::serve_socket(state, socket)))
}
