use std::net::SocketAddr;

use anyhow::Context;
use axum::serve::ListenerExt;
use sqlx::postgres::PgPoolOptions;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};

use crate::config::Config;
use crate::jobs::start_scheduler;
use crate::limits;
use crate::metrics::build_metrics_router;
use crate::router::build_router;
use crate::state::AppState;

/// Serves until SIGTERM or SIGINT.
pub async fn run_server(config: Config) -> anyhow::Result<()> {
    config.validate_secrets()?;
    let pool = PgPoolOptions::new()
        .max_connections(config.database_pool_size.get())
        .acquire_timeout(limits::DATABASE_ACQUIRE_TIMEOUT)
        .connect(&config.database_url)
        .await
        .context("cannot connect to DATABASE_URL")?;
    sqlx::migrate!().run(&pool).await?;
    let state = AppState::new(config, pool).await?;

    if let Some(address) = state.config.metrics_address {
        let listener = bind_listener("METRICS_ADDRESS", address).await?;
        tracing::info!("serving metrics at {}", listener.local_addr()?);
        tokio::spawn(serve_metrics(state.clone(), listener));
    }
    let listener = bind_listener("BIND_ADDRESS", state.config.bind_address).await?;
    start_scheduler(&state).await?;
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let shutdown_deadline = async {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
        tracing::info!("shutting down");
        state.shutdown.cancel();
        tokio::time::sleep(limits::SHUTDOWN_TIMEOUT).await;
    };
    tokio::select! {
        result = serve_api(state.clone(), listener) => result,
        () = shutdown_deadline => {
            tracing::warn!("aborting the requests that are open after {:?}", limits::SHUTDOWN_TIMEOUT);
            Ok(())
        }
    }
}

/// Returns once `state.shutdown` is cancelled and open requests and writes have finished.
pub async fn serve_api(state: AppState, listener: TcpListener) -> anyhow::Result<()> {
    tracing::info!("listening on {}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
        .await?;
    state.relay.stop().await;
    Ok(())
}

pub async fn serve_metrics(state: AppState, listener: TcpListener) -> std::io::Result<()> {
    axum::serve(listener, build_metrics_router(state)).await
}

async fn bind_listener(variable: &str, address: SocketAddr) -> anyhow::Result<TcpListener> {
    TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot bind {variable} {address}"))
}
