//! Aggregate Prometheus metrics. No label names an account, a device or an address.

use axum::Router;
use axum::extract::State;
use axum::http::header::CONTENT_TYPE;
use axum::response::{IntoResponse, Response};
use axum::routing::get;
use prometheus_client::encoding::text::encode;
use prometheus_client::metrics::counter::Counter;
use prometheus_client::metrics::family::Family;
use prometheus_client::metrics::gauge::ConstGauge;
use prometheus_client::metrics::histogram::{Histogram, exponential_buckets};
use prometheus_client::registry::Registry;

use crate::relay::RefusalCode;
use crate::state::AppState;

const OPEN_METRICS_TYPE: &str = "application/openmetrics-text; version=1.0.0; charset=utf-8";

type LabelledCounter<Value> = Family<[(&'static str, Value); 1], Counter>;

pub struct Metrics {
    pub envelopes_stored: Counter,
    pub envelopes_delivered: Counter,
    pub signals: Counter,
    pub commit_seconds: Histogram,
    envelopes_refused: LabelledCounter<RefusalCode>,
    http_responses: LabelledCounter<u16>,
    job_failures: LabelledCounter<&'static str>,
}

impl Default for Metrics {
    fn default() -> Self {
        Self {
            envelopes_stored: Counter::default(),
            envelopes_delivered: Counter::default(),
            signals: Counter::default(),
            commit_seconds: Histogram::new(exponential_buckets(0.0005, 2.0, 14)),
            envelopes_refused: Family::default(),
            http_responses: Family::default(),
            job_failures: Family::default(),
        }
    }
}

impl Metrics {
    pub fn count_refusals(&self, code: RefusalCode, envelope_count: usize) {
        self.envelopes_refused
            .get_or_create(&[("code", code)])
            .inc_by(envelope_count as u64);
    }

    pub fn count_job_failure(&self, job_name: &'static str) {
        self.job_failures.get_or_create(&[("name", job_name)]).inc();
    }
}

pub async fn count_response(State(state): State<AppState>, response: Response) -> Response {
    let labels = [("status", response.status().as_u16())];
    state.metrics.http_responses.get_or_create(&labels).inc();
    response
}

pub fn build_metrics_router(state: AppState) -> Router {
    Router::new()
        .route("/metrics", get(get_metrics))
        .with_state(state)
}

async fn get_metrics(State(state): State<AppState>) -> impl IntoResponse {
    let mut body = String::new();
    encode(&mut body, &build_registry(&state)).expect("writing to a String cannot fail");
    ([(CONTENT_TYPE, OPEN_METRICS_TYPE)], body)
}

fn build_registry(AppState { metrics, relay, .. }: &AppState) -> Registry {
    let mut registry = Registry::with_prefix("lanyard");
    registry.register(
        "connections",
        "Authenticated WebSockets",
        ConstGauge::new(relay.count_connections() as i64),
    );
    registry.register(
        "nats_connected",
        "1 while NATS is connected",
        ConstGauge::new(i64::from(relay.is_nats_connected())),
    );
    registry.register(
        "envelopes_stored",
        "Envelopes committed",
        metrics.envelopes_stored.clone(),
    );
    registry.register(
        "envelopes_delivered",
        "Envelopes sent to recipients, repeats included",
        metrics.envelopes_delivered.clone(),
    );
    registry.register(
        "envelopes_refused",
        "Envelopes refused",
        metrics.envelopes_refused.clone(),
    );
    registry.register(
        "signals",
        "Call and presence signals accepted",
        metrics.signals.clone(),
    );
    registry.register(
        "commit_seconds",
        "Duration of a group commit",
        metrics.commit_seconds.clone(),
    );
    registry.register(
        "http_responses",
        "HTTP responses",
        metrics.http_responses.clone(),
    );
    registry.register(
        "job_failures",
        "Failed job runs",
        metrics.job_failures.clone(),
    );
    registry
}
