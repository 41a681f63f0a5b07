//! Lanyard's server: sign-in, the public key directory and the relay for encrypted envelopes.

mod account;
mod assistant;
mod auth;
mod binary;
mod blobs;
mod certificate;
mod client_address;
mod client_id;
pub mod config;
mod devices;
mod directory;
mod error;
mod extract;
mod health;
mod ice;
mod image_signatures;
pub mod jobs;
pub mod limits;
mod metrics;
pub mod posts;
mod prekeys;
mod relay;
pub mod router;
pub mod server;
pub mod state;
mod text;
