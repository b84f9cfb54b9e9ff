//! The demo facility, its staff, courts and prices.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use quadrario_server::auth::{AuthenticatedUser, Role};
use quadrario_server::courts::model::{Court, CreateCourtRequest};
use quadrario_server::courts::repository::insert_court;
use quadrario_server::customers::model::Customer;
use quadrario_server::facility::model::{
    DEFAULT_CANCEL_NOTICE_HOURS, DEFAULT_REMINDER_MINUTES, DEFAULT_TIMEZONE,
    EARLIEST_EFFECTIVE_DATE, Facility,
};
use quadrario_server::facility::opening_hours::{OpeningHours, to_instant};
use quadrario_server::facility::repository::{insert_facility, save_opening_hours};
use quadrario_server::facility::time_of_day::TimeOfDay;
use quadrario_server::prices::model::PriceRule;
use quadrario_server::prices::repository::save_price_rule;
use quadrario_server::staff::add_owner;
use quadrario_server::state::AppState;
use quadrario_server::transaction::FacilityTransaction;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

pub const OWNER_EMAIL: &str = "dona@example.com";
pub const MANAGER_EMAIL: &str = "gerente@example.com";
/// How many days before today the first booking is.
pub const HISTORY_DAY_COUNT: i64 = 24;
pub const OPEN_MINUTE: i32 = 8 * 60;
pub const CLOSE_MINUTE: i32 = 23 * 60;

const COURTS: [(&str, &[&str]); 4] = [
    ("Areia 1", &["beach_tennis"]),
    ("Areia 2", &["footvolley", "beach_volleyball"]),
    ("Areia 3", &["beach_tennis"]),
    ("Society", &["soccer"]),
];

/// Court, weekdays, start hour, end hour and reais per hour. The sand courts have no price on
/// Sunday mornings, so that the price screen shows its warning.
type PriceRow = (Option<&'static str>, &'static [i32], i32, i32, i64);
const PRICES: [PriceRow; 5] = [
    (None, &[1, 2, 3, 4, 5], 8, 18, 80),
    (None, &[1, 2, 3, 4, 5], 18, 23, 120),
    (None, &[6], 8, 23, 110),
    (None, &[0], 12, 23, 100),
    (Some("Society"), &[0, 1, 2, 3, 4, 5, 6], 8, 23, 220),
];

pub struct DemoArena {
    pub facility: Facility,
    pub courts: Vec<Court>,
    pub customers: Vec<Customer>,
    /// The clock's time. No simulated action is later.
    pub now: DateTime<Utc>,
    pub today: NaiveDate,
    manager_id: Uuid,
}

impl DemoArena {
    pub fn get_court(&self, name: &str) -> &Court {
        let court = self.courts.iter().find(|court| court.name == name);
        court.unwrap_or_else(|| panic!("the demo has no court named {name:?}"))
    }

    pub fn get_customer(&self, name: &str) -> &Customer {
        let customer = self.customers.iter().find(|customer| customer.name == name);
        customer.unwrap_or_else(|| panic!("the demo has no customer named {name:?}"))
    }

    /// The instant `minute` minutes into the date that is `day_offset` days after today.
    pub fn to_instant(&self, day_offset: i64, minute: i32) -> DateTime<Utc> {
        to_instant(
            self.facility.timezone,
            self.today + TimeDelta::days(day_offset),
            minute,
        )
    }

    /// Attributes the following writes to the owner, at `time` or now, whichever is earlier.
    pub fn act_as_owner(&self, transaction: &mut FacilityTransaction, time: DateTime<Utc>) {
        transaction.now = time.min(self.now);
        transaction.user_id = Some(self.facility.owner_id);
        transaction.role = Some(Role::Owner);
    }

    /// Attributes the following writes to the manager, at `time` or now, whichever is earlier.
    pub fn act_as_manager(&self, transaction: &mut FacilityTransaction, time: DateTime<Utc>) {
        transaction.now = time.min(self.now);
        transaction.user_id = Some(self.manager_id);
        transaction.role = Some(Role::Manager);
    }
}

/// An id that depends only on `name`.
pub fn derive_id(name: &str) -> Uuid {
    Uuid::new_v5(&Uuid::NAMESPACE_OID, name.as_bytes())
}

