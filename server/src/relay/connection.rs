//! The event loop of an authenticated device.

use std::pin::pin;

use tokio::time::{Instant, sleep};
use uuid::Uuid;

use super::batch::Pair;
use super::dispatcher::Notification;
use super::events::{
    ClientEvent, IncomingEnvelope, IncomingSignal, OutgoingEnvelope, OutgoingSignal, RefusalCode,
    ServerEvent,
};
use super::inbox::{Inbox, PendingEvents};
use super::mailbox::read_envelopes;
use super::request_queue::Operation;
use super::socket::EventSocket;
use super::window::DeliveryWindow;
use crate::client_id::validate_client_id;
use crate::error::{ApiError, ApiResult};
use crate::limits;
use crate::state::AppState;

/// A backlog is read once this many slots are free, so each acknowledgement does not cost a query.
const MIN_PAGE_LENGTH: usize = limits::DELIVERY_WINDOW / 2;

pub struct Connection<'a> {
    state: &'a AppState,
    socket: &'a mut EventSocket,
    device_id: Uuid,
    inbox: &'a Inbox,
    window: DeliveryWindow,
    /// The highest sequence number that the inbox has reported.
    last_sequence: i64,
}

impl<'a> Connection<'a> {
    pub fn new(
        state: &'a AppState,
        socket: &'a mut EventSocket,
        device_id: Uuid,
        inbox: &'a Inbox,
    ) -> Self {
        Self {
            state,
            socket,
            device_id,
            inbox,
            window: DeliveryWindow::default(),
            last_sequence: 0,
        }
    }

    pub async fn handle_events(&mut self) -> ApiResult<()> {
        self.socket.send_event(ServerEvent::Ready).await?;
        let mut idle_timeout = pin!(sleep(limits::IDLE_TIMEOUT));
        loop {
            let can_read_backlog = self.window.cursor < self.last_sequence
                && self.window.count_free_slots() >= MIN_PAGE_LENGTH;
            tokio::select! {
                // The inbox is first, so its acknowledgements cannot accumulate. The client precedes
                // the timeout, so a heartbeat that arrived during a slow write still counts.
                biased;
                events = self.inbox.wait_for_events() => self.send_pending_events(events).await?,
                event = self.socket.receive_event() => {
                    let Some(event) = event? else { return Ok(()) };
                    idle_timeout.as_mut().reset(Instant::now() + limits::IDLE_TIMEOUT);
                    self.handle_client_event(event).await?;
                }
                () = &mut idle_timeout => return Ok(()),
                () = std::future::ready(()), if can_read_backlog => self.deliver_backlog_page().await?,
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
            ClientEvent::Heartbeat => self.socket.send_event(ServerEvent::Heartbeat).await?,
            ClientEvent::Presence(signal) => self.forward_signal(signal, ServerEvent::Presence),
            ClientEvent::CallOffer(signal) => self.forward_signal(signal, ServerEvent::CallOffer),
            ClientEvent::CallAnswer(signal) => self.forward_signal(signal, ServerEvent::CallAnswer),
            ClientEvent::CallIce(signal) => self.forward_signal(signal, ServerEvent::CallIce),
            ClientEvent::CallEnd(signal) => self.forward_signal(signal, ServerEvent::CallEnd),
        }
        Ok(())
    }

    fn check_size_and_rate(&self, ciphertext: &[u8]) -> Result<(), RefusalCode> {
        if ciphertext.len() > limits::MAX_ENVELOPE_BYTES {
            return Err(RefusalCode::EnvelopeTooLarge);
        }
        let limiter = &self.state.rate_limiters.envelopes_by_device;
        limiter
            .check_key(&self.device_id)
            .map_err(|_| RefusalCode::RateLimited)
    }

    async fn submit_envelopes(&mut self, envelopes: Vec<OutgoingEnvelope>) -> ApiResult<()> {
        limits::require_max_items("envelopes", &envelopes, limits::MAX_ENVELOPES_PER_FRAME)?;
        let writers = &self.state.relay.writers;
        for envelope in envelopes {
            validate_client_id("envelopes[].id", envelope.id)?;
            if let Err(code) = self.check_size_and_rate(&envelope.ciphertext) {
                self.state.metrics.count_refusals(code, 1);
                self.inbox.push_outcomes([(envelope.id, Some(code))]);
                continue;
            }
            let pair = Pair {
                recipient_id: envelope.to_device_id,
                sender_id: self.device_id,
            };
            let operation = Operation::Store {
                id: envelope.id,
                ciphertext: envelope.ciphertext.0,
            };
            writers.submit_operation(pair, operation).await;
        }
        Ok(())
    }

    /// Ids that this connection did not deliver are ignored.
    async fn delete_acknowledged(&mut self, ids: Vec<Uuid>) -> ApiResult<()> {
        limits::require_max_items("ids", &ids, limits::MAX_ENVELOPES_PER_FRAME)?;
        let writers = &self.state.relay.writers;
        for id in ids {
            if let Some(envelope) = self.window.acknowledge_envelope(id) {
                let pair = Pair {
                    recipient_id: self.device_id,
                    sender_id: envelope.sender_id,
                };
                let operation = Operation::Delete {
                    sequence: envelope.sequence,
                };
                writers.submit_operation(pair, operation).await;
            }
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
            self.state.metrics.signals.inc();
            self.state
                .relay
                .dispatcher
                .broadcast_notification(Notification::Signal {
                    device_id: signal.to_device_id,
                    frame: event.to_json(),
                });
        }
    }

    async fn send_pending_events(&mut self, events: PendingEvents) -> ApiResult<()> {
        self.last_sequence = events.last_sequence;
        if !events.ack.ids.is_empty() || !events.ack.refusals.is_empty() {
            self.socket.send_event(ServerEvent::Ack(events.ack)).await?;
        }
        for frame in events.signal_frames {
            self.socket.send_frame(frame).await?;
        }
        let envelopes = self.window.select_deliverable(events.envelopes);
        self.deliver_envelopes(envelopes).await
    }

    async fn deliver_backlog_page(&mut self) -> ApiResult<()> {
        let query = read_envelopes(
            &self.state.pool,
            self.device_id,
            self.window.cursor,
            self.window.count_free_slots(),
        );
        let envelopes = Box::pin(query).await?;
        if envelopes.is_empty() {
            self.window.cursor = self.last_sequence;
        }
        self.deliver_envelopes(envelopes).await
    }

    async fn deliver_envelopes(&mut self, envelopes: Vec<IncomingEnvelope>) -> ApiResult<()> {
        for envelope in &envelopes {
            self.window.record_delivery(envelope);
        }
        self.state
            .metrics
            .envelopes_delivered
            .inc_by(envelopes.len() as u64);
        self.socket.send_envelopes(envelopes).await
    }
}
