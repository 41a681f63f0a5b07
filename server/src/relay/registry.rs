//! The connections that are open on this node, at most one for each device.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard};

use tokio::sync::{Notify, mpsc, oneshot};
use uuid::Uuid;

use super::events::ServerEvent;
use crate::error::ApiError;

/// Signals past this count are dropped, so a slow reader costs bounded memory.
const SIGNAL_QUEUE_LENGTH: usize = 64;

struct ConnectionHandle {
    mailbox_changed: Arc<Notify>,
    signals: mpsc::Sender<ServerEvent>,
    close_reason: oneshot::Sender<ApiError>,
}

/// The receiving ends of a connection's handle. Dropping it unregisters the connection.
pub struct Subscription {
    registry: Arc<Registry>,
    device_id: Uuid,
    pub mailbox_changed: Arc<Notify>,
    pub signals: mpsc::Receiver<ServerEvent>,
    pub close_reason: oneshot::Receiver<ApiError>,
}

#[derive(Default)]
pub struct Registry {
    connections: Mutex<HashMap<Uuid, ConnectionHandle>>,
}

impl Registry {
    fn lock_connections(&self) -> MutexGuard<'_, HashMap<Uuid, ConnectionHandle>> {
        self.connections
            .lock()
            .expect("no holder of the registry lock panics")
    }

    /// Registers a connection and closes the device's previous one.
    pub fn register_connection(self: &Arc<Self>, device_id: Uuid) -> Subscription {
        let mailbox_changed = Arc::new(Notify::new());
        let (signal_sender, signals) = mpsc::channel(SIGNAL_QUEUE_LENGTH);
        let (close_sender, close_reason) = oneshot::channel();
        let handle = ConnectionHandle {
            mailbox_changed: mailbox_changed.clone(),
            signals: signal_sender,
            close_reason: close_sender,
        };
        if let Some(previous) = self.lock_connections().insert(device_id, handle) {
            let _ = previous.close_reason.send(ApiError::ConnectionReplaced);
        }
        Subscription {
            registry: self.clone(),
            device_id,
            mailbox_changed,
            signals,
            close_reason,
        }
    }

    pub fn close_connection(&self, device_id: Uuid, reason: ApiError) {
        if let Some(handle) = self.lock_connections().remove(&device_id) {
            let _ = handle.close_reason.send(reason);
        }
    }

    pub fn notify_mailbox_changed(&self, device_id: Uuid) {
        if let Some(handle) = self.lock_connections().get(&device_id) {
            handle.mailbox_changed.notify_one();
        }
    }

    pub fn forward_signal(&self, device_id: Uuid, event: ServerEvent) {
        if let Some(handle) = self.lock_connections().get(&device_id) {
            let _ = handle.signals.try_send(event);
        }
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut connections = self.registry.lock_connections();
        let is_current = connections
            .get(&self.device_id)
            .is_some_and(|handle| Arc::ptr_eq(&handle.mailbox_changed, &self.mailbox_changed));
        if is_current {
            connections.remove(&self.device_id);
        }
    }
}
