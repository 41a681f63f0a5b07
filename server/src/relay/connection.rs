//! One device's WebSocket.

use std::collections::HashSet;

use axum::extract::ws::{Message, WebSocket};
use tokio::sync::mpsc;
use tokio::time::{Instant, sleep_until, timeout};
use uuid::Uuid;

use super::enqueue::{NewEnvelope, Outcome};
use super::events::{
    ClientEvent, IncomingEnvelopes, IncomingSignal, OutgoingEnvelope, OutgoingSignal, Refusal,
    RefusalCode, ServerEvent, StorageAck,
};
use super::mailbox::{delete_envelopes, read_envelopes};
use super::registry::Subscription;
use super::writer::OutcomeSender;
use crate::auth::authenticate_token;
use crate::error::{ApiError, ApiResult};
use crate::limits;
use crate::state::AppState;

/// Five of the largest envelopes stay under `MAX_WEBSOCKET_MESSAGE_BYTES` in base64.
const ENVELOPES_PER_DELIVERY_FRAME: usize = 5;
const SOCKET_CLOSED: ApiError = ApiError::Unavailable("connection");

pub async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let final_event = match run_connection(state, &mut socket).await {
        Ok(()) => return,
        Err(ApiError::DeviceRevoked) => ServerEvent::Revoked,
        Err(error) => ServerEvent::Error(error.into()),
    };
    let _ = send_event(&mut socket, &final_event).await;
}

async fn run_connection(state: AppState, socket: &mut WebSocket) -> ApiResult<()> {
    let first_event = timeout(limits::FIRST_FRAME_TIMEOUT, receive_event(socket))
        .await
        .map_err(|_| {
            ApiError::InvalidRequest("no auth event arrived before the deadline".into())
        })??;
    let Some(ClientEvent::Auth(credentials)) = first_event else {
        return Err(ApiError::InvalidRequest(
            "first event must have type auth".into(),
        ));
    };
    let device_id = authenticate_token(&state, &credentials.token)
        .await?
        .device_id;
    let subscription = state.relay.registry.register_connection(device_id);
    // A revocation that committed before the registration found no connection to close.
    authenticate_token(&state, &credentials.token).await?;
    send_event(socket, &ServerEvent::Ready).await?;

    let (outcome_sender, outcomes) = mpsc::unbounded_channel();
    let mut connection = Connection {
        state,
        socket,
        device_id,
        subscription,
        outcome_sender,
        cursor: 0,
        unacknowledged: Vec::new(),
    };
    connection.handle_events(outcomes).await
}

struct Connection<'a> {
    state: AppState,
    socket: &'a mut WebSocket,
    device_id: Uuid,
    subscription: Subscription,
    outcome_sender: OutcomeSender,
    /// Sequence number of the last delivered envelope.
    cursor: i64,
    /// Id and sequence number of each delivered envelope that awaits its acknowledgement.
    unacknowledged: Vec<(Uuid, i64)>,
}

