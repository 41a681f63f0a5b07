use std::ops::Range;

use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use ed25519_dalek::{Signer, SigningKey};
use serde_json::{Value, json};
use uuid::Uuid;

pub fn encode_base64(bytes: impl AsRef<[u8]>) -> String {
    STANDARD.encode(bytes)
}

/// Signs what a client signs. Only the identity key is a real key, because the server uses no other.
pub struct DeviceKeys {
    pub identity_id: Uuid,
    pub device_id: Uuid,
    identity_key: SigningKey,
}

impl DeviceKeys {
    pub fn generate(identity_id: Uuid) -> Self {
        Self {
            identity_id,
            device_id: Uuid::new_v4(),
            identity_key: SigningKey::from_bytes(&rand::random()),
        }
    }

    fn sign_parts(&self, parts: &[&[u8]]) -> String {
        encode_base64(self.identity_key.sign(&parts.concat()).to_bytes())
    }

    pub fn build_certificate(&self) -> Value {
        let identity_public_key = self.identity_key.verifying_key().to_bytes();
        let device_public_key = [7; 32];
        json!({
            "identityId": self.identity_id,
            "deviceId": self.device_id,
            "identityPublicKey": encode_base64(identity_public_key),
            "devicePublicKey": encode_base64(device_public_key),
            "signature": self.sign_parts(&[
                b"lanyard/v1/device-certificate",
                self.identity_id.as_bytes(),
                self.device_id.as_bytes(),
                &identity_public_key,
                &device_public_key,
            ]),
        })
    }

    fn build_signed_prekey(&self, label: &[u8], id: i32, public_key: &[u8]) -> Value {
        let signature = self.sign_parts(&[
            label,
            self.device_id.as_bytes(),
            &id.to_be_bytes(),
            public_key,
        ]);
        json!({"id": id, "publicKey": encode_base64(public_key), "signature": signature})
    }

    pub fn build_prekeys(&self, signed_id: i32, one_time_ids: Range<i32>) -> Value {
        let one_time_prekeys: Vec<_> = one_time_ids
            .map(|id| json!({"id": id, "publicKey": encode_base64([3; 32])}))
            .collect();
        json!({
            "signedPrekey": self.build_signed_prekey(b"lanyard/v1/signed-prekey", signed_id, &[1; 32]),
            "kemPrekey": self.build_signed_prekey(b"lanyard/v1/kem-prekey", signed_id, &[2; 1184]),
            "oneTimePrekeys": one_time_prekeys,
        })
    }

    /// The body of `POST /devices`, with signed prekey 1 and one-time prekeys 1 to 3.
    pub fn build_registration(&self, registration_token: &str) -> Value {
        let signature =
            self.sign_parts(&[b"lanyard/v1/registration", registration_token.as_bytes()]);
        json!({
            "registrationToken": registration_token,
            "registrationSignature": signature,
            "displayName": "Alice",
            "certificate": self.build_certificate(),
            "prekeys": self.build_prekeys(1, 1..4),
        })
    }
}
