//! WebSocket frames. Each variant has its own struct, because utoipa ignores `rename_all_fields`.

use chrono::{DateTime, Utc};
use prometheus_client::encoding::EncodeLabelValue;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::binary::Base64;
use crate::error::ErrorBody;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "lowercase")]
pub enum ClientEvent {
    Auth(Credentials),
    Envelope(OutgoingEnvelopes),
    Ack(DeliveryAck),
    Heartbeat,
    Presence(OutgoingSignal),
    #[serde(rename = "call.offer")]
    CallOffer(OutgoingSignal),
    #[serde(rename = "call.answer")]
    CallAnswer(OutgoingSignal),
    #[serde(rename = "call.ice")]
    CallIce(OutgoingSignal),
    #[serde(rename = "call.end")]
    CallEnd(OutgoingSignal),
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "lowercase")]
pub enum ServerEvent {
    Ready,
    Envelope(IncomingEnvelopes),
    Ack(StorageAck),
    Heartbeat,
    Presence(IncomingSignal),
    #[serde(rename = "call.offer")]
    CallOffer(IncomingSignal),
    #[serde(rename = "call.answer")]
    CallAnswer(IncomingSignal),
    #[serde(rename = "call.ice")]
    CallIce(IncomingSignal),
    #[serde(rename = "call.end")]
    CallEnd(IncomingSignal),
    Revoked,
    Error(ErrorBody),
}

impl ServerEvent {
    pub fn to_json(&self) -> String {
        serde_json::to_string(self).expect("server events have only string keys")
    }
}

#[derive(Deserialize, ToSchema)]
pub struct Credentials {
    pub token: String,
}

#[derive(Deserialize, ToSchema)]
pub struct OutgoingEnvelopes {
    pub envelopes: Vec<OutgoingEnvelope>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OutgoingEnvelope {
    pub id: Uuid,
    pub to_device_id: Uuid,
    pub ciphertext: Base64,
}

#[derive(Serialize, ToSchema)]
pub struct IncomingEnvelopes {
    pub envelopes: Vec<IncomingEnvelope>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IncomingEnvelope {
    pub id: Uuid,
    pub from_device_id: Uuid,
    pub ciphertext: Base64,
    pub created_at: DateTime<Utc>,
    #[serde(skip)]
    pub sequence: i64,
}

impl IncomingEnvelope {
    /// Returns an upper bound.
    pub fn estimate_json_bytes(&self) -> usize {
        const MAX_METADATA_BYTES: usize = 168;
        MAX_METADATA_BYTES + self.ciphertext.len().div_ceil(3) * 4
    }
}

/// The recipient has committed these envelopes, so the server deletes them.
#[derive(Deserialize, ToSchema)]
pub struct DeliveryAck {
    pub ids: Vec<Uuid>,
}

/// The server has committed the envelopes in `ids`, and not those in `refusals`.
#[derive(Default, Serialize, ToSchema)]
pub struct StorageAck {
    pub ids: Vec<Uuid>,
    pub refusals: Vec<Refusal>,
}

#[derive(Serialize, ToSchema)]
pub struct Refusal {
    pub id: Uuid,
    pub code: RefusalCode,
}

/// Clients retry `rate_limited` and `unavailable`. The others are final for that device.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, EncodeLabelValue, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum RefusalCode {
    EnvelopeTooLarge,
    MailboxFull,
    UnknownRecipient,
    RecipientRevoked,
    RateLimited,
    Unavailable,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OutgoingSignal {
    pub to_device_id: Uuid,
    pub ciphertext: Base64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IncomingSignal {
    pub from_device_id: Uuid,
    pub ciphertext: Base64,
}
