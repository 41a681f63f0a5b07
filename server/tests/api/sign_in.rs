use futures_util::future::join_all;
use lanyard_server::limits;
use reqwest::RequestBuilder;
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::net::TcpListener;

use crate::support::{RequestExt, TestApp, advance_clock, generate_email};

const EMAIL: &str = "name@example.com";

fn build_code_request(app: &TestApp, email: &str) -> RequestBuilder {
    app.post("/auth/code").json(&json!({"email": email}))
}

fn build_verification(app: &TestApp, attempt: &Value) -> RequestBuilder {
    app.post("/auth/verify").json(attempt)
}

fn replace_code(attempt: &Value, code: &str) -> Value {
    json!({"challengeId": attempt["challengeId"], "code": code})
}

async fn submit_incorrect_codes(app: &TestApp, attempt: &Value, count: i32) {
    for _ in 0..count {
        build_verification(app, &replace_code(attempt, "1"))
            .expect_error(400, "code_incorrect")
            .await;
    }
}

async fn set_challenge_age(app: &TestApp, interval: &str) {
    app.execute_sql(&format!(
        "UPDATE sign_in_challenges SET created_at = now() - interval '{interval}'"
    ))
    .await;
}

/// Counts the requests before the limit per IP address refuses one. That limit precedes the limit
/// per email address, so repeating one address exhausts it without sending more mail.
async fn exhaust_ip_limit(app: &TestApp, forwarded_for: &str) -> u32 {
    let mut request_count = 0;
    loop {
        let request = build_code_request(app, EMAIL).header("x-forwarded-for", forwarded_for);
        let body = request.send().await.unwrap().text().await.unwrap();
        if body.contains("codes per IP address") {
            return request_count;
        }
        request_count += 1;
        assert!(request_count < 2 * limits::CODES_PER_IP_PER_HOUR.get());
    }
}

#[sqlx::test]
async fn case_and_surrounding_spaces_name_the_same_account(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let first = app.verify_email(EMAIL).await;
    let second = app.verify_email(" Name@Example.COM ").await;

    assert_eq!(first.identity_id, second.identity_id);
}

#[sqlx::test]
async fn code_pasted_with_spaces_is_accepted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let attempt = app.request_code(EMAIL).await;
    let (first_half, second_half) = attempt["code"].as_str().unwrap().split_at(3);

    let pasted = replace_code(&attempt, &format!(" {first_half} {second_half}\n"));

    build_verification(&app, &pasted).expect_status(200).await;
}

#[sqlx::test]
async fn code_with_a_leading_zero_is_accepted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let attempt = loop {
        let attempt = app.request_code(&generate_email()).await;
        if attempt["code"].as_str().unwrap().starts_with('0') {
            break attempt;
        }
    };

    build_verification(&app, &attempt).expect_status(200).await;
}

#[sqlx::test]
async fn code_is_single_use(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let attempt = app.request_code(EMAIL).await;

    build_verification(&app, &attempt).expect_status(200).await;

    build_verification(&app, &attempt)
        .expect_error(400, "code_expired")
        .await;
}

#[sqlx::test]
async fn code_expires_after_ten_minutes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let attempt = app.request_code(EMAIL).await;

    set_challenge_age(&app, "10 minutes").await;
    build_verification(&app, &attempt)
        .expect_error(400, "code_expired")
        .await;

    set_challenge_age(&app, "9 minutes").await;
    build_verification(&app, &attempt).expect_status(200).await;
}

#[sqlx::test]
async fn fifth_attempt_is_accepted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let attempt = app.request_code(EMAIL).await;

    submit_incorrect_codes(&app, &attempt, limits::MAX_ATTEMPTS_PER_CHALLENGE - 1).await;

    build_verification(&app, &attempt).expect_status(200).await;
}

#[sqlx::test]
async fn sixth_attempt_is_refused_even_if_correct(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let attempt = app.request_code(EMAIL).await;

    submit_incorrect_codes(&app, &attempt, limits::MAX_ATTEMPTS_PER_CHALLENGE).await;

    build_verification(&app, &attempt)
        .expect_error(429, "too_many_attempts")
        .await;
}

