use std::convert::Infallible;

use axum::body::Body;
use axum::extract::DefaultBodyLimit;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use axum::routing::post;
use axum::{Json, Router};
use futures_util::stream;
use serde_json::{Value, json};
use tokio::net::TcpListener;
use tokio::sync::{mpsc, oneshot};

/// A chat-completions server on loopback. The test answers each request.
pub struct FakeModel {
    pub url: String,
    requests: mpsc::UnboundedReceiver<ModelRequest>,
}

impl FakeModel {
    pub async fn start() -> Self {
        let (sender, requests) = mpsc::unbounded_channel();
        let handle_request = move |Json(body)| async move {
            let (responder, response) = oneshot::channel();
            let _ = sender.send(ModelRequest { body, responder });
            response.await.unwrap_or_default()
        };
        let router = Router::new()
            .route("/v1/chat/completions", post(handle_request))
            .layer(DefaultBodyLimit::disable());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}/v1/", listener.local_addr().unwrap());
        tokio::spawn(axum::serve(listener, router).into_future());
        Self { url, requests }
    }

    pub async fn receive_request(&mut self) -> ModelRequest {
        self.requests.recv().await.unwrap()
    }
}

pub struct ModelRequest {
    pub body: Value,
    responder: oneshot::Sender<Response>,
}

impl ModelRequest {
    pub fn send_error(self, status: u16, message: &str) {
        let status = StatusCode::from_u16(status).unwrap();
        let body = Json(json!({"error": {"message": message}}));
        self.responder.send((status, body).into_response()).unwrap();
    }

    pub fn start_stream(self) -> ModelStream {
        let (sender, mut receiver) = mpsc::unbounded_channel();
        let body = Body::from_stream(stream::poll_fn(move |context| receiver.poll_recv(context)));
        self.responder.send(body.into_response()).unwrap();
        ModelStream(sender)
    }
}

/// Dropping it ends the response.
pub struct ModelStream(mpsc::UnboundedSender<Result<Vec<u8>, Infallible>>);

impl ModelStream {
    pub fn send_bytes(&self, bytes: &[u8]) {
        self.0.send(Ok(bytes.to_vec())).unwrap();
    }

    pub fn send_chunk(&self, chunk: Value) {
        self.send_bytes(format!("data: {chunk}\n\n").as_bytes());
    }

    pub fn send_text(&self, text: &str) {
        self.send_chunk(json!({"choices": [{"delta": {"content": text}}]}));
    }

    pub fn send_done(self) {
        self.send_bytes(b"data: [DONE]\n\n");
    }

    pub fn is_closed(&self) -> bool {
        self.0.is_closed()
    }
}
