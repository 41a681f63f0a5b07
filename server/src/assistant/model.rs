//! A client for the chat-completions protocol of llama.cpp, Ollama and vLLM.

use eventsource_stream::Eventsource;
use futures_util::StreamExt;
use reqwest::redirect::Policy;
use reqwest::{Client, Response, StatusCode, Url};
use serde_json::{Value, json};
use tokio::sync::{Semaphore, mpsc};
use tokio::time::timeout;

use super::events::{AnswerEnd, AnswerError, AnswerEvent};
use super::prompt::Prompt;
use crate::config::Config;
use crate::limits;

pub struct Model {
    client: Client,
    completions_url: Url,
    name: String,
    answer_permits: Semaphore,
}

impl Model {
    /// Returns `None` if the operator has configured no model.
    pub fn from_config(config: &Config) -> anyhow::Result<Option<Self>> {
        let (Some(base_url), Some(name)) = (&config.assistant_url, &config.assistant_model) else {
            return Ok(None);
        };
        let completions_url = format!("{}/chat/completions", base_url.trim_end_matches('/'))
            .parse::<Url>()
            .ok()
            .filter(|url| matches!(url.scheme(), "http" | "https"))
            .ok_or_else(|| anyhow::anyhow!("ASSISTANT_URL is not an http or https URL"))?;
        // Prompts go to ASSISTANT_URL and to no other host.
        let client = Client::builder()
            .no_proxy()
            .redirect(Policy::none())
            .connect_timeout(limits::MODEL_CONNECT_TIMEOUT)
            .build()?;
        Ok(Some(Self {
            client,
            completions_url,
            name: name.clone(),
            answer_permits: Semaphore::new(limits::MAX_CONCURRENT_ANSWERS),
        }))
    }

    /// Sends each part of the answer to `events` as a `delta`.
    pub(super) async fn stream_answer(
        &self,
        mut prompt: Prompt,
        events: &mpsc::Sender<AnswerEvent>,
    ) -> Result<AnswerEnd, AnswerError> {
        let _permit = self
            .answer_permits
            .try_acquire()
            .map_err(|_| AnswerError::ModelBusy)?;
        loop {
            match limit_idle_time(self.request_completion(&prompt)).await? {
                Err(AnswerError::ContextOverflow) if prompt.drop_older_half_of_history() => {}
                response => return forward_deltas(response?, events).await,
            }
        }
    }

    async fn request_completion(&self, prompt: &Prompt) -> Result<Response, AnswerError> {
        let request = self.client.post(self.completions_url.clone()).json(&json!({
            "model": self.name,
            "messages": prompt.to_messages(),
            "max_tokens": limits::MAX_ANSWER_TOKENS,
            "stream": true,
        }));
        let response = request.send().await.map_err(|error| {
            tracing::warn!(cause = ?error.without_url(), "cannot reach ASSISTANT_URL");
            AnswerError::ModelFailed
        })?;
        let status = response.status();
        if status.is_success() {
            return Ok(response);
        }
        let body = response.text().await.unwrap_or_default();
        Err(classify_error(status, &body))
    }
}

async fn limit_idle_time<T>(future: impl Future<Output = T>) -> Result<T, AnswerError> {
    timeout(limits::MODEL_IDLE_TIMEOUT, future)
        .await
        .map_err(|_| AnswerError::ModelTimeout)
}

async fn forward_deltas(
    response: Response,
    events: &mpsc::Sender<AnswerEvent>,
) -> Result<AnswerEnd, AnswerError> {
    let mut model_events = response.bytes_stream().eventsource();
    let mut answer_bytes = 0;
    let mut is_truncated = false;
    while let Some(Ok(event)) = limit_idle_time(model_events.next()).await? {
        if event.data == "[DONE]" && answer_bytes > 0 {
            return Ok(AnswerEnd { is_truncated });
        }
        let Ok(chunk) = serde_json::from_str::<Value>(&event.data) else {
            break;
        };
        if !chunk["error"].is_null() {
            return Err(classify_error(StatusCode::OK, &event.data));
        }
        let choice = &chunk["choices"][0];
        is_truncated |= choice["finish_reason"] == "length";
        let text = choice["delta"]["content"].as_str().unwrap_or_default();
        answer_bytes += text.len();
        if answer_bytes > limits::MAX_ANSWER_BYTES {
            return Ok(AnswerEnd { is_truncated: true });
        }
        if !text.is_empty() {
            // `relay_answer` drops this future when the client has disconnected.
            let _ = events.send(AnswerEvent::Delta { text: text.into() }).await;
        }
    }
    tracing::warn!("model's answer is empty, malformed or incomplete");
    Err(AnswerError::ModelFailed)
}

/// The servers share no error codes, so this matches their wording. `body` can quote the prompt
/// and is never logged.
fn classify_error(status: StatusCode, body: &str) -> AnswerError {
    let error = match status {
        StatusCode::TOO_MANY_REQUESTS | StatusCode::SERVICE_UNAVAILABLE => AnswerError::ModelBusy,
        _ if body.contains("context size") || body.contains("context length") => {
            AnswerError::ContextOverflow
        }
        _ if body.contains("image input") => AnswerError::ImageUnsupported,
        _ => AnswerError::ModelFailed,
    };
    tracing::warn!(%status, ?error, "model returned an error");
    error
}
