use chrono::{Days, NaiveDate};
use rand::RngExt;
use rand::seq::IndexedRandom;
use serde_json::Value;

use super::reference::{ReportRequest, build_expected_report, has_open_minutes_or_revenue};
use super::scenario::{DAY_COUNT, FIRST_DATE, Scenario};
use crate::support::TestApp;

const SEED_COUNT: u64 = 8;

/// Random periods around the scenario's dates with every sub-period unit, and both of its months.
fn generate_requests(scenario: &mut Scenario) -> Vec<ReportRequest> {
    let Scenario {
        random, history, ..
    } = scenario;
    let get_month_start = |month: u32| NaiveDate::from_ymd_opt(2026, month, 1).unwrap();
    let months = [3, 4].map(|month| {
        let last_date = get_month_start(month + 1) - Days::new(1);
        (
            get_month_start(month),
            last_date,
            get_month_start(month - 1),
        )
    });
    let random_periods = [1, 1, 1, 1, 2, 5, 7, 7, 12, 40, 190].map(|day_count| {
        let to = FIRST_DATE + Days::new(random.random_range(0..DAY_COUNT + 4));
        let from = to - Days::new(day_count - 1);
        (from, to, from - Days::new(day_count))
    });
    let requests = months
        .into_iter()
        .chain(random_periods)
        .map(|(from, to, previous_from)| {
            let court_id = history.court_ids.choose(random).cloned();
            // Before, during or after the end of the period.
            let minutes_after_last_midnight = random.random_range(-3 * 1440..3 * 1440);
            ReportRequest {
                from,
                to,
                previous_from,
                court_id: court_id.filter(|_| random.random_bool(0.3)),
                now: history.to_instant(to, minutes_after_last_midnight),
            }
        });
    requests.collect()
}

fn to_path(request: &ReportRequest) -> String {
    let court_filter = request.court_id.as_ref().map(|id| format!("&courtId={id}"));
    format!(
        "/reports?from={}&to={}{}",
        request.from,
        request.to,
        court_filter.unwrap_or_default()
    )
}

fn assert_breakdowns_add_up(report: &Value, context: &str) {
    for (breakdown, fields) in [
        (
            "subPeriods",
            &["revenueCents", "bookedMinutes", "openMinutes"][..],
        ),
        ("courts", &["revenueCents", "bookedMinutes", "openMinutes"]),
        ("sports", &["revenueCents", "bookedMinutes"]),
        ("heatmap", &["bookedMinutes", "openMinutes"]),
    ] {
        for field in fields {
            let rows = report[breakdown].as_array().unwrap();
            let sum: i64 = rows.iter().map(|row| row[field].as_i64().unwrap()).sum();
            assert_eq!(report[field], sum, "{breakdown}.{field} of {context}");
        }
    }
}

#[actix_web::test]
async fn every_figure_equals_the_minute_by_minute_reference() {
    let app = TestApp::spawn().await;
    for seed in 0..SEED_COUNT {
        let mut scenario = Scenario::play(&app, seed).await;
        for request in generate_requests(&mut scenario) {
            app.clock.set(request.now);
            let path = to_path(&request);
            let context = format!("{path} at {}, seed {seed}", request.now);

            let mut report = scenario.owner.get(&path).await.expect_status(200);

            assert_breakdowns_add_up(&report, &context);
            if request.from == request.to {
                report["subPeriods"]
                    .as_array_mut()
                    .unwrap()
                    .retain(has_open_minutes_or_revenue);
            }
            // Parsed from text as the response was, since parsing may change a rate's last digit.
            let expected_text = build_expected_report(&scenario.history, &request).to_string();
            let expected: Value = serde_json::from_str(&expected_text).unwrap();
            for (field, value) in report.as_object().unwrap() {
                assert_eq!(Some(value), expected.get(field), "{field} of {context}");
            }
        }
    }
}
