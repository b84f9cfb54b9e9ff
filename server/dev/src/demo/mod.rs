//! The demo facility. Its data is written with the domain's functions, in one transaction whose
//! time and author change with each simulated action. The same clock gives the same data.

mod arena;
mod bookings;
mod customers;
mod outcomes;
mod scripted;
mod series_and_closure;

use quadrario_server::state::AppState;
use quadrario_server::transaction::FacilityTransaction;
use rand::SeedableRng;
use rand::rngs::StdRng;

pub use arena::{MANAGER_EMAIL, OWNER_EMAIL};

const RANDOM_SEED: u64 = 2027;

/// Creates the demo facility, unless it already exists.
pub async fn seed_demo_facility(state: &AppState) -> anyhow::Result<()> {
    if arena::is_seeded(&state.pool).await? {
        return Ok(());
    }
    let random = &mut StdRng::seed_from_u64(RANDOM_SEED);
    let mut arena = arena::create_facility(state).await?;
    let mut transaction = FacilityTransaction::begin_job(state, arena.facility.id).await?;

    arena.act_as_owner(&mut transaction, arena.facility.created_at);
    arena.courts = arena::create_courts(&mut transaction).await?;
    arena::create_price_rules(&mut transaction, &arena).await?;
    arena.customers = customers::create_customers(&mut transaction, random).await?;
    series_and_closure::create_series(&mut transaction, &arena).await?;
    // Without statistics, PostgreSQL looks rows up by id through an index on the facility alone.
    sqlx::query("ANALYZE customers, bookings")
        .execute(transaction.connection())
        .await?;
    let scripted_outcomes = bookings::create_bookings(&mut transaction, &arena, random).await?;
    series_and_closure::create_closure(&mut transaction, &arena).await?;
    outcomes::record_outcomes(&mut transaction, &arena, &scripted_outcomes, random).await?;
    Ok(transaction.commit().await?)
}

#[cfg(test)]
mod tests;
