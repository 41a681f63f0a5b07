mod failures;
mod fake_model;
mod prompts;
mod streaming;

use reqwest::{RequestBuilder, Response};
use serde_json::{Value, json};
use sqlx::PgPool;

use self::fake_model::{FakeModel, ModelRequest};
use crate::support::{RequestExt, TestApp, TestDevice};

/// A server that is configured with a fake model, and one signed-in device.
struct Fixture {
    app: TestApp,
    device: TestDevice,
    model: FakeModel,
}

impl Fixture {
    async fn start(pool: PgPool) -> Self {
        let model = FakeModel::start().await;
        let app = TestApp::start_with(pool, |config| {
            config.assistant_url = Some(model.url.clone());
            config.assistant_model = Some("test-model".into());
        })
        .await;
        let device = app.register_device().await;
        Self { app, device, model }
    }

    fn post_prompt(&self, prompt: &Value) -> RequestBuilder {
        self.device.post("/assistant").json(prompt)
    }

    /// Returns the response to the client, and the request that reached the model.
    async fn send_prompt(&mut self, prompt: &Value) -> (AnswerReader, ModelRequest) {
        let answer = AnswerReader {
            response: self.post_prompt(prompt).expect_status(200).await,
            buffer: Vec::new(),
        };
        (answer, self.model.receive_request().await)
    }

    async fn submit_question(&mut self) -> (AnswerReader, ModelRequest) {
        self.send_prompt(&build_prompt("Why?")).await
    }
}

struct AnswerReader {
    response: Response,
    buffer: Vec<u8>,
}

impl AnswerReader {
    async fn read_line(&mut self) -> Value {
        loop {
            if let Some(index) = self.buffer.iter().position(|&byte| byte == b'\n') {
                return serde_json::from_slice(self.buffer.drain(..=index).as_slice()).unwrap();
            }
            let chunk = self.response.chunk().await.unwrap();
            self.buffer.extend(chunk.expect("response has ended"));
        }
    }

    /// Skips heartbeats.
    async fn expect_event(&mut self, expected_event: Value) {
        let mut event = self.read_line().await;
        while event["type"] == "heartbeat" {
            event = self.read_line().await;
        }
        assert_eq!(event, expected_event);
    }

    async fn expect_delta(&mut self, text: &str) {
        self.expect_event(json!({"type": "delta", "text": text}))
            .await;
    }

    async fn expect_error(&mut self, code: &str) {
        self.expect_event(json!({"type": "error", "code": code}))
            .await;
    }
}

fn build_prompt(text: &str) -> Value {
    json!({"history": [], "question": {"text": text}})
}

fn build_exchange(question: &str, answer: &str) -> Value {
    json!({"question": {"text": question}, "answer": answer})
}
