//! Plays each demo booking forward to the present: payments, completions, no-shows, cancellations.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, TimeDelta, Utc};
use quadrario_server::bookings::edit::{BookingEdit, Cancellation};
use quadrario_server::bookings::model::{
    Booking, BookingStatus, CancellationSource, DepositOutcome,
};
use quadrario_server::bookings::writes::{record_alert, save_booking_edits};
use quadrario_server::error::ApiResult;
use quadrario_server::notifications::NotificationType;
use quadrario_server::payments::model::{NewPayment, PaymentMethod};
use quadrario_server::transaction::FacilityTransaction;
use rand::RngExt;
use rand::rngs::StdRng;
use uuid::Uuid;

use super::arena::{DemoArena, derive_id};

const CANCEL_REASONS: [&str; 3] = ["Imprevisto no trabalho", "Não fechou o grupo", "Lesão"];
/// Only games that start within this time get a deposit or a cancellation in advance.
const ADVANCE_ACTION_WINDOW: TimeDelta = TimeDelta::days(7);

/// What happens to a booking. The part that lies in the future does not happen.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Outcome {
    /// Stays pending.
    Pending,
    /// Stays confirmed after it ends.
    Unmarked,
    /// Completed, and paid at the end.
    Paid,
    /// Paid in full in advance, then completed.
    Prepaid,
    /// Half paid in advance, then completed and paid.
    Deposit,
    /// Completed and still to be paid.
    Unpaid,
    NoShow,
    CancelledEarly,
    CancelledLate,
}

pub async fn record_outcomes(
    transaction: &mut FacilityTransaction,
    arena: &DemoArena,
    scripted_outcomes: &HashMap<Uuid, Outcome>,
    random: &mut StdRng,
) -> ApiResult<()> {
    let bookings: Vec<Booking> = sqlx::query_scalar(
        "SELECT bookings FROM bookings
         WHERE facility_id = $1 AND status = 'confirmed' AND starts_at < $2
         ORDER BY starts_at, court_id",
    )
    .bind(arena.facility.id)
    .bind(arena.now + ADVANCE_ACTION_WINDOW)
    .fetch_all(transaction.connection())
    .await?;
    let mut customers_with_incident = HashSet::new();
    for booking in bookings {
        let outcome = match scripted_outcomes.get(&booking.id) {
            Some(outcome) => *outcome,
            None => choose_outcome(&booking, &mut customers_with_incident, random),
        };
        OutcomeWriter {
            transaction,
            arena,
            random,
        }
        .apply_outcome(booking, outcome)
        .await?;
    }
    Ok(())
}

/// Gives no customer two incidents, so that only a scripted customer has the warning badge.
fn choose_outcome(
    booking: &Booking,
    customers_with_incident: &mut HashSet<Uuid>,
    random: &mut StdRng,
) -> Outcome {
    match random.random_range(0..100) {
        _ if booking.series_id.is_some() => Outcome::Paid,
        0..3 if customers_with_incident.insert(booking.customer_id) => Outcome::NoShow,
        3..6 if customers_with_incident.insert(booking.customer_id) => Outcome::CancelledLate,
        6..10 => Outcome::CancelledEarly,
        10..18 => Outcome::Deposit,
        _ => Outcome::Paid,
    }
}

struct OutcomeWriter<'a> {
    transaction: &'a mut FacilityTransaction,
    arena: &'a DemoArena,
    random: &'a mut StdRng,
}

impl OutcomeWriter<'_> {
    async fn apply_outcome(&mut self, booking: Booking, outcome: Outcome) -> ApiResult<()> {
        let Booking {
            starts_at,
            price_cents,
            ..
        } = booking;
        match outcome {
            Outcome::Pending | Outcome::Unmarked => Ok(()),
            Outcome::Paid => self.finish(booking, BookingStatus::Completed, true).await,
            Outcome::Unpaid => self.finish(booking, BookingStatus::Completed, false).await,
            Outcome::NoShow => self.finish(booking, BookingStatus::NoShow, false).await,
            Outcome::Prepaid | Outcome::Deposit => {
                let divisor = if outcome == Outcome::Deposit { 2 } else { 1 };
                let booking = self.pay_in_advance(booking, price_cents / divisor).await?;
                self.finish(booking, BookingStatus::Completed, true).await
            }
            Outcome::CancelledEarly => self.cancel(booking, starts_at - TimeDelta::hours(48)).await,
            Outcome::CancelledLate => self.cancel(booking, starts_at - TimeDelta::hours(2)).await,
        }
    }

    async fn pay_in_advance(&mut self, booking: Booking, cents: i64) -> ApiResult<Booking> {
        self.arena.act_as_owner(
            self.transaction,
            booking.updated_at + TimeDelta::minutes(12),
        );
        let id = derive_id(&format!("deposit {}", booking.id));
        let mut edit = BookingEdit::new(booking);
        edit.record_payment(NewPayment {
            id,
            amount_cents: cents,
            method: PaymentMethod::Pix,
        })?;
        Ok(save_booking_edits(self.transaction, vec![edit])
            .await?
            .remove(0))
    }

    async fn finish(
        &mut self,
        booking: Booking,
        status: BookingStatus,
        pays_balance: bool,
    ) -> ApiResult<()> {
        if booking.ends_at > self.arena.now {
            return Ok(());
        }
        self.arena
            .act_as_manager(self.transaction, booking.ends_at + TimeDelta::minutes(4));
        let payment = NewPayment {
            id: derive_id(&format!("payment {}", booking.id)),
            amount_cents: booking.get_balance_cents(),
            method: match self.random.random_range(0..10) {
                0..6 => PaymentMethod::Pix,
                6..9 => PaymentMethod::Card,
                _ => PaymentMethod::Cash,
            },
        };
        let mut edit = BookingEdit::new(booking);
        edit.set_status(status)?;
        if pays_balance && payment.amount_cents > 0 {
            edit.record_payment(payment)?;
        }
        save_booking_edits(self.transaction, vec![edit]).await?;
        Ok(())
    }

    /// A cancellation of a game that is still ahead makes an inbox item.
    async fn cancel(&mut self, booking: Booking, cancelled_at: DateTime<Utc>) -> ApiResult<()> {
        if cancelled_at > self.arena.now {
            return Ok(());
        }
        self.arena.act_as_manager(self.transaction, cancelled_at);
        let is_upcoming = booking.starts_at > self.arena.now;
        let reason = CANCEL_REASONS[self.random.random_range(0..CANCEL_REASONS.len())];
        let mut edit = BookingEdit::new(booking);
        edit.cancel(&Cancellation {
            source: CancellationSource::Customer,
            reason: Some(reason.to_owned()),
            cancelled_at,
            notice_hours: self.arena.facility.cancel_notice_hours,
            deposit_outcome: DepositOutcome::Refunded,
        })?;
        let bookings = save_booking_edits(self.transaction, vec![edit]).await?;
        if is_upcoming {
            record_alert(self.transaction, NotificationType::Cancellation, &bookings).await?;
        }
        Ok(())
    }
}
