use lanyard_server::posts::moderation::{ModerationCommand, run_command};
use serde_json::json;
use sqlx::PgPool;

use super::{build_private_post, build_public_post};
use crate::support::{RequestExt, TestApp};

async fn capture_output(app: &TestApp, command: ModerationCommand) -> String {
    let mut output = Vec::new();
    run_command(&app.state.pool, command, &mut output)
        .await
        .unwrap();
    String::from_utf8(output).unwrap()
}

#[sqlx::test]
async fn list_counts_one_report_for_each_member(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let id = author.publish_post(&build_public_post(&[])).await;
    reader.request_report(&id, "other").expect_status(204).await;
    reader.request_report(&id, "spam").expect_status(204).await;

    let output = capture_output(&app, ModerationCommand::ListReports).await;

    assert!(
        output.starts_with(&format!("post {id}\n  reports: 1 (spam)\n")),
        "{output}"
    );
}

#[sqlx::test]
async fn list_escapes_control_characters(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let id = author
        .publish_post(&json!({"text": "a\u{1b}\nb", "imageIds": []}))
        .await;
    reader.request_report(&id, "spam").expect_status(204).await;

    let output = capture_output(&app, ModerationCommand::ListReports).await;

    assert!(output.contains(r#""a\u{1b}\nb""#), "{output}");
}

#[sqlx::test]
async fn private_post_cannot_be_reported(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let id = author.publish_post(&build_private_post(&[])).await;

    reader
        .request_report(&id, "spam")
        .expect_error(404, "not_found")
        .await;
}

#[sqlx::test]
async fn operator_removes_any_post(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let id = author.publish_post(&build_public_post(&[])).await;
    let post_id = id.parse().unwrap();

    capture_output(&app, ModerationCommand::RemovePost { post_id }).await;

    assert!(author.find_post(&id).await.is_null());
}

#[sqlx::test]
async fn dismissal_keeps_the_post(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let id = author.publish_post(&build_public_post(&[])).await;
    let post_id = id.parse().unwrap();
    reader.request_report(&id, "spam").expect_status(204).await;

    capture_output(&app, ModerationCommand::DismissReports { post_id }).await;

    assert_eq!(app.count_rows("post_reports").await, 0);
    assert_eq!(reader.find_post(&id).await["text"], "hello");
}
