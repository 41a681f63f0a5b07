use clap::{Parser, Subcommand};
use lanyard_server::config::Config;
use lanyard_server::posts::moderation::{ModerationArguments, run_moderation};
use lanyard_server::router::build_openapi;
use lanyard_server::server::run_server;
use tracing_subscriber::EnvFilter;

#[derive(Parser)]
#[command(version, about)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Apply pending migrations and serve the API
    Serve(Box<Config>),
    /// Review reports and remove posts
    Moderate(ModerationArguments),
    /// Print the OpenAPI document
    Openapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Arguments::parse().command {
        Command::Serve(config) => {
            let filter = EnvFilter::try_from_default_env()
                .unwrap_or_else(|_| "warn,lanyard_server=info".into());
            tracing_subscriber::fmt()
                .with_env_filter(filter)
                .with_ansi(false)
                .init();
            run_server(*config).await
        }
        Command::Moderate(arguments) => run_moderation(arguments).await,
        Command::Openapi => {
            println!("{}", build_openapi().to_pretty_json()?);
            Ok(())
        }
    }
}
