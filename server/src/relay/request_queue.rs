//! Chooses the requests of a writer's next commit. Envelopes never wait. Deletions do, because
//! no client waits for one, and PostgreSQL runs several in a row for less CPU than one at a time.

use std::time::Duration;

use tokio::sync::{OwnedSemaphorePermit, mpsc};
use tokio::time::{Instant, sleep};
use uuid::Uuid;

use super::batch::Pair;
use crate::limits;

const MAX_BATCH_LENGTH: usize = 4096;
/// A busy writer commits its deletions this often.
const DELETION_INTERVAL: Duration = Duration::from_millis(100);
/// A writer that receives no request for this long commits its deletions.
const IDLE_DELAY: Duration = Duration::from_millis(20);

pub enum Operation {
    Store { id: Uuid, ciphertext: Vec<u8> },
    Delete { sequence: i64 },
}

pub struct Request {
    pub pair: Pair,
    pub operation: Operation,
    pub permit: OwnedSemaphorePermit,
}

pub struct RequestQueue {
    receiver: mpsc::UnboundedReceiver<Request>,
    deletions: Vec<Request>,
    next_deletion_time: Instant,
}

impl RequestQueue {
    pub fn new(receiver: mpsc::UnboundedReceiver<Request>) -> Self {
        Self {
            receiver,
            deletions: Vec::new(),
            next_deletion_time: Instant::now() + DELETION_INTERVAL,
        }
    }

    /// Returns `None` once the channel is closed.
    pub async fn receive_batch(&mut self) -> Option<Vec<Request>> {
        let mut requests = Vec::new();
        while requests.is_empty() {
            let is_idle = tokio::select! {
                received_count = self.receiver.recv_many(&mut requests, MAX_BATCH_LENGTH) => {
                    if received_count == 0 {
                        return None;
                    }
                    false
                }
                () = sleep(IDLE_DELAY), if !self.deletions.is_empty() => true,
            };
            self.deletions.extend(requests.extract_if(.., |request| {
                matches!(request.operation, Operation::Delete { .. })
            }));
            if is_idle
                || self.deletions.len() >= limits::DELIVERY_WINDOW
                || Instant::now() >= self.next_deletion_time
            {
                requests.append(&mut self.deletions);
                self.next_deletion_time = Instant::now() + DELETION_INTERVAL;
            }
        }
        Some(requests)
    }
}

#[cfg(test)]
mod tests {
    use std::sync::Arc;

    use tokio::sync::Semaphore;

    use super::*;

    const DELETION: Operation = Operation::Delete { sequence: 1 };
    const ENVELOPE: Operation = Operation::Store {
        id: Uuid::nil(),
        ciphertext: Vec::new(),
    };

    fn fill_queue(
        operations: impl IntoIterator<Item = Operation>,
    ) -> (mpsc::UnboundedSender<Request>, RequestQueue) {
        let (sender, receiver) = mpsc::unbounded_channel();
        for operation in operations {
            let request = Request {
                pair: Pair {
                    recipient_id: Uuid::nil(),
                    sender_id: Uuid::nil(),
                },
                operation,
                permit: Arc::new(Semaphore::new(1)).try_acquire_owned().unwrap(),
            };
            sender.send(request).unwrap();
        }
        (sender, RequestQueue::new(receiver))
    }

    /// Returns the length of the next batch, and how long the paused clock advanced before it.
    async fn measure_batch(queue: &mut RequestQueue) -> (usize, Duration) {
        let start = Instant::now();
        let requests = queue.receive_batch().await.unwrap();
        (requests.len(), start.elapsed())
    }

    #[tokio::test(start_paused = true)]
    async fn envelope_overtakes_a_deletion() {
        let (_sender, mut queue) = fill_queue([DELETION, ENVELOPE]);

        let requests = queue.receive_batch().await.unwrap();

        assert_eq!(requests.len(), 1);
        assert!(matches!(requests[0].operation, Operation::Store { .. }));
    }

    #[tokio::test(start_paused = true)]
    async fn idle_queue_returns_its_deletions() {
        let (_sender, mut queue) = fill_queue([DELETION, DELETION]);

        assert_eq!(measure_batch(&mut queue).await, (2, IDLE_DELAY));
    }

    #[tokio::test(start_paused = true)]
    async fn deletions_join_an_envelope_after_the_interval() {
        let (_sender, mut queue) = fill_queue([DELETION, ENVELOPE]);

        sleep(DELETION_INTERVAL).await;

        assert_eq!(measure_batch(&mut queue).await, (2, Duration::ZERO));
    }

    #[tokio::test(start_paused = true)]
    async fn full_window_of_deletions_does_not_wait() {
        let (_sender, mut queue) = fill_queue([DELETION; limits::DELIVERY_WINDOW]);

        assert_eq!(
            measure_batch(&mut queue).await,
            (limits::DELIVERY_WINDOW, Duration::ZERO)
        );
    }
}
