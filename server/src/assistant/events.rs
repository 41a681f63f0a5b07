use serde::Serialize;
use utoipa::ToSchema;

/// One line of an answer. The last line is `done` or `error`.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum AnswerEvent {
    Delta { text: String },
    Heartbeat,
    Done(AnswerEnd),
    Error { code: AnswerError },
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnswerEnd {
    /// The answer reached a length limit before the model had finished.
    pub is_truncated: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AnswerError {
    ModelBusy,
    ModelTimeout,
    ModelFailed,
    ContextOverflow,
    ImageUnsupported,
}
