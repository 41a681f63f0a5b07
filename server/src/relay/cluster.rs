//! The NATS subject on which nodes exchange notifications.

use std::time::Duration;

use anyhow::Context;
use async_nats::connection::State;
use async_nats::{Client, ConnectOptions, ServerAddr};
use futures_util::{FutureExt, StreamExt};
use tokio::task::coop::unconstrained;

use super::dispatcher::Notification;

const SUBJECT: &str = "lanyard.v1.notifications";
const PING_INTERVAL: Duration = Duration::from_secs(5);
/// Notifications queued in each direction. Further ones are dropped.
const QUEUE_LENGTH: usize = 2048;

pub struct Cluster {
    client: Client,
}

impl Cluster {
    /// Succeeds while NATS is unreachable too, and connects in the background.
    pub async fn connect(
        urls: &[String],
        on_notification: impl Fn(Notification) + Send + 'static,
    ) -> anyhow::Result<Self> {
        let addresses: Vec<ServerAddr> = urls
            .iter()
            .map(|url| url.trim().parse().ok())
            .collect::<Option<_>>()
            .context("NATS_URL is invalid")?;
        let mut options = ConnectOptions::new()
            .no_echo()
            .retry_on_initial_connect()
            .ping_interval(PING_INTERVAL)
            .client_capacity(QUEUE_LENGTH)
            .subscription_capacity(QUEUE_LENGTH)
            .event_callback(async |event| tracing::info!("NATS: {event}"));
        // async-nats does not read credentials from the URL by itself.
        if let Some((user, password)) = addresses
            .iter()
            .find_map(|address| address.username().zip(address.password()))
        {
            options = options.user_and_password(user.into(), password.into());
        }
        let client = options.connect(addresses).await?;
        let mut subscriber = client.subscribe(SUBJECT).await?;
        tokio::spawn(async move {
            while let Some(message) = subscriber.next().await {
                match serde_json::from_slice(&message.payload) {
                    Ok(notification) => on_notification(notification),
                    Err(_) => tracing::warn!("message on {SUBJECT} is not a notification"),
                }
            }
        });
        Ok(Self { client })
    }

    pub fn is_connected(&self) -> bool {
        self.client.connection_state() == State::Connected
    }

    /// Never waits for NATS, and queues nothing during an outage: a late call offer would still ring.
    pub fn publish_notification(&self, notification: &Notification) {
        if self.is_connected() {
            let payload =
                serde_json::to_vec(notification).expect("notifications have only string keys");
            // Outside tokio's cooperative budget, `publish` is pending only when its queue is full.
            unconstrained(self.client.publish(SUBJECT, payload.into())).now_or_never();
        }
    }
}
