//! The life of a WebSocket: authentication, registration and the reason for its end.

use tokio::time::timeout;
use uuid::Uuid;

use super::connection::Connection;
use super::dispatcher::Notification;
use super::events::{ClientEvent, ServerEvent};
use super::reconcile::reconcile_devices;
use super::socket::EventSocket;
use crate::auth::authenticate_token;
use crate::error::{ApiError, ApiResult};
use crate::limits;
use crate::state::AppState;

pub async fn serve_socket(state: &AppState, socket: &mut EventSocket) {
    // Polling the shared token would make every connection contend for its lock.
    let shutdown = state.shutdown.child_token();
    let result = tokio::select! {
        result = run_session(state, socket) => result,
        () = shutdown.cancelled() => Err(ApiError::Unavailable("node")),
    };
    let final_event = result.err().map(|error| match error {
        ApiError::DeviceRevoked => ServerEvent::Revoked,
        error => ServerEvent::Error(error.into()),
    });
    socket.close(final_event).await;
}

/// Queries are boxed here and in `Connection`, or their futures would enlarge every idle task.
async fn run_session(state: &AppState, socket: &mut EventSocket) -> ApiResult<()> {
    let device_id = Box::pin(authenticate_socket(state, socket)).await?;
    let dispatcher = &state.relay.dispatcher;
    let registration = dispatcher
        .registry
        .register_connection(device_id, socket.opened_at)?;
    let inbox = &registration.inbox;
    dispatcher.broadcast_notification(Notification::Connected {
        device_id,
        opened_at: inbox.opened_at,
    });
    // Finds the envelopes and any revocation that committed before the registration.
    Box::pin(reconcile_devices(state, &[device_id])).await?;

    let mut connection = Connection::new(state, socket, device_id, inbox);
    tokio::select! {
        biased;
        reason = inbox.wait_for_close() => Err(reason.into()),
        result = connection.handle_events() => result,
    }
}

async fn authenticate_socket(state: &AppState, socket: &mut EventSocket) -> ApiResult<Uuid> {
    let first_event = timeout(limits::FIRST_FRAME_TIMEOUT, socket.receive_event())
        .await
        .map_err(|_| {
            ApiError::InvalidRequest(format!(
                "no auth event arrived in {:?}",
                limits::FIRST_FRAME_TIMEOUT
            ))
        })??;
    let Some(ClientEvent::Auth(credentials)) = first_event else {
        return Err(ApiError::InvalidRequest(
            "first event must have type auth".into(),
        ));
    };
    Ok(authenticate_token(state, &credentials.token)
        .await?
        .device_id)
}