impl Connection<'_> {
    async fn handle_events(
        &mut self,
        mut outcomes: mpsc::UnboundedReceiver<(Uuid, Outcome)>,
    ) -> ApiResult<()> {
        let mut idle_deadline = Instant::now() + limits::IDLE_TIMEOUT;
        self.deliver_envelopes().await?;
        loop {
            let mut batch = Vec::new();
            tokio::select! {
                Ok(reason) = &mut self.subscription.close_reason => return Err(reason),
                _ = outcomes.recv_many(&mut batch, limits::MAX_ENVELOPES_PER_FRAME) => self.send_storage_ack(batch).await?,
                () = self.subscription.mailbox_changed.notified() => self.deliver_envelopes().await?,
                Some(signal) = self.subscription.signals.recv() => send_event(self.socket, &signal).await?,
                () = sleep_until(idle_deadline) => return Ok(()),
                event = receive_event(self.socket) => {
                    let Some(event) = event? else { return Ok(()) };
                    idle_deadline = Instant::now() + limits::IDLE_TIMEOUT;
                    self.handle_client_event(event).await?;
                }
            }
        }
    }

    async fn handle_client_event(&mut self, event: ClientEvent) -> ApiResult<()> {
        match event {
            ClientEvent::Auth(_) => {
                return Err(ApiError::InvalidRequest(
                    "connection is already authenticated".into(),
                ));
            }
            ClientEvent::Envelope(frame) => self.submit_envelopes(frame.envelopes).await?,
            ClientEvent::Ack(ack) => self.delete_acknowledged(ack.ids).await?,
            ClientEvent::Heartbeat => send_event(self.socket, &ServerEvent::Heartbeat).await?,
            ClientEvent::Presence(signal) => self.forward_signal(signal, ServerEvent::Presence),
            ClientEvent::CallOffer(signal) => self.forward_signal(signal, ServerEvent::CallOffer),
            ClientEvent::CallAnswer(signal) => self.forward_signal(signal, ServerEvent::CallAnswer),
            ClientEvent::CallIce(signal) => self.forward_signal(signal, ServerEvent::CallIce),
            ClientEvent::CallEnd(signal) => self.forward_signal(signal, ServerEvent::CallEnd),
        }
        Ok(())
    }

    fn check_size_and_rate(&self, ciphertext: &[u8]) -> Outcome {
        if ciphertext.len() > limits::MAX_ENVELOPE_BYTES {
            return Err(RefusalCode::EnvelopeTooLarge);
        }
        self.state
            .rate_limiters
            .envelopes_by_device
            .check_key(&self.device_id)
            .map_err(|_| RefusalCode::RateLimited)
    }

    async fn submit_envelopes(&mut self, envelopes: Vec<OutgoingEnvelope>) -> ApiResult<()> {
        limits::require_max_items("envelopes", &envelopes, limits::MAX_ENVELOPES_PER_FRAME)?;
        for OutgoingEnvelope {
            id,
            to_device_id,
            ciphertext,
        } in envelopes
        {
            if let Err(code) = self.check_size_and_rate(&ciphertext) {
                let _ = self.outcome_sender.send((id, Err(code)));
                continue;
            }
            let envelope = NewEnvelope {
                id,
                sender_id: self.device_id,
                recipient_id: to_device_id,
                ciphertext: ciphertext.0,
            };
            self.state
                .relay
                .writers
                .submit_envelope(envelope, self.outcome_sender.clone())
                .await;
        }
        Ok(())
    }

    /// The sender gets no answer, so it cannot tell whether the recipient is online.
    fn forward_signal(
        &self,
        signal: OutgoingSignal,
        create_event: fn(IncomingSignal) -> ServerEvent,
    ) {
        if self.check_size_and_rate(&signal.ciphertext).is_ok() {
            let event = create_event(IncomingSignal {
                from_device_id: self.device_id,
                ciphertext: signal.ciphertext,
            });
            self.state
                .relay
                .registry
                .forward_signal(signal.to_device_id, event);
        }
    }

    async fn send_storage_ack(&mut self, outcomes: Vec<(Uuid, Outcome)>) -> ApiResult<()> {
        let mut ack = StorageAck::default();
        for (id, outcome) in outcomes {
            match outcome {
                Ok(()) => ack.ids.push(id),
                Err(code) => ack.refusals.push(Refusal { id, code }),
            }
        }
        send_event(self.socket, &ServerEvent::Ack(ack)).await
    }

    async fn deliver_envelopes(&mut self) -> ApiResult<()> {
        let capacity = limits::DELIVERY_WINDOW - self.unacknowledged.len();
        let mut rows = read_envelopes(&self.state.pool, self.device_id, self.cursor, capacity)
            .await?
            .into_iter();
        while rows.len() > 0 {
            let envelopes: Vec<_> = rows.by_ref().take(ENVELOPES_PER_DELIVERY_FRAME).collect();
            for envelope in &envelopes {
                self.cursor = envelope.sequence;
                self.unacknowledged.push((envelope.id, envelope.sequence));
            }
            send_event(
                self.socket,
                &ServerEvent::Envelope(IncomingEnvelopes { envelopes }),
            )
            .await?;
        }
        Ok(())
    }

    /// Ids that this connection did not deliver are ignored.
    async fn delete_acknowledged(&mut self, ids: Vec<Uuid>) -> ApiResult<()> {
        let was_window_full = self.unacknowledged.len() == limits::DELIVERY_WINDOW;
        let ids = HashSet::<Uuid>::from_iter(ids);
        let sequences: Vec<i64> = self
            .unacknowledged
            .extract_if(.., |(id, _)| ids.contains(id))
            .map(|(_, sequence)| sequence)
            .collect();
        if sequences.is_empty() {
            return Ok(());
        }
        delete_envelopes(&self.state.pool, self.device_id, &sequences).await?;
        if was_window_full {
            self.deliver_envelopes().await?;
        }
        Ok(())
    }
}

/// Returns `None` when the client has closed the socket.
async fn receive_event(socket: &mut WebSocket) -> ApiResult<Option<ClientEvent>> {
    loop {
        return match socket.recv().await {
            None | Some(Ok(Message::Close(_))) => Ok(None),
            Some(Ok(Message::Ping(_) | Message::Pong(_))) => continue,
            Some(Ok(message)) => serde_json::from_slice(&message.into_data())
                .map(Some)
                .map_err(|_| {
                    ApiError::InvalidRequest("frame does not match the ClientEvent schema".into())
                }),
            Some(Err(_)) => Err(ApiError::InvalidRequest(format!(
                "frame is malformed or exceeds {} bytes",
                limits::MAX_WEBSOCKET_MESSAGE_BYTES
            ))),
        };
    }
}

async fn send_event(socket: &mut WebSocket, event: &ServerEvent) -> ApiResult<()> {
    let text = serde_json::to_string(event).expect("server events have only string keys");
    match timeout(
        limits::SOCKET_WRITE_TIMEOUT,
        socket.send(Message::text(text)),
    )
    .await
    {
        Ok(Ok(())) => Ok(()),
        _ => Err(SOCKET_CLOSED),
    }
}
