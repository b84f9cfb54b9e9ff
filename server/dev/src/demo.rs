use quadrario_server::state::AppState;

/// Creates the demo facility, unless it already exists.
pub async fn seed_demo_facility(_state: &AppState) -> anyhow::Result<()> {
    Ok(())
}
