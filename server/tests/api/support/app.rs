use std::ops::Deref;

use clap::{CommandFactory, FromArgMatches};
use lanyard_server::config::Config;
use lanyard_server::jobs::run_all_jobs;
use lanyard_server::server::{serve_api, serve_metrics};
use lanyard_server::state::AppState;
use sqlx::{AssertSqlSafe, PgPool, PgTransaction};
use tempfile::TempDir;
use tokio::net::{TcpListener, TcpSocket};
use tokio::task::JoinHandle;

use super::http::ApiClient;
use super::mail_sink::MailSink;
use super::{RequestExt, SOCKET_BUFFER_BYTES, wait_until};

pub const TOKEN_SECRET: &str = "test-token-secret-of-at-least-32-bytes";

/// The server on a loopback port. It dereferences to a client that has no token.
pub struct TestApp {
    pub state: AppState,
    pub mail_sink: MailSink,
    pub blob_directory: TempDir,
    client: ApiClient,
    server_task: JoinHandle<anyhow::Result<()>>,
}

impl TestApp {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with(pool, |_| {}).await
    }

    pub async fn start_with(pool: PgPool, edit_config: impl FnOnce(&mut Config)) -> Self {
        let mail_sink = MailSink::start().await;
        let blob_directory = TempDir::new().unwrap();
        // The developer's environment, such as NATS_URL, must not configure the test server.
        let matches = Config::command()
            .mut_args(|argument| argument.env(None))
            .get_matches_from([
                "lanyard-server",
                "--database-url=unused",
                "--email-hash-secret=test-email-secret-of-at-least-32-bytes",
                "--mail-from=hello@lanyard.example",
                &format!("--token-secret={TOKEN_SECRET}"),
                &format!("--smtp-url={}", mail_sink.url),
                &format!("--blob-directory={}", blob_directory.path().display()),
            ]);
        let mut config = Config::from_arg_matches(&matches).unwrap();
        edit_config(&mut config);
        let state = AppState::new(config, pool).await.unwrap();
        let socket = TcpSocket::new_v4().unwrap();
        socket.set_send_buffer_size(SOCKET_BUFFER_BYTES).unwrap();
        socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
        let listener = socket.listen(1024).unwrap();
        Self {
            client: ApiClient::new(listener.local_addr().unwrap(), None),
            server_task: tokio::spawn(serve_api(state.clone(), listener)),
            state,
            mail_sink,
            blob_directory,
        }
    }

    /// Shuts the server down gracefully.
    pub async fn stop(&mut self) {
        self.state.shutdown.cancel();
        (&mut self.server_task).await.unwrap().unwrap();
    }

    /// Tests have no scheduler, so a job runs only here.
    pub async fn run_jobs(&self) {
        run_all_jobs(&self.state).await.unwrap();
    }

    /// Returns the lines of the Prometheus exposition.
    pub async fn read_metrics(&self) -> Vec<String> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let client = ApiClient::new(listener.local_addr().unwrap(), None);
        let server_task = tokio::spawn(serve_metrics(self.state.clone(), listener));
        let response = client.get("/metrics").expect_status(200).await;
        let text = response.text().await.unwrap();
        server_task.abort();
        text.lines().map(String::from).collect()
    }

    pub async fn execute_sql(&self, statements: &str) {
        sqlx::raw_sql(AssertSqlSafe(statements))
            .execute(&self.state.pool)
            .await
            .unwrap();
    }

    /// `relation` is a table name, optionally followed by a WHERE clause.
    pub async fn count_rows(&self, relation: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {relation}")))
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }

    pub async fn wait_for_row_count(&self, relation: &str, expected_count: i64) {
        wait_until(async || self.count_rows(relation).await == expected_count).await;
    }

    /// Blocks every change to the existing rows of `table_name` until the returned transaction ends.
    pub async fn lock_rows(&self, table_name: &str) -> PgTransaction<'static> {
        let mut transaction = self.state.pool.begin().await.unwrap();
        sqlx::query(AssertSqlSafe(format!(
            "SELECT FROM {table_name} FOR UPDATE"
        )))
        .execute(&mut *transaction)
        .await
        .unwrap();
        transaction
    }

    pub async fn wait_for_blocked_queries(&self, expected_count: i64) {
        let blocked_backends =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        self.wait_for_row_count(blocked_backends, expected_count)
            .await;
    }
}

impl Deref for TestApp {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
