use chrono::Utc;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{RequestExt, TOKEN_SECRET, TestApp, TestDevice, TestSocket};

fn sign_token(device: &TestDevice, secret: &str, lifetime_seconds: i64) -> String {
    let expiry = Utc::now().timestamp() + lifetime_seconds;
    let claims = json!({"sub": device.account_id, "device_id": device.id, "exp": expiry});
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &key).unwrap()
}

#[sqlx::test]
async fn refreshed_token_is_accepted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    let body = device.post("/auth/refresh").expect_json().await;

    app.get("/prekeys")
        .bearer_auth(body["token"].as_str().unwrap())
        .expect_status(200)
        .await;
}

#[sqlx::test]
async fn invalid_tokens_are_refused_over_http_and_websocket(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    for (token, expected_code) in [
        ("malformed".to_owned(), "unauthorized"),
        (sign_token(&device, &"x".repeat(32), 60), "unauthorized"),
        (sign_token(&device, TOKEN_SECRET, 0), "token_expired"),
    ] {
        app.post("/auth/refresh")
            .bearer_auth(&token)
            .expect_error(401, expected_code)
            .await;
        let mut socket = TestSocket::open(app.address).await;
        assert_eq!(socket.authenticate(&token).await["code"], expected_code);
    }
}

#[sqlx::test]
async fn expired_token_still_reports_a_revocation(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let expired_token = sign_token(&device, TOKEN_SECRET, -60);

    app.register_device_with_email(&device.email).await;

    app.get("/prekeys")
        .bearer_auth(&expired_token)
        .expect_error(401, "device_revoked")
        .await;
    let mut socket = TestSocket::open(app.address).await;
    assert_eq!(socket.authenticate(&expired_token).await["type"], "revoked");
}

#[sqlx::test]
async fn authenticated_responses_are_not_cacheable(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    for path in ["/ice-servers", "/posts", "/prekeys"] {
        let response = device.get(path).expect_status(200).await;
        assert_eq!(response.headers()["cache-control"], "no-store", "{path}");
    }
}
