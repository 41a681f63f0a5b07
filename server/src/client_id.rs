use uuid::{Uuid, Variant, Version};

use crate::error::{ApiError, ApiResult};

/// Checks an id that a client chooses. `Uuid` holds any 128 bits, but other clients refuse a whole
/// response or frame if one of its ids is not a valid UUID.
pub fn validate_client_id(field: &str, id: Uuid) -> ApiResult<()> {
    if id.get_version() == Some(Version::Random) && id.get_variant() == Variant::RFC4122 {
        return Ok(());
    }
    Err(ApiError::InvalidRequest(format!(
        "{field} is not a version 4 UUID"
    )))
}
