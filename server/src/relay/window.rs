//! Which envelopes a connection has delivered, and which of those await an acknowledgement.

use std::collections::VecDeque;

use uuid::Uuid;

use super::events::IncomingEnvelope;
use crate::limits;

pub struct DeliveredEnvelope {
    id: Uuid,
    pub sender_id: Uuid,
    pub sequence: i64,
}

#[derive(Default)]
pub struct DeliveryWindow {
    /// Every envelope up to this sequence number is delivered or no longer stored.
    pub cursor: i64,
    unacknowledged: VecDeque<DeliveredEnvelope>,
}

impl DeliveryWindow {
    pub fn count_free_slots(&self) -> usize {
        limits::DELIVERY_WINDOW - self.unacknowledged.len()
    }

    /// Keeps the envelopes that fit in the window and follow the cursor without a gap.
    pub fn select_deliverable(&self, envelopes: Vec<IncomingEnvelope>) -> Vec<IncomingEnvelope> {
        envelopes
            .into_iter()
            .skip_while(|envelope| envelope.sequence <= self.cursor)
            .zip(self.cursor + 1..)
            .map_while(|(envelope, expected)| (envelope.sequence == expected).then_some(envelope))
            .take(self.count_free_slots())
            .collect()
    }

    pub fn record_delivery(&mut self, envelope: &IncomingEnvelope) {
        self.cursor = envelope.sequence;
        self.unacknowledged.push_back(DeliveredEnvelope {
            id: envelope.id,
            sender_id: envelope.from_device_id,
            sequence: envelope.sequence,
        });
    }

    /// Removes the oldest envelope with this id. Two senders can choose the same one.
    pub fn acknowledge_envelope(&mut self, id: Uuid) -> Option<DeliveredEnvelope> {
        let index = self
            .unacknowledged
            .iter()
            .position(|envelope| envelope.id == id)?;
        let envelope = self.unacknowledged.remove(index);
        if self.unacknowledged.is_empty() {
            self.unacknowledged.shrink_to_fit();
        }
        envelope
    }
}
