use std::ops::Deref;

use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use serde::{Deserialize, Deserializer, Serialize, Serializer};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

/// Bytes, written as padded standard base64.
#[derive(Clone, Debug, PartialEq, ToSchema)]
#[schema(value_type = String)]
pub struct Base64(pub Vec<u8>);

impl Base64 {
    pub fn require_length(&self, field: &str, expected: usize) -> ApiResult<()> {
        if self.len() == expected {
            return Ok(());
        }
        Err(ApiError::InvalidRequest(format!(
            "{field} has {} bytes; expected {expected}",
            self.len()
        )))
    }
}

impl Deref for Base64 {
    type Target = [u8];

    fn deref(&self) -> &[u8] {
        &self.0
    }
}

impl From<Vec<u8>> for Base64 {
    fn from(bytes: Vec<u8>) -> Self {
        Self(bytes)
    }
}

impl Serialize for Base64 {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(&STANDARD.encode(&self.0))
    }
}

impl<'de> Deserialize<'de> for Base64 {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        STANDARD
            .decode(String::deserialize(deserializer)?)
            .map(Self)
            .map_err(serde::de::Error::custom)
    }
}
