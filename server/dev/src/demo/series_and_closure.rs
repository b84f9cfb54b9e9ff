//! The demo's regular customers and its rain closure.

use quadrario_server::error::ApiResult;
use quadrario_server::transaction::FacilityTransaction;

use super::arena::DemoArena;

/// Runs before any other booking exists.
pub async fn create_series(
    _transaction: &mut FacilityTransaction,
    _arena: &DemoArena,
) -> ApiResult<()> {
    Ok(())
}

/// Runs while every booking, past ones included, is still pending or confirmed.
pub async fn create_closure(
    _transaction: &mut FacilityTransaction,
    _arena: &DemoArena,
) -> ApiResult<()> {
    Ok(())
}
