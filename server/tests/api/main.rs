//! The API, tested over real HTTP, WebSockets and SMTP with one database for each test.

mod support;

mod account;
mod assistant;
mod blobs;
mod client_ids;
mod devices;
mod directory;
mod health;
mod ice;
mod malformed_input;
mod metrics;
mod openapi;
mod posts;
mod prekeys;
mod relay;
mod sign_in;
mod tokens;
