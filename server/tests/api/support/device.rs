use std::ops::Deref;

use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

use super::http::ApiClient;
use super::{DeviceKeys, RequestExt, TestApp, TestSocket};

pub fn generate_email() -> String {
    format!("{}@example.com", Uuid::new_v4())
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Verification {
    pub identity_id: Uuid,
    pub registration_token: String,
}

/// A registered device. It dereferences to a client that sends its bearer token.
pub struct TestDevice {
    pub id: Uuid,
    pub account_id: Uuid,
    pub email: String,
    pub token: String,
    pub keys: DeviceKeys,
    client: ApiClient,
}

impl TestDevice {
    /// Opens an authenticated WebSocket.
    pub async fn connect(&self) -> TestSocket {
        let mut socket = TestSocket::open(self.address).await;
        assert_eq!(socket.authenticate(&self.token).await["type"], "ready");
        socket
    }
}

impl Deref for TestDevice {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl TestApp {
    /// Returns the body of a correct `POST /auth/verify`.
    pub async fn request_code(&self, email: &str) -> Value {
        let mut attempt = self
            .post("/auth/code")
            .json(&json!({"email": email}))
            .expect_json()
            .await;
        attempt["code"] = self.mail_sink.get_latest_code(email).into();
        attempt
    }

    pub async fn verify_email(&self, email: &str) -> Verification {
        let attempt = self.request_code(email).await;
        serde_json::from_value(self.post("/auth/verify").json(&attempt).expect_json().await)
            .unwrap()
    }

    /// Creates an account with one device.
    pub async fn register_device(&self) -> TestDevice {
        self.register_device_with_email(&generate_email()).await
    }

    /// Returns a connected sender and a recipient that is offline.
    pub async fn create_pair(&self) -> (TestSocket, TestDevice) {
        (
            self.register_device().await.connect().await,
            self.register_device().await,
        )
    }

    pub async fn register_device_with_email(&self, email: &str) -> TestDevice {
        let verification = self.verify_email(email).await;
        let keys = DeviceKeys::generate(verification.identity_id);
        let registration = keys.build_registration(&verification.registration_token);
        let body = self
            .post("/devices")
            .json(&registration)
            .expect_json()
            .await;
        let token = body["token"].as_str().unwrap().to_owned();
        TestDevice {
            id: keys.device_id,
            account_id: keys.identity_id,
            email: email.to_owned(),
            client: ApiClient::new(self.address, Some(token.clone())),
            token,
            keys,
        }
    }

    /// Deletes the account, and starts `request` while the deletion is blocked at its rows in `table_name`.
    pub async fn run_during_deletion(
        &self,
        device: &TestDevice,
        table_name: &str,
        request: impl Future,
    ) {
        let blocker = self.lock_rows(table_name).await;
        tokio::join!(device.delete("/account").expect_status(204), async {
            self.wait_for_blocked_queries(1).await;
            tokio::join!(request, async {
                self.wait_for_blocked_queries(2).await;
                blocker.rollback().await.unwrap();
            });
        });
    }
}
