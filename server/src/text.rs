use unicode_segmentation::UnicodeSegmentation;

use crate::error::{ApiError, ApiResult};
use crate::limits;

/// Checks user text before it is stored. PostgreSQL refuses NUL in `text` columns.
pub fn validate_text(field: &str, text: &str, max_graphemes: usize) -> ApiResult<()> {
    if text.contains('\0') {
        return Err(ApiError::InvalidRequest(format!("{field} contains NUL")));
    }
    if text.len() > max_graphemes * limits::MAX_BYTES_PER_GRAPHEME
        || text.graphemes(true).nth(max_graphemes).is_some()
    {
        return Err(ApiError::InvalidRequest(format!(
            "{field} exceeds {max_graphemes} characters"
        )));
    }
    Ok(())
}

/// Returns the trimmed name.
pub fn validate_display_name(display_name: &str) -> ApiResult<&str> {
    let trimmed = display_name.trim();
    if trimmed.is_empty() || trimmed.contains(char::is_control) {
        return Err(ApiError::InvalidRequest(
            "displayName is empty or contains a control character".into(),
        ));
    }
    validate_text("displayName", trimmed, limits::MAX_DISPLAY_NAME_GRAPHEMES)?;
    Ok(trimmed)
}
