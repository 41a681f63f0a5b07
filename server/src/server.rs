use std::net::SocketAddr;

use anyhow::Context;
use axum::serve::ListenerExt;
use sqlx::postgres::PgPoolOptions;
use tokio::net::TcpListener;

use crate::config::Config;
use crate::limits;
use crate::router::build_router;
use crate::state::AppState;

pub async fn run_server(config: Config) -> anyhow::Result<()> {
    config.validate_secrets()?;
    let pool = PgPoolOptions::new()
        .acquire_timeout(limits::DATABASE_ACQUIRE_TIMEOUT)
        .connect(&config.database_url)
        .await
        .context("cannot connect to DATABASE_URL")?;
    sqlx::migrate!().run(&pool).await?;
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot bind BIND_ADDRESS {}", config.bind_address))?;
    serve_api(AppState::new(config, pool).await?, listener).await
}

pub async fn serve_api(state: AppState, listener: TcpListener) -> anyhow::Result<()> {
    let mut scheduler = crate::jobs::start_scheduler(&state).await?;
    let router = build_router(state.clone());
    tracing::info!("listening on {}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(state.shutdown.cancelled_owned())
    .await?;
    scheduler.shutdown().await?;
    Ok(())
}
