//! Request handling that belongs to no feature.

pub mod client_address;
pub mod compression;
pub mod middleware;
pub mod rate_limits;

use actix_web::HttpRequest;
use actix_web::web::Data;

use crate::state::AppState;

pub fn get_state(request: &HttpRequest) -> &Data<AppState> {
    request
        .app_data()
        .expect("build_app registers the AppState")
}
