use ed25519_dalek::{Signature, VerifyingKey};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::binary::Base64;
use crate::error::{ApiError, ApiResult};

pub const X25519_KEY_BYTES: usize = 32;

/// Binds a device's X25519 key to an identity. The identity's Ed25519 key signs it.
#[derive(PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceCertificate {
    pub identity_id: Uuid,
    pub device_id: Uuid,
    pub identity_public_key: Base64,
    pub device_public_key: Base64,
    pub signature: Base64,
}

impl DeviceCertificate {
    pub fn verify_self_signature(&self) -> ApiResult<()> {
        self.device_public_key
            .require_length("certificate.devicePublicKey", X25519_KEY_BYTES)?;
        let parts: [&[u8]; 5] = [
            b"lanyard/v1/device-certificate",
            self.identity_id.as_bytes(),
            self.device_id.as_bytes(),
            &self.identity_public_key,
            &self.device_public_key,
        ];
        self.verify_signature("certificate", &parts, &self.signature)
    }

    /// Checks that the identity key signed the concatenation of `parts`.
    pub fn verify_signature(
        &self,
        field: &'static str,
        parts: &[&[u8]],
        signature: &[u8],
    ) -> ApiResult<()> {
        VerifyingKey::try_from(&*self.identity_public_key)
            .and_then(|key| key.verify_strict(&parts.concat(), &Signature::from_slice(signature)?))
            .map_err(|_| ApiError::InvalidSignature(field))
    }
}
