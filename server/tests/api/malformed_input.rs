//! The tests that list operations from the OpenAPI document cover a new route without a change here.

use lanyard_server::limits::MAX_JSON_BODY_BYTES;
use lanyard_server::router::build_openapi;
use reqwest::header::CONTENT_TYPE;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{DeviceKeys, RequestExt, TestApp, generate_email};

/// Returns the method, path and definition of each operation, with `parameter` in every placeholder.
fn list_operations(parameter: &str) -> Vec<(Method, String, Value)> {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut operations = Vec::new();
    for (template, methods) in document["paths"].as_object().unwrap() {
        let segments: Vec<_> = template
            .split('/')
            .map(|part| {
                if part.starts_with('{') {
                    parameter
                } else {
                    part
                }
            })
            .collect();
        for (method, definition) in methods.as_object().unwrap() {
            let method = method.to_uppercase().parse().unwrap();
            operations.push((method, segments.join("/"), definition.clone()));
        }
    }
    operations
}

fn list_leaf_pointers(value: &Value, pointer: String) -> Vec<String> {
    match value {
        Value::Object(fields) => fields
            .iter()
            .flat_map(|(name, field)| list_leaf_pointers(field, format!("{pointer}/{name}")))
            .collect(),
        Value::Array(items) => list_leaf_pointers(&items[0], format!("{pointer}/0")),
        _ => vec![pointer],
    }
}

async fn expect_client_error(request: RequestBuilder, description: &str) {
    let response = request.send().await.unwrap();
    let status = response.status();
    assert!(status.is_client_error(), "{description} returned {status}");
    let body: Value = response.json().await.expect(description);
    assert!(
        body["code"].is_string() && body["message"].is_string(),
        "{description}: {body}"
    );
}

#[sqlx::test]
async fn every_private_operation_requires_a_token(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for (method, path, definition) in list_operations(&Uuid::nil().to_string()) {
        let is_public = definition["security"] == json!([{}]);
        if !is_public {
            app.request(method, &path)
                .expect_error(401, "unauthorized")
                .await;
        }
    }
}

#[sqlx::test]
async fn every_operation_refuses_a_malformed_body(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let bodies: [&[u8]; 6] = [b"", b"{", b"{}", b"null", b"\xff\0", &[b'['; 10_000]];

    for (method, path, definition) in list_operations(&Uuid::nil().to_string()) {
        if definition["requestBody"].is_null() {
            continue;
        }
        for content_type in [
            "application/json",
            "text/plain",
            "multipart/form-data; boundary=x",
        ] {
            for body in bodies {
                let request = device
                    .request(method.clone(), &path)
                    .header(CONTENT_TYPE, content_type);
                expect_client_error(request.body(body.to_vec()), &format!("{method} {path}")).await;
            }
        }
    }
}

#[sqlx::test]
async fn every_operation_refuses_a_malformed_path_parameter(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    for parameter in ["not-an-id", "%00", "%ff", "..%2f.."] {
        for (method, path, _) in list_operations(parameter) {
            if path.contains(parameter) {
                expect_client_error(device.request(method, &path), &path).await;
            }
        }
    }
}

#[sqlx::test]
async fn registration_refuses_an_invalid_value_in_any_field(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let verification = app.verify_email(&generate_email()).await;
    let valid_body = DeviceKeys::generate(verification.identity_id)
        .build_registration(&verification.registration_token);

    for pointer in list_leaf_pointers(&valid_body, String::new()) {
        for value in [
            json!(null),
            json!(""),
            json!("\0"),
            json!("A".repeat(4000)),
            json!(u64::MAX),
            json!([]),
        ] {
            let mut body = valid_body.clone();
            *body.pointer_mut(&pointer).unwrap() = value;
            expect_client_error(app.post("/devices").json(&body), &pointer).await;
        }
    }
}

#[sqlx::test]
async fn json_body_is_limited_to_256_kib(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let build_request = |byte_count| {
        let mut body = br#"{"displayName": "Alice"}"#.to_vec();
        body.resize(byte_count, b' ');
        device
            .patch("/account")
            .header(CONTENT_TYPE, "application/json")
            .body(body)
    };

    build_request(MAX_JSON_BODY_BYTES).expect_status(204).await;
    build_request(MAX_JSON_BODY_BYTES + 1)
        .expect_error(413, "too_large")
        .await;
}

#[sqlx::test]
async fn routing_errors_have_an_error_body(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.get("/unknown").expect_error(404, "not_found").await;
    app.post("/health")
        .expect_error(405, "method_not_allowed")
        .await;
    app.get("/ws").expect_error(400, "invalid_request").await;
}
