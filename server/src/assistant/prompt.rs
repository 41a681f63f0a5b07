use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use serde::Deserialize;
use serde_json::{Value, json};
use utoipa::ToSchema;

use crate::binary::Base64;
use crate::error::{ApiError, ApiResult};
use crate::image_signatures::JPEG_SIGNATURE;
use crate::limits::{self, require_max_items};
use crate::text::validate_text;

const SYSTEM_PROMPT: &str = "You are the assistant in Lanyard, a phone messenger. \
    Answer concisely, in the language of the question. You may use basic Markdown. \
    You cannot see the user's chats or contacts, and you cannot browse the web.";

#[derive(Deserialize, ToSchema)]
pub struct Prompt {
    /// Earlier exchanges, oldest first.
    history: Vec<Exchange>,
    question: Question,
}

#[derive(Deserialize, ToSchema)]
struct Exchange {
    question: Question,
    answer: String,
}

#[derive(Deserialize, ToSchema)]
struct Question {
    text: String,
    /// A JPEG. A prompt holds at most one image, its history included.
    image: Option<Base64>,
}

impl Prompt {
    pub fn validate_fields(&self) -> ApiResult<()> {
        require_max_items("history", &self.history, limits::MAX_HISTORY_EXCHANGES)?;
        let history_bytes = self
            .history
            .iter()
            .map(|exchange| exchange.question.text.len() + exchange.answer.len())
            .sum();
        require_max_bytes("history", history_bytes, limits::MAX_HISTORY_BYTES)?;

        let questions = self.history.iter().map(|exchange| &exchange.question);
        let mut images = Vec::new();
        for question in questions.chain([&self.question]) {
            question.validate_fields()?;
            images.extend(&question.image);
        }
        require_max_items("the list of images", &images, 1)
    }

    /// Returns false if there was no history to drop.
    pub fn drop_older_half_of_history(&mut self) -> bool {
        let drop_count = self.history.len().div_ceil(2);
        self.history.drain(..drop_count);
        drop_count > 0
    }

    /// Returns the `messages` of a chat-completions request.
    pub fn to_messages(&self) -> Vec<Value> {
        let mut messages = vec![json!({"role": "system", "content": SYSTEM_PROMPT})];
        for exchange in &self.history {
            messages.push(exchange.question.to_message());
            messages.push(json!({"role": "assistant", "content": exchange.answer}));
        }
        messages.push(self.question.to_message());
        messages
    }
}

impl Question {
    fn validate_fields(&self) -> ApiResult<()> {
        validate_text("question.text", &self.text, limits::MAX_QUESTION_GRAPHEMES)?;
        match &self.image {
            None if self.text.trim().is_empty() => Err(ApiError::InvalidRequest(
                "question has neither text nor image".into(),
            )),
            None => Ok(()),
            Some(image) if !image.starts_with(JPEG_SIGNATURE) => Err(ApiError::InvalidRequest(
                "question.image is not a JPEG".into(),
            )),
            Some(image) => require_max_bytes(
                "question.image",
                image.len(),
                limits::MAX_QUESTION_IMAGE_BYTES,
            ),
        }
    }

    /// The URI is built here from bytes, so a client cannot make the model fetch a URL.
    fn to_message(&self) -> Value {
        let Some(image) = &self.image else {
            return json!({"role": "user", "content": self.text});
        };
        let data_uri = format!("data:image/jpeg;base64,{}", STANDARD.encode(&image.0));
        json!({"role": "user", "content": [
            {"type": "image_url", "image_url": {"url": data_uri}},
            {"type": "text", "text": self.text},
        ]})
    }
}

fn require_max_bytes(field: &str, byte_count: usize, max_bytes: usize) -> ApiResult<()> {
    if byte_count <= max_bytes {
        return Ok(());
    }
    Err(ApiError::TooLarge(format!(
        "{field} has {byte_count} bytes; the limit is {max_bytes}"
    )))
}
