//! Memberships: the owner's, invitations, and the managers who accepted one.

mod invitation_mail;
mod model;
mod repository;
mod routes;

pub use repository::add_owner;
pub use routes::configure;
