//! Memberships: the owner's, invitations, and the managers who accepted one.

mod invitation_mail;
mod model;
mod repository;
mod routes;

pub use model::StaffMember;
pub use repository::{add_owner, list_memberships};
pub use routes::configure;
