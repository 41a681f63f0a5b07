//! Group commit: each writer task commits whatever is waiting in its queue as one transaction.

use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::{OwnedSemaphorePermit, Semaphore, mpsc};
use tokio::task::JoinHandle;

use super::batch::{Batch, Pair};
use super::committer::Committer;
use super::dispatcher::Dispatcher;
use super::request_queue::{Operation, Request, RequestQueue};
use crate::limits;
use crate::metrics::Metrics;

const WRITER_COUNT: usize = 4;
/// Charged to the queue for each request, in addition to its ciphertext.
const REQUEST_OVERHEAD_BYTES: usize = 256;

struct Writer {
    requests: mpsc::UnboundedSender<Request>,
    /// Bounds `requests` by size. A request holds its bytes until its commit ends.
    free_bytes: Arc<Semaphore>,
    task: JoinHandle<()>,
}

pub struct WriterPool {
    writers: [Writer; WRITER_COUNT],
}

impl WriterPool {
    pub fn start(pool: &PgPool, dispatcher: &Arc<Dispatcher>, metrics: &Arc<Metrics>) -> Self {
        let writers = std::array::from_fn(|_| {
            let (requests, receiver) = mpsc::unbounded_channel();
            let committer = Committer::new(pool.clone(), dispatcher.clone(), metrics.clone());
            Writer {
                requests,
                free_bytes: Arc::new(Semaphore::new(limits::WRITER_QUEUE_BYTES)),
                task: tokio::spawn(run_writer(RequestQueue::new(receiver), committer)),
            }
        });
        Self { writers }
    }

    /// Waits while the queue is full. A recipient has one writer, which preserves each sender's order.
    pub async fn submit_operation(&self, pair: Pair, operation: Operation) {
        let writer = &self.writers[pair.recipient_id.as_u128() as usize % WRITER_COUNT];
        let ciphertext_bytes = match &operation {
            Operation::Store { ciphertext, .. } => ciphertext.len(),
            Operation::Delete { .. } => 0,
        };
        let permit = writer
            .reserve_bytes(REQUEST_OVERHEAD_BYTES + ciphertext_bytes)
            .await;
        // Sending fails only after `stop`, and the client then repeats the request elsewhere.
        let _ = writer.requests.send(Request {
            pair,
            operation,
            permit,
        });
    }

    /// Commits what is queued, then ends the tasks.
    pub async fn stop(&self) {
        for writer in &self.writers {
            let _empty_queue = writer.reserve_bytes(limits::WRITER_QUEUE_BYTES).await;
            writer.task.abort();
        }
    }
}

impl Writer {
    async fn reserve_bytes(&self, byte_count: usize) -> OwnedSemaphorePermit {
        self.free_bytes
            .clone()
            .acquire_many_owned(byte_count as u32)
            .await
            .expect("free_bytes is never closed")
    }
}

async fn run_writer(mut queue: RequestQueue, mut committer: Committer) {
    while let Some(requests) = queue.receive_batch().await {
        let mut batch = Batch::default();
        let mut permits = Vec::with_capacity(requests.len());
        for request in requests {
            permits.push(request.permit);
            match request.operation {
                Operation::Store { id, ciphertext } => {
                    batch.add_envelope(request.pair, id, ciphertext)
                }
                Operation::Delete { sequence } => batch.add_deletion(request.pair, sequence),
            }
        }
        committer.commit_batch(batch).await;
        drop(permits);
    }
}
