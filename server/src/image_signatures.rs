//! The first bytes of each image format that the server accepts.

pub const JPEG_SIGNATURE: &[u8] = b"\xff\xd8\xff";
pub const PNG_SIGNATURE: &[u8] = b"\x89PNG\r\n\x1a\n";
