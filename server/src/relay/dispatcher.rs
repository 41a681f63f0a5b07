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
    Connected {
        device_id: Uuid,
        connected_at: DateTime<Utc>,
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
            connected_at,
        } => {
            if let Some(inbox) = registry.find_inbox(device_id)
                && inbox.connected_at < connected_at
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
