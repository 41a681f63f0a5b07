//! What other tasks have queued for one connection. No producer waits, and an idle inbox holds no buffer.

use std::sync::{Mutex, MutexGuard};

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use tokio::sync::{Notify, SetOnce};
use uuid::Uuid;

use super::events::{IncomingEnvelope, Refusal, RefusalCode, StorageAck};
use crate::error::ApiError;
use crate::limits;

#[derive(Clone, Copy, Serialize, Deserialize)]
pub enum CloseReason {
    Replaced,
    DeviceRevoked,
    AccountDeleted,
    DatabaseUnavailable,
}

impl From<CloseReason> for ApiError {
    fn from(reason: CloseReason) -> Self {
        match reason {
            CloseReason::Replaced => Self::ConnectionReplaced,
            CloseReason::DeviceRevoked => Self::DeviceRevoked,
            CloseReason::AccountDeleted => Self::AccountDeleted,
            CloseReason::DatabaseUnavailable => Self::Unavailable("database"),
        }
    }
}

#[derive(Default)]
pub struct PendingEvents {
    /// Bounded by the writers' queues, because a connection that cannot write submits nothing.
    pub ack: StorageAck,
    pub envelopes: Vec<IncomingEnvelope>,
    pub signal_frames: Vec<String>,
    /// The highest sequence number that is known to be committed.
    pub last_sequence: i64,
    envelope_bytes: usize,
    signal_bytes: usize,
}

pub struct Inbox {
    pub opened_at: DateTime<Utc>,
    pending: Mutex<PendingEvents>,
    changed: Notify,
    close_reason: SetOnce<CloseReason>,
}

impl Inbox {
    pub fn new(opened_at: DateTime<Utc>) -> Self {
        Self {
            opened_at,
            pending: Mutex::default(),
            changed: Notify::new(),
            close_reason: SetOnce::new(),
        }
    }

    fn lock_pending(&self) -> MutexGuard<'_, PendingEvents> {
        self.pending
            .lock()
            .expect("no holder of the inbox lock panics")
    }

    pub async fn wait_for_events(&self) -> PendingEvents {
        self.changed.notified().await;
        let mut pending = self.lock_pending();
        let events = std::mem::take(&mut *pending);
        pending.last_sequence = events.last_sequence;
        events
    }

    pub fn advance_last_sequence(&self, sequence: i64) {
        let mut pending = self.lock_pending();
        if pending.last_sequence < sequence {
            pending.last_sequence = sequence;
            self.changed.notify_one();
        }
    }

    /// Each outcome is an envelope id with its refusal, or with `None` if it is stored.
    pub fn push_outcomes(&self, outcomes: impl IntoIterator<Item = (Uuid, Option<RefusalCode>)>) {
        let mut pending = self.lock_pending();
        for (id, refusal) in outcomes {
            match refusal {
                None => pending.ack.ids.push(id),
                Some(code) => pending.ack.refusals.push(Refusal { id, code }),
            }
        }
        self.changed.notify_one();
    }

    /// Saves the connection a query. It reads the envelopes that do not fit from the database.
    pub fn offer_envelopes(&self, envelopes: impl IntoIterator<Item = IncomingEnvelope>) {
        let mut pending = self.lock_pending();
        for envelope in envelopes {
            let total_bytes = pending.envelope_bytes + envelope.estimate_json_bytes();
            if total_bytes > limits::CONNECTION_QUEUE_BYTES {
                break;
            }
            pending.envelope_bytes = total_bytes;
            pending.last_sequence = pending.last_sequence.max(envelope.sequence);
            pending.envelopes.push(envelope);
        }
        self.changed.notify_one();
    }

    /// Drops a signal that does not fit.
    pub fn offer_signal(&self, frame: String) {
        let mut pending = self.lock_pending();
        if pending.signal_bytes + frame.len() <= limits::CONNECTION_QUEUE_BYTES {
            pending.signal_bytes += frame.len();
            pending.signal_frames.push(frame);
            self.changed.notify_one();
        }
    }

    /// Only the first reason counts.
    pub fn close(&self, reason: CloseReason) {
        let _ = self.close_reason.set(reason);
    }

    pub async fn wait_for_close(&self) -> CloseReason {
        *self.close_reason.wait().await
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_envelope(ciphertext_bytes: usize) -> IncomingEnvelope {
        IncomingEnvelope {
            id: Uuid::nil(),
            from_device_id: Uuid::nil(),
            ciphertext: vec![0; ciphertext_bytes].into(),
            created_at: Utc::now(),
            sequence: 1,
        }
    }

    #[tokio::test]
    async fn signals_past_the_byte_limit_are_dropped() {
        let inbox = Inbox::new(Utc::now());

        inbox.offer_signal("a".repeat(limits::CONNECTION_QUEUE_BYTES - 1));
        inbox.offer_signal("b".into());
        inbox.offer_signal("c".into());

        assert_eq!(inbox.wait_for_events().await.signal_frames[1..], ["b"]);
    }

    #[tokio::test]
    async fn queued_envelopes_of_any_size_stay_within_the_byte_limit() {
        for ciphertext_bytes in [0, 400, limits::MAX_ENVELOPE_BYTES] {
            let inbox = Inbox::new(Utc::now());

            inbox.offer_envelopes((0..10_000).map(|_| build_envelope(ciphertext_bytes)));

            let envelopes = inbox.wait_for_events().await.envelopes;
            assert!(!envelopes.is_empty());
            assert!(
                serde_json::to_vec(&envelopes).unwrap().len() <= limits::CONNECTION_QUEUE_BYTES
            );
        }
    }
}
