use std::collections::HashMap;
use std::net::SocketAddr;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::{TcpSocket, TcpStream};
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{WebSocketStream, client_async};
use uuid::Uuid;

use super::{SOCKET_BUFFER_BYTES, TIMEOUT, encode_base64};

pub fn build_envelope(recipient_id: Uuid, ciphertext: impl AsRef<[u8]>) -> Value {
    json!({"id": Uuid::new_v4(), "toDeviceId": recipient_id, "ciphertext": encode_base64(ciphertext)})
}

pub struct TestSocket {
    pub stream: WebSocketStream<TcpStream>,
}

impl TestSocket {
    pub async fn open(address: SocketAddr) -> Self {
        let socket = TcpSocket::new_v4().unwrap();
        socket.set_recv_buffer_size(SOCKET_BUFFER_BYTES).unwrap();
        let tcp_stream = socket.connect(address).await.unwrap();
        tcp_stream.set_nodelay(true).unwrap();
        let (stream, _) = client_async(format!("ws://{address}/ws"), tcp_stream)
            .await
            .unwrap();
        Self { stream }
    }

    /// Returns the server's answer to the token.
    pub async fn authenticate(&mut self, token: &str) -> Value {
        self.send_event(json!({"type": "auth", "token": token}))
            .await;
        self.receive_event().await.expect("socket is closed")
    }

    pub async fn send_event(&mut self, event: Value) {
        self.stream
            .send(Message::text(event.to_string()))
            .await
            .unwrap();
    }

    /// Returns `None` when the server has closed the socket.
    pub async fn receive_event(&mut self) -> Option<Value> {
        match timeout(TIMEOUT, self.stream.next())
            .await
            .expect("no frame arrived before the timeout")
        {
            Some(Ok(Message::Text(text))) => Some(serde_json::from_str(&text).unwrap()),
            _ => None,
        }
    }

    pub async fn expect_event(&mut self, expected_type: &str) -> Value {
        let event = self.receive_event().await.expect("socket is closed");
        assert_eq!(event["type"], expected_type, "{event}");
        event
    }

    /// Expects an error event, and then the end of the connection.
    pub async fn expect_error(&mut self, expected_code: &str) {
        assert_eq!(self.expect_event("error").await["code"], expected_code);
        assert_eq!(self.receive_event().await, None);
    }

    /// Asserts that no event precedes the answer to a heartbeat.
    pub async fn expect_no_event(&mut self) {
        self.send_event(json!({"type": "heartbeat"})).await;
        self.expect_event("heartbeat").await;
    }

    /// Sends one frame, and returns `stored` or the refusal code for each envelope.
    pub async fn send_envelopes(&mut self, envelopes: &[Value]) -> Vec<String> {
        self.send_event(json!({"type": "envelope", "envelopes": envelopes}))
            .await;
        let mut outcomes = HashMap::new();
        while outcomes.len() < envelopes.len() {
            let ack = self.expect_event("ack").await;
            for id in ack["ids"].as_array().unwrap() {
                outcomes.insert(id.clone(), "stored".to_owned());
            }
            for refusal in ack["refusals"].as_array().unwrap() {
                let code = refusal["code"].as_str().unwrap();
                outcomes.insert(refusal["id"].clone(), code.to_owned());
            }
        }
        envelopes
            .iter()
            .map(|envelope| outcomes[&envelope["id"]].clone())
            .collect()
    }

    pub async fn send_envelope(&mut self, envelope: &Value) -> String {
        self.send_envelopes(std::slice::from_ref(envelope))
            .await
            .remove(0)
    }

    pub async fn receive_envelopes(&mut self, expected_count: usize) -> Vec<Value> {
        let mut envelopes = Vec::new();
        while envelopes.len() < expected_count {
            let event = self.expect_event("envelope").await;
            envelopes.extend_from_slice(event["envelopes"].as_array().unwrap());
        }
        assert_eq!(envelopes.len(), expected_count);
        envelopes
    }

    /// Receives envelopes and acknowledges each frame.
    pub async fn drain_envelopes(&mut self, expected_count: usize) -> Vec<Value> {
        let mut envelopes = Vec::new();
        while envelopes.len() < expected_count {
            let event = self.expect_event("envelope").await;
            let frame = event["envelopes"].as_array().unwrap();
            self.acknowledge_envelopes(frame).await;
            envelopes.extend_from_slice(frame);
        }
        envelopes
    }

    pub async fn acknowledge_envelopes(&mut self, envelopes: &[Value]) {
        let ids: Vec<_> = envelopes.iter().map(|envelope| &envelope["id"]).collect();
        self.send_event(json!({"type": "ack", "ids": ids})).await;
    }
}
