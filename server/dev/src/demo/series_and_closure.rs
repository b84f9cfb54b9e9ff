//! The demo's regular customers and its rain closure.

use chrono::TimeDelta;
use quadrario_server::bookings::model::DepositOutcome;
use quadrario_server::closures::model::CreateClosureRequest;
use quadrario_server::closures::writes::close_courts;
use quadrario_server::error::ApiResult;
use quadrario_server::facility::time_of_day::TimeOfDay;
use quadrario_server::series::creation::insert_series;
use quadrario_server::series::requests::CreateSeriesRequest;
use quadrario_server::transaction::FacilityTransaction;

use super::arena::{CLOSE_MINUTE, DemoArena, derive_id};

struct DemoSeries {
    customer: &'static str,
    court: &'static str,
    /// Days from today to the first game.
    first_day_offset: i64,
    start: &'static str,
    duration_minutes: i32,
    interval_weeks: i32,
    /// Days from today to the end date.
    last_day_offset: Option<i64>,
    agreed_price_cents: Option<i64>,
}

/// Plays every week on today's weekday, with no end date.
const WEEKLY_GAME: DemoSeries = DemoSeries {
    customer: "Marina Costa",
    court: "Areia 1",
    first_day_offset: -21,
    start: "18:00",
    duration_minutes: 90,
    interval_weeks: 1,
    last_day_offset: None,
    agreed_price_cents: None,
};

const SERIES: [DemoSeries; 6] = [
    WEEKLY_GAME,
    DemoSeries {
        customer: "Turma do Beto",
        court: "Areia 2",
        start: "19:00",
        duration_minutes: 120,
        ..WEEKLY_GAME
    },
    DemoSeries {
        customer: "Lia Prado",
        start: "21:00",
        duration_minutes: 60,
        last_day_offset: Some(84),
        ..WEEKLY_GAME
    },
    DemoSeries {
        customer: "Pelada do Porto",
        court: "Society",
        first_day_offset: -20,
        start: "20:00",
        agreed_price_cents: Some(30_000),
        ..WEEKLY_GAME
    },
    DemoSeries {
        customer: "Vôlei das Meninas",
        court: "Areia 2",
        first_day_offset: -17,
        start: "19:00",
        last_day_offset: Some(60),
        ..WEEKLY_GAME
    },
    DemoSeries {
        customer: "Veteranos da Ponta da Praia",
        court: "Society",
        first_day_offset: -23,
        start: "19:00",
        duration_minutes: 120,
        interval_weeks: 2,
        ..WEEKLY_GAME
    },
];

const RAIN_DAY_OFFSET: i64 = -3;
const RAIN_START_MINUTE: i32 = 18 * 60;

/// Runs before any other booking exists.
pub async fn create_series(
    transaction: &mut FacilityTransaction,
    arena: &DemoArena,
) -> ApiResult<()> {
    for series in SERIES {
        let court = arena.get_court(series.court);
        let start: TimeOfDay = series
            .start
            .parse()
            .expect("the demo's start times are HH:mm");
        let starts_at = arena.to_instant(series.first_day_offset, start.to_minutes());
        arena.act_as_owner(transaction, starts_at - TimeDelta::days(2));
        let request = CreateSeriesRequest {
            id: derive_id(&format!("series of {}", series.customer)),
            court_id: court.id,
            customer_id: arena.get_customer(series.customer).id,
            sport: court.sports[0].clone(),
            starts_at,
            ends_at: starts_at + TimeDelta::minutes(series.duration_minutes.into()),
            interval_weeks: Some(series.interval_weeks),
            end_date: series
                .last_day_offset
                .map(|offset| arena.today + TimeDelta::days(offset)),
            price_cents: series.agreed_price_cents,
            expected_price_cents: None,
            note: None,
        };
        insert_series(transaction, request).await?;
    }
    Ok(())
}

/// Runs while every booking, past ones included, is still pending or confirmed.
pub async fn create_closure(
    transaction: &mut FacilityTransaction,
    arena: &DemoArena,
) -> ApiResult<()> {
    let starts_at = arena.to_instant(RAIN_DAY_OFFSET, RAIN_START_MINUTE);
    arena.act_as_manager(transaction, starts_at - TimeDelta::minutes(40));
    let request = CreateClosureRequest {
        id: derive_id("rain closure"),
        court_ids: ["Areia 1", "Areia 2", "Areia 3"]
            .map(|name| arena.get_court(name).id)
            .to_vec(),
        starts_at,
        ends_at: arena.to_instant(RAIN_DAY_OFFSET, CLOSE_MINUTE),
        reason: "Chuva".to_owned(),
        deposit_outcome: Some(DepositOutcome::Refunded),
    };
    close_courts(transaction, request).await?;
    Ok(())
}
