//! Group commit: each writer task stores whatever is waiting in its channel as one transaction.

use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::mpsc;
use uuid::Uuid;

use super::enqueue::{NewEnvelope, Outcome, store_envelopes};
use super::events::RefusalCode;
use super::registry::Registry;

const WRITER_COUNT: usize = 4;
const MAX_BATCH_LENGTH: usize = 512;

pub type OutcomeSender = mpsc::UnboundedSender<(Uuid, Outcome)>;
type WriteRequest = (NewEnvelope, OutcomeSender);

pub struct WriterPool {
    channels: [mpsc::Sender<WriteRequest>; WRITER_COUNT],
}

impl WriterPool {
    pub fn new(pool: &PgPool, registry: &Arc<Registry>) -> Self {
        let channels = std::array::from_fn(|_| {
            let (sender, receiver) = mpsc::channel(MAX_BATCH_LENGTH);
            tokio::spawn(run_writer(pool.clone(), registry.clone(), receiver));
            sender
        });
        Self { channels }
    }

    /// One recipient always maps to one writer, which preserves each sender's order.
    pub async fn submit_envelope(&self, envelope: NewEnvelope, outcomes: OutcomeSender) {
        let index = envelope.recipient_id.as_u128() as usize % WRITER_COUNT;
        let _ = self.channels[index].send((envelope, outcomes)).await;
    }
}

async fn run_writer(
    pool: PgPool,
    registry: Arc<Registry>,
    mut receiver: mpsc::Receiver<WriteRequest>,
) {
    let mut requests = Vec::new();
    while receiver.recv_many(&mut requests, MAX_BATCH_LENGTH).await > 0 {
        let (envelopes, outcome_senders): (Vec<_>, Vec<_>) = requests.drain(..).unzip();
        let outcomes = store_envelopes(&pool, &envelopes)
            .await
            .unwrap_or_else(|error| {
                tracing::error!(%error, "cannot store envelopes");
                vec![Err(RefusalCode::Unavailable); envelopes.len()]
            });
        for ((envelope, outcome), sender) in envelopes.iter().zip(outcomes).zip(outcome_senders) {
            if outcome.is_ok() {
                registry.notify_mailbox_changed(envelope.recipient_id);
            }
            let _ = sender.send((envelope.id, outcome));
        }
    }
}