/// An interrupted seeding leaves the facility at revision 0.
pub async fn is_seeded(pool: &PgPool) -> sqlx::Result<bool> {
    sqlx::query_scalar(
        "SELECT EXISTS (
             SELECT FROM facilities JOIN users ON users.id = owner_id
             WHERE email = $1 AND revision > 0
         )",
    )
    .bind(OWNER_EMAIL)
    .fetch_one(pool)
    .await
}

/// Commits the facility and its staff, with no courts or customers yet.
pub async fn create_facility(state: &AppState) -> anyhow::Result<DemoArena> {
    let now = state.clock.now();
    let created_at = now - TimeDelta::days(HISTORY_DAY_COUNT + 14);
    let mut transaction = state.pool.begin().await?;
    let owner = save_user(&mut transaction, OWNER_EMAIL, "Helena Prates", created_at).await?;
    let manager = save_user(&mut transaction, MANAGER_EMAIL, "Renata Lins", created_at).await?;
    let (open, close) = (
        TimeOfDay::from_minutes(OPEN_MINUTE),
        TimeOfDay::from_minutes(CLOSE_MINUTE),
    );
    let facility = Facility {
        id: derive_id("facility"),
        owner_id: owner.id,
        name: "Arena Maré Alta".to_owned(),
        city: "Santos".to_owned(),
        timezone: DEFAULT_TIMEZONE,
        opening_hours: (0..7)
            .map(|weekday| OpeningHours {
                weekday,
                open,
                close,
            })
            .collect(),
        slot_minutes: 30,
        cancel_notice_hours: DEFAULT_CANCEL_NOTICE_HOURS,
        reminder_minutes: DEFAULT_REMINDER_MINUTES,
        pix_key: Some("pix@example.com".to_owned()),
        created_at,
    };
    if insert_facility(&mut transaction, &facility).await? {
        save_opening_hours(&mut transaction, &facility, EARLIEST_EFFECTIVE_DATE).await?;
        add_owner(&mut transaction, &owner, facility.id, created_at).await?;
        add_manager(&mut transaction, &manager, &facility).await?;
    }
    transaction.commit().await?;
    Ok(DemoArena {
        today: facility.to_calendar().get_business_date(now),
        facility,
        courts: Vec::new(),
        customers: Vec::new(),
        now,
        manager_id: manager.id,
    })
}

async fn save_user(
    connection: &mut PgConnection,
    email: &str,
    name: &str,
    created_at: DateTime<Utc>,
) -> sqlx::Result<AuthenticatedUser> {
    let id = sqlx::query_scalar(
        "INSERT INTO users (id, email, name, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO UPDATE SET name = $3
         RETURNING id",
    )
    .bind(derive_id(email))
    .bind(email)
    .bind(name)
    .bind(created_at)
    .fetch_one(connection)
    .await?;
    Ok(AuthenticatedUser {
        id,
        email: email.to_owned(),
    })
}

async fn add_manager(
    connection: &mut PgConnection,
    manager: &AuthenticatedUser,
    facility: &Facility,
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO memberships (facility_id, id, user_id, role, status, invited_email, created_at)
         VALUES ($1, $2, $3, 'manager', 'active', $4, $5)
         ON CONFLICT DO NOTHING",
    )
    .bind(facility.id)
    .bind(derive_id("manager membership"))
    .bind(manager.id)
    .bind(&manager.email)
    .bind(facility.created_at)
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn create_courts(transaction: &mut FacilityTransaction) -> anyhow::Result<Vec<Court>> {
    let mut courts = Vec::new();
    for (name, sports) in COURTS {
        let request = CreateCourtRequest {
            id: derive_id(name),
            name: name.to_owned(),
            sports: sports.iter().map(ToString::to_string).collect(),
            active: None,
        };
        courts.push(insert_court(transaction, request).await?);
    }
    Ok(courts)
}

pub async fn create_price_rules(
    transaction: &mut FacilityTransaction,
    arena: &DemoArena,
) -> anyhow::Result<()> {
    for (index, (court_name, weekdays, start_hour, end_hour, reais)) in PRICES.iter().enumerate() {
        let rule = PriceRule {
            id: derive_id(&format!("price rule {index}")),
            court_id: court_name.map(|name| arena.get_court(name).id),
            sport: None,
            weekdays: weekdays.to_vec(),
            start: TimeOfDay::from_minutes(start_hour * 60),
            end: TimeOfDay::from_minutes(end_hour * 60),
            price_per_hour_cents: reais * 100,
            created_at: transaction.now,
        };
        save_price_rule(transaction, rule).await?;
    }
    Ok(())
}
