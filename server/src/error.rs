use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// Messages name fields and limits, and never quote the request.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("signature of {0} is invalid")]
    InvalidSignature(&'static str),
    #[error("email is not a deliverable address")]
    InvalidEmail,
    #[error("code does not match the challenge")]
    CodeIncorrect,
    #[error("challenge or registration token is unknown, used or expired")]
    CodeExpired,
    #[error("bearer token is missing or invalid")]
    Unauthorized,
    #[error("bearer token has expired")]
    TokenExpired,
    #[error("device has been revoked")]
    DeviceRevoked,
    #[error("account has been deleted")]
    AccountDeleted,
    #[error("{0} does not exist")]
    NotFound(&'static str),
    #[error("method is not allowed on this route")]
    MethodNotAllowed,
    #[error("certificate.deviceId is revoked or belongs to another certificate")]
    CertificateRevoked,
    #[error("a newer connection of this device replaced this one")]
    ConnectionReplaced,
    #[error("id belongs to a blob with another owner, size or access key")]
    BlobConflict,
    #[error("stored blobs would exceed the account's quota of {0} bytes")]
    QuotaExceeded(i64),
    #[error("{0}")]
    TooLarge(String),
    #[error("too many incorrect codes")]
    TooManyAttempts,
    #[error("rate limit exceeded: {0}")]
    RateLimited(&'static str),
    #[error("ASSISTANT_URL is not set")]
    AssistantNotConfigured,
    #[error("{0} is unavailable")]
    Unavailable(&'static str),
    #[error("database is unavailable")]
    Database(#[from] sqlx::Error),
    #[error("internal error")]
    Internal(#[from] anyhow::Error),
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    /// Stable identifier that clients branch on.
    code: &'static str,
    message: String,
}

impl ApiError {
    fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::InvalidRequest(_) => (StatusCode::BAD_REQUEST, "invalid_request"),
            Self::InvalidSignature(_) => (StatusCode::BAD_REQUEST, "invalid_signature"),
            Self::InvalidEmail => (StatusCode::BAD_REQUEST, "invalid_email"),
            Self::CodeIncorrect => (StatusCode::BAD_REQUEST, "code_incorrect"),
            Self::CodeExpired => (StatusCode::BAD_REQUEST, "code_expired"),
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, "unauthorized"),
            Self::TokenExpired => (StatusCode::UNAUTHORIZED, "token_expired"),
            Self::DeviceRevoked => (StatusCode::UNAUTHORIZED, "device_revoked"),
            Self::AccountDeleted => (StatusCode::UNAUTHORIZED, "account_deleted"),
            Self::NotFound(_) => (StatusCode::NOT_FOUND, "not_found"),
            Self::MethodNotAllowed => (StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed"),
            Self::CertificateRevoked => (StatusCode::CONFLICT, "certificate_revoked"),
            Self::ConnectionReplaced => (StatusCode::CONFLICT, "connection_replaced"),
            Self::BlobConflict => (StatusCode::CONFLICT, "blob_conflict"),
            Self::QuotaExceeded(_) => (StatusCode::FORBIDDEN, "quota_exceeded"),
            Self::TooLarge(_) => (StatusCode::PAYLOAD_TOO_LARGE, "too_large"),
            Self::TooManyAttempts => (StatusCode::TOO_MANY_REQUESTS, "too_many_attempts"),
            Self::RateLimited(_) => (StatusCode::TOO_MANY_REQUESTS, "rate_limited"),
            Self::AssistantNotConfigured => {
                (StatusCode::NOT_IMPLEMENTED, "assistant_not_configured")
            }
            Self::Unavailable(_) | Self::Database(_) => {
                (StatusCode::SERVICE_UNAVAILABLE, "unavailable")
            }
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, "internal"),
        }
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl From<ApiError> for ErrorBody {
    /// Logs the cause of a server-side failure, which the body leaves out.
    fn from(error: ApiError) -> Self {
        match &error {
            ApiError::Database(cause) => tracing::error!(%cause, "database operation failed"),
            ApiError::Internal(cause) => tracing::error!(%cause, "request failed"),
            _ => {}
        }
        Self {
            code: error.get_status_and_code().1,
            message: error.to_string(),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        (
            self.get_status_and_code().0,
            axum::Json(ErrorBody::from(self)),
        )
            .into_response()
    }
}
