//! Relays a question to the operator's model and streams the answer. It stores and logs neither.

mod events;
mod model;
mod prompt;

use axum::body::Body;
use axum::extract::{DefaultBodyLimit, State};
use axum::response::IntoResponse;
use futures_util::stream;
use tokio::sync::mpsc;
use tokio::time::timeout;
use tokio_util::sync::CancellationToken;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::events::{AnswerError, AnswerEvent};
pub(crate) use self::model::Model;
use self::prompt::Prompt;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::limits;
use crate::state::AppState;

const EVENT_QUEUE_LENGTH: usize = 64;

const STREAM_HEADERS: [(&str, &str); 4] = [
    ("content-type", "application/x-ndjson; charset=utf-8"),
    ("cache-control", "no-store, no-transform"),
    // iOS holds back the first bytes of a response whose type it may sniff.
    ("x-content-type-options", "nosniff"),
    // Turns off nginx's response buffering.
    ("x-accel-buffering", "no"),
];

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_answer))
        .layer(DefaultBodyLimit::max(limits::MAX_PROMPT_BODY_BYTES))
}

/// Streams the model's answer, one JSON event per line. Closing the connection cancels it.
#[utoipa::path(
    post,
    path = "/assistant",
    request_body = Prompt,
    responses((status = 200, body = AnswerEvent, content_type = "application/x-ndjson"))
)]
async fn create_answer(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Json(prompt): Json<Prompt>,
) -> ApiResult<impl IntoResponse> {
    prompt.validate_fields()?;
    let model = state
        .assistant_model
        .ok_or(ApiError::AssistantNotConfigured)?;
    state
        .rate_limiters
        .questions_by_account
        .check_key(&device.account_id)
        .map_err(|_| ApiError::RateLimited("questions per account"))?;

    let (sender, receiver) = mpsc::channel(EVENT_QUEUE_LENGTH);
    tokio::spawn(async move { relay_answer(&model, prompt, sender, state.shutdown).await });
    Ok((STREAM_HEADERS, build_body(receiver)))
}

/// Dropping the request to the model closes its connection, which stops the generation.
async fn relay_answer(
    model: &Model,
    prompt: Prompt,
    events: mpsc::Sender<AnswerEvent>,
    shutdown: CancellationToken,
) {
    let answer = timeout(limits::ANSWER_TIMEOUT, model.stream_answer(prompt, &events));
    let result = tokio::select! {
        result = answer => result.unwrap_or(Err(AnswerError::ModelTimeout)),
        () = shutdown.cancelled() => Err(AnswerError::ModelBusy),
        () = events.closed() => return,
    };
    let last_event = match result {
        Ok(end) => AnswerEvent::Done(end),
        Err(code) => AnswerEvent::Error { code },
    };
    // Fails only when the client has disconnected.
    let _ = events.send(last_event).await;
}

fn build_body(events: mpsc::Receiver<AnswerEvent>) -> Body {
    Body::from_stream(stream::unfold(events, |mut events| async move {
        let event = timeout(limits::ANSWER_HEARTBEAT_INTERVAL, events.recv())
            .await
            .unwrap_or(Some(AnswerEvent::Heartbeat))?;
        let line = serde_json::to_string(&event).map(|json| json + "\n");
        Some((line, events))
    }))
}
