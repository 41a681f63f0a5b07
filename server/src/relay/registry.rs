//! The connections that are open on this node, at most one for each device.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard};

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::inbox::{CloseReason, Inbox};
use crate::error::{ApiError, ApiResult};

/// Dropping it unregisters the connection.
pub struct Registration<'a> {
    registry: &'a Registry,
    device_id: Uuid,
    pub inbox: Arc<Inbox>,
}

#[derive(Default)]
pub struct Registry {
    inboxes: Mutex<HashMap<Uuid, Arc<Inbox>>>,
    last_opened_at: Mutex<DateTime<Utc>>,
}

impl Registry {
    fn lock_inboxes(&self) -> MutexGuard<'_, HashMap<Uuid, Arc<Inbox>>> {
        self.inboxes
            .lock()
            .expect("no holder of the registry lock panics")
    }

    /// Returns the `opened_at` of a new socket. It increases even if the clock is set back.
    pub fn issue_timestamp(&self, now: DateTime<Utc>) -> DateTime<Utc> {
        let mut last_opened_at = self
            .last_opened_at
            .lock()
            .expect("no holder of the timestamp lock panics");
        *last_opened_at = now.max(*last_opened_at + TimeDelta::nanoseconds(1));
        *last_opened_at
    }

    /// Keeps the device's connection that was opened last, in whichever order the two authenticated.
    pub fn register_connection(
        &self,
        device_id: Uuid,
        opened_at: DateTime<Utc>,
    ) -> ApiResult<Registration<'_>> {
        let mut inboxes = self.lock_inboxes();
        if let Some(existing) = inboxes.get(&device_id) {
            if existing.opened_at > opened_at {
                return Err(ApiError::ConnectionReplaced);
            }
            existing.close(CloseReason::Replaced);
        }
        let inbox = Arc::new(Inbox::new(opened_at));
        inboxes.insert(device_id, inbox.clone());
        Ok(Registration {
            registry: self,
            device_id,
            inbox,
        })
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

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn timestamps_increase_when_the_clock_is_set_back() {
        let registry = Registry::default();
        let now = Utc::now();

        let first = registry.issue_timestamp(now);
        let second = registry.issue_timestamp(now - TimeDelta::hours(1));

        assert!(second > first);
    }
}
