//! Notifies a device's connection, on whichever node it is open.

use std::sync::Arc;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::cluster::Cluster;
use super::inbox::CloseReason;
use super::registry::Registry;

/// Delivery to other nodes is best effort. `reconcile_connections` repairs what stored state can tell.
#[derive(Serialize, Deserialize)]
pub enum Notification {
    /// Each entry is a device id with the last sequence number of its mailbox.
    MailboxesChanged {
        last_sequences: Vec<(Uuid, i64)>,
    },
    Signal {
        device_id: Uuid,
        frame: String,
    },
    /// Closes an older connection once. It is neither remembered nor answered, so a node whose
    /// clock is ahead cannot refuse the device's next connection elsewhere.
    Connected {
        device_id: Uuid,
        opened_at: DateTime<Utc>,
    },
    Disconnect {
        device_id: Uuid,
        reason: CloseReason,
    },
}

pub struct Dispatcher {
    pub registry: Arc<Registry>,
    pub cluster: Option<Cluster>,
}

impl Dispatcher {
    pub async fn start(nats_urls: &[String]) -> anyhow::Result<Self> {
        let registry = Arc::<Registry>::default();
        let cluster = if nats_urls.is_empty() {
            None
        } else {
            let registry = registry.clone();
            let on_notification = move |notification| apply_notification(&registry, notification);
            Some(Cluster::connect(nats_urls, on_notification).await?)
        };
        Ok(Self { registry, cluster })
    }

    pub fn broadcast_notification(&self, notification: Notification) {
        if let Some(cluster) = &self.cluster {
            cluster.publish_notification(&notification);
        }
        apply_notification(&self.registry, notification);
    }
}

fn apply_notification(registry: &Registry, notification: Notification) {
    match notification {
        Notification::MailboxesChanged { last_sequences } => {
            for (device_id, sequence) in last_sequences {
                if let Some(inbox) = registry.find_inbox(device_id) {
                    inbox.advance_last_sequence(sequence);
                }
            }
        }
        Notification::Signal { device_id, frame } => {
            if let Some(inbox) = registry.find_inbox(device_id) {
                inbox.offer_signal(frame);
            }
        }
        Notification::Connected {
            device_id,
            opened_at,
        } => {
            if let Some(inbox) = registry.find_inbox(device_id)
                && inbox.opened_at < opened_at
            {
                inbox.close(CloseReason::Replaced);
            }
        }
        Notification::Disconnect { device_id, reason } => {
            if let Some(inbox) = registry.find_inbox(device_id) {
                inbox.close(reason);
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use chrono::TimeDelta;
    use futures_util::FutureExt;

    use super::*;

    const DEVICE_ID: Uuid = Uuid::nil();
    const NOW: DateTime<Utc> = DateTime::UNIX_EPOCH;

    fn connect_to_another_node(registry: &Registry, opened_at: DateTime<Utc>) {
        let notification = Notification::Connected {
            device_id: DEVICE_ID,
            opened_at,
        };
        apply_notification(registry, notification);
    }

    #[test]
    fn only_a_newer_connection_on_another_node_closes_the_local_one() {
        for (offset_seconds, is_closed) in [(-1, false), (1, true)] {
            let registry = Registry::default();
            let local = registry.register_connection(DEVICE_ID, NOW).unwrap();

            connect_to_another_node(&registry, NOW + TimeDelta::seconds(offset_seconds));

            let close_reason = local.inbox.wait_for_close().now_or_never();
            assert_eq!(close_reason.is_some(), is_closed);
        }
    }

    #[test]
    fn node_whose_clock_is_ahead_does_not_lock_a_device_out() {
        let registry = Registry::default();

        connect_to_another_node(&registry, NOW + TimeDelta::hours(1));

        assert!(registry.register_connection(DEVICE_ID, NOW).is_ok());
    }
}
