//! Group commit: each writer task commits whatever is waiting in its queue as one transaction.

use std::sync::Arc;
use std::time::Duration;

use sqlx::PgPool;
use tokio::sync::{OwnedSemaphorePermit, Semaphore, mpsc};
use tokio::task::JoinHandle;
use tokio::time::timeout;
use uuid::Uuid;

use super::batch::{Batch, Pair};
use super::committer::Committer;
use super::dispatcher::Dispatcher;
use crate::limits;
use crate::metrics::Metrics;

const WRITER_COUNT: usize = 4;
const MAX_BATCH_LENGTH: usize = 4096;
/// Charged to the queue for each request, in addition to its ciphertext.
const REQUEST_OVERHEAD_BYTES: usize = 256;
/// How long deletions wait for an envelope whose commit they can share. Envelopes never wait.
const DELETION_DELAY: Duration = Duration::from_millis(10);

pub enum Operation {
    Store { id: Uuid, ciphertext: Vec<u8> },
    Delete { sequence: i64 },
}

struct Request {
    pair: Pair,
    operation: Operation,
    permit: OwnedSemaphorePermit,
}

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
                task: tokio::spawn(run_writer(receiver, committer)),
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

async fn run_writer(mut receiver: mpsc::UnboundedReceiver<Request>, mut committer: Committer) {
    while let Some(requests) = receive_requests(&mut receiver).await {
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

async fn receive_requests(receiver: &mut mpsc::UnboundedReceiver<Request>) -> Option<Vec<Request>> {
    let mut requests = vec![receiver.recv().await?];
    let is_deletion = |request: &Request| matches!(request.operation, Operation::Delete { .. });
    let wait_for_envelope = async {
        while requests.len() < limits::DELIVERY_WINDOW
            && requests.last().is_some_and(is_deletion)
            && let Some(request) = receiver.recv().await
        {
            requests.push(request);
        }
    };
    let _ = timeout(DELETION_DELAY, wait_for_envelope).await;
    while requests.len() < MAX_BATCH_LENGTH
        && let Ok(request) = receiver.try_recv()
    {
        requests.push(request);
    }
    Some(requests)
}
