//! The connections that are open on this node, at most one for each device.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard};

use chrono::Utc;
use uuid::Uuid;

use super::inbox::{CloseReason, Inbox};

/// Dropping it unregisters the connection.
pub struct Registration<'a> {
    registry: &'a Registry,
    device_id: Uuid,
    pub inbox: Arc<Inbox>,
}

#[derive(Default)]
pub struct Registry {
    inboxes: Mutex<HashMap<Uuid, Arc<Inbox>>>,
}

impl Registry {
    fn lock_inboxes(&self) -> MutexGuard<'_, HashMap<Uuid, Arc<Inbox>>> {
        self.inboxes
            .lock()
            .expect("no holder of the registry lock panics")
    }

    /// Registers a connection and closes the device's previous one.
    pub fn register_connection(&self, device_id: Uuid) -> Registration<'_> {
        let inbox = Arc::new(Inbox::new(Utc::now()));
        if let Some(previous) = self.lock_inboxes().insert(device_id, inbox.clone()) {
            previous.close(CloseReason::Replaced);
        }
        Registration {
            registry: self,
            device_id,
            inbox,
        }
    }

    pub fn find_inbox(&self, device_id: Uuid) -> Option<Arc<Inbox>> {
        self.lock_inboxes().get(&device_id).cloned()
    }

    pub fn list_device_ids(&self) -> Vec<Uuid> {
        self.lock_inboxes().keys().copied().collect()
    }

    pub fn count_connections(&self) -> usize {
        self.lock_inboxes().len()
    }
}

impl Drop for Registration<'_> {
    fn drop(&mut self) {
        let mut inboxes = self.registry.lock_inboxes();
        let is_current = inboxes
            .get(&self.device_id)
            .is_some_and(|inbox| Arc::ptr_eq(inbox, &self.inbox));
        if is_current {
            inboxes.remove(&self.device_id);
        }
    }
}