#[sqlx::test]
async fn parallel_attempts_are_counted_atomically(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let attempt = replace_code(&app.request_code(EMAIL).await, "1");

    let responses = join_all((0..20).map(|_| build_verification(&app, &attempt).send())).await;

    let checked_count = responses
        .iter()
        .flatten()
        .filter(|response| response.status() == 400)
        .count();
    assert_eq!(checked_count as i32, limits::MAX_ATTEMPTS_PER_CHALLENGE);
}

#[sqlx::test]
async fn ten_failures_lock_an_address_for_a_day(pool: PgPool) {
    let app = TestApp::start(pool).await;
    submit_incorrect_codes(&app, &app.request_code(EMAIL).await, 5).await;
    submit_incorrect_codes(&app, &app.request_code(EMAIL).await, 5).await;

    set_challenge_age(&app, "23 hours 59 minutes").await;
    build_verification(&app, &app.request_code(EMAIL).await)
        .expect_error(429, "rate_limited")
        .await;

    set_challenge_age(&app, "24 hours").await;
    build_verification(&app, &app.request_code(EMAIL).await)
        .expect_status(200)
        .await;
}

#[sqlx::test]
async fn address_gets_five_codes_per_hour(pool: PgPool) {
    let app = TestApp::start(pool).await;
    for _ in 0..limits::MAX_CODES_PER_EMAIL_PER_HOUR {
        app.request_code(EMAIL).await;
    }

    set_challenge_age(&app, "59 minutes").await;
    build_code_request(&app, EMAIL)
        .expect_error(429, "rate_limited")
        .await;

    set_challenge_age(&app, "1 hour").await;
    build_code_request(&app, EMAIL).expect_status(200).await;
}

#[sqlx::test]
async fn each_client_behind_a_trusted_proxy_has_its_own_limit(pool: PgPool) {
    let app = TestApp::start_with(pool, |config| {
        config.trusted_proxies = vec!["127.0.0.1/32".parse().unwrap()]
    })
    .await;

    for client_address in ["192.0.2.1", "192.0.2.2"] {
        assert!(
            exhaust_ip_limit(&app, client_address).await >= limits::CODES_PER_IP_PER_HOUR.get()
        );
    }
}

#[sqlx::test]
async fn forwarded_header_of_an_untrusted_peer_is_ignored(pool: PgPool) {
    let app = TestApp::start(pool).await;
    exhaust_ip_limit(&app, "192.0.2.1").await;

    let request_count = exhaust_ip_limit(&app, "192.0.2.2").await;

    assert!(request_count < limits::CODES_PER_IP_PER_HOUR.get());
}

#[sqlx::test]
async fn malformed_and_undeliverable_addresses_are_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let long_address = format!("{}@example.com", "a".repeat(1000));

    for email in [
        "",
        "name",
        "a\0@example.com",
        "a@example.com\r\nBcc: b@example.com",
        &long_address,
        "rejected@example.com",
    ] {
        build_code_request(&app, email)
            .expect_error(400, "invalid_email")
            .await;
    }
}

#[sqlx::test]
async fn mail_server_failures_do_not_count_as_codes(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for _ in 0..=limits::MAX_CODES_PER_EMAIL_PER_HOUR {
        build_code_request(&app, "deferred@example.com")
            .expect_error(503, "unavailable")
            .await;
    }
}

#[sqlx::test]
async fn job_deletes_challenges_after_a_day(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.request_code(EMAIL).await;

    for (age, expected_count) in [("23 hours 59 minutes", 1), ("24 hours", 0)] {
        set_challenge_age(&app, age).await;
        app.run_jobs().await;
        assert_eq!(app.count_rows("sign_in_challenges").await, expected_count);
    }
}

#[sqlx::test]
async fn job_deletes_only_expired_registration_tokens(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.verify_email(EMAIL).await;
    app.execute_sql("UPDATE registration_tokens SET expires_at = now()")
        .await;
    app.verify_email(EMAIL).await;

    app.run_jobs().await;

    assert_eq!(app.count_rows("registration_tokens").await, 1);
}

#[sqlx::test]
async fn unresponsive_mail_server_times_out(pool: PgPool) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp_url = format!("smtp://{}", listener.local_addr().unwrap());
    let app = TestApp::start_with(pool, |config| config.smtp_url = smtp_url).await;

    tokio::join!(
        build_code_request(&app, EMAIL).expect_error(503, "unavailable"),
        async {
            let open_connection = listener.accept().await.unwrap();
            advance_clock(limits::SMTP_TIMEOUT).await;
            open_connection
        }
    );
}
