//! Events over a WebSocket.

use axum::extract::ws::{Message, WebSocket};
use chrono::{DateTime, Utc};
use tokio::time::timeout;

use super::events::{ClientEvent, IncomingEnvelope, IncomingEnvelopes, ServerEvent};
use crate::error::{ApiError, ApiResult};
use crate::limits;

/// A socket keeps a buffer as large as its largest frame, so only a single envelope may exceed this.
const DELIVERY_FRAME_BYTES: usize = 4096;

pub struct EventSocket {
    pub stream: WebSocket,
    pub opened_at: DateTime<Utc>,
}

impl EventSocket {
    /// Returns `None` when the client has closed the socket. Cancelling it loses no event.
    pub async fn receive_event(&mut self) -> ApiResult<Option<ClientEvent>> {
        loop {
            return match self.stream.recv().await {
                None | Some(Ok(Message::Close(_))) => Ok(None),
                Some(Ok(Message::Ping(_) | Message::Pong(_))) => continue,
                Some(Ok(message)) => serde_json::from_slice(&message.into_data())
                    .map(Some)
                    .map_err(|_| {
                        ApiError::InvalidRequest(
                            "frame does not match the ClientEvent schema".into(),
                        )
                    }),
                Some(Err(_)) => Err(ApiError::InvalidRequest(format!(
                    "frame is malformed or exceeds {} bytes",
                    limits::MAX_WEBSOCKET_MESSAGE_BYTES
                ))),
            };
        }
    }

    pub async fn send_frame(&mut self, text: String) -> ApiResult<()> {
        match timeout(
            limits::SOCKET_WRITE_TIMEOUT,
            self.stream.send(Message::text(text)),
        )
        .await
        {
            Ok(Ok(())) => Ok(()),
            _ => Err(ApiError::Unavailable("connection")),
        }
    }

    pub async fn send_event(&mut self, event: ServerEvent) -> ApiResult<()> {
        self.send_frame(event.to_json()).await
    }

    pub async fn send_envelopes(&mut self, envelopes: Vec<IncomingEnvelope>) -> ApiResult<()> {
        let mut remaining = envelopes.into_iter().peekable();
        while let Some(first) = remaining.next() {
            let mut frame_bytes = first.estimate_json_bytes();
            let mut envelopes = vec![first];
            while let Some(next) = remaining
                .next_if(|next| frame_bytes + next.estimate_json_bytes() <= DELIVERY_FRAME_BYTES)
            {
                frame_bytes += next.estimate_json_bytes();
                envelopes.push(next);
            }
            self.send_event(ServerEvent::Envelope(IncomingEnvelopes { envelopes }))
                .await?;
        }
        Ok(())
    }

    /// Waits for the client's close frame, because a reset could discard `final_event` unread.
    pub async fn close(&mut self, final_event: Option<ServerEvent>) {
        let handshake = async {
            if let Some(event) = final_event {
                let _ = self.send_event(event).await;
            }
            let _ = self.stream.send(Message::Close(None)).await;
            while let Some(Ok(_)) = self.stream.recv().await {}
        };
        let _ = timeout(limits::SOCKET_CLOSE_TIMEOUT, handshake).await;
    }
}
