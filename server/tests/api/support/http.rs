use std::net::SocketAddr;

use reqwest::{Client, Method, RequestBuilder, Response};
use serde_json::Value;

/// Builds requests to the server under test, with a bearer token if it has one.
pub struct ApiClient {
    pub address: SocketAddr,
    client: Client,
    token: Option<String>,
}

impl ApiClient {
    pub fn new(address: SocketAddr, token: Option<String>) -> Self {
        // Loading the system's root certificates is slow, and the tests use no TLS.
        let client = Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            address,
            client,
            token,
        }
    }

    pub fn request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .client
            .request(method, format!("http://{}{path}", self.address));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub fn get(&self, path: &str) -> RequestBuilder {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> RequestBuilder {
        self.request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> RequestBuilder {
        self.request(Method::PUT, path)
    }

    pub fn patch(&self, path: &str) -> RequestBuilder {
        self.request(Method::PATCH, path)
    }

    pub fn delete(&self, path: &str) -> RequestBuilder {
        self.request(Method::DELETE, path)
    }
}

/// Sends a request and asserts on the response.
pub trait RequestExt: Sized {
    async fn expect_status(self, expected_status: u16) -> Response;

    async fn expect_json(self) -> Value {
        self.expect_status(200).await.json().await.unwrap()
    }

    async fn expect_error(self, expected_status: u16, expected_code: &str) {
        let body: Value = self
            .expect_status(expected_status)
            .await
            .json()
            .await
            .unwrap();
        assert_eq!(body["code"], expected_code, "{body}");
        assert!(body["message"].is_string(), "{body}");
    }
}

impl RequestExt for RequestBuilder {
    async fn expect_status(self, expected_status: u16) -> Response {
        let response = self.send().await.unwrap();
        let (status, url) = (response.status(), response.url().clone());
        assert!(
            status == expected_status,
            "{url} returned {status}; expected {expected_status}: {}",
            response.text().await.unwrap()
        );
        response
    }
}
