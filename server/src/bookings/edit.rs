//! The changes that a stored booking allows. Nothing here reads or writes the database.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use uuid::Uuid;

use super::history::BookingChange;
use super::model::{Booking, BookingSlot, BookingStatus, CancellationSource, DepositOutcome};
use super::pricing::BookingPrice;
use crate::error::ErrorCode;
use crate::payments::model::{NewPayment, Payment, PaymentMethod, PaymentWrite};

#[derive(Clone, Debug)]
pub struct Cancellation {
    pub source: CancellationSource,
    pub reason: Option<String>,
    pub cancelled_at: DateTime<Utc>,
    /// The facility's `cancel_notice_hours`.
    pub notice_hours: i32,
    /// Applies when the booking has payments.
    pub deposit_outcome: DepositOutcome,
}

impl Cancellation {
    /// A cancellation that counts against no customer.
    pub fn by_facility(
        reason: Option<String>,
        cancelled_at: DateTime<Utc>,
        deposit_outcome: DepositOutcome,
    ) -> Self {
        let source = CancellationSource::Facility;
        Self {
            source,
            reason,
            cancelled_at,
            notice_hours: 0,
            deposit_outcome,
        }
    }

    fn is_late(&self, starts_at: DateTime<Utc>) -> bool {
        self.source == CancellationSource::Customer
            && starts_at - self.cancelled_at < TimeDelta::hours(self.notice_hours.into())
    }
}

/// A booking being changed, with the history entries and payment writes that the changes make.
#[derive(Debug)]
pub struct BookingEdit {
    pub(super) booking: Booking,
    pub(super) previous_customer_id: Uuid,
    pub(super) changes: Vec<BookingChange>,
    pub(super) payment_writes: Vec<PaymentWrite>,
    pub(super) request_id: Option<Uuid>,
    pub(super) is_series_exception: bool,
}

impl BookingEdit {
    pub fn new(booking: Booking) -> Self {
        Self {
            previous_customer_id: booking.customer_id,
            booking,
            changes: Vec::new(),
            payment_writes: Vec::new(),
            request_id: None,
            is_series_exception: false,
        }
    }

    /// The booking with the changes made so far.
    pub fn booking(&self) -> &Booking {
        &self.booking
    }

    pub fn has_changes(&self) -> bool {
        !self.changes.is_empty()
    }

    /// Leaves the price as it is; the caller decides it with `set_price`.
    pub fn reschedule(
        &mut self,
        slot: BookingSlot,
        business_date: NaiveDate,
    ) -> Result<(), ErrorCode> {
        let from = self.booking.get_slot();
        if slot == from {
            return Ok(());
        }
        if !self.booking.status.is_open() {
            return Err(ErrorCode::BookingNotEditable);
        }
        self.booking.court_id = slot.court_id;
        self.booking.sport.clone_from(&slot.sport);
        self.booking.starts_at = slot.starts_at;
        self.booking.ends_at = slot.ends_at;
        self.booking.business_date = business_date;
        self.changes
            .push(BookingChange::Rescheduled { from, to: slot });
        Ok(())
    }

    pub fn set_customer(&mut self, customer_id: Uuid) {
        let from = self.booking.customer_id;
        if customer_id != from {
            self.booking.customer_id = customer_id;
            self.changes.push(BookingChange::CustomerChanged {
                from,
                to: customer_id,
            });
        }
    }

    pub fn set_price(&mut self, price: BookingPrice) {
        let from_cents = self.booking.price_cents;
        if (price.cents, price.is_manual) != (from_cents, self.booking.price_overridden) {
            self.booking.price_cents = price.cents;
            self.booking.price_overridden = price.is_manual;
            self.changes.push(BookingChange::PriceChanged {
                from_cents,
                to_cents: price.cents,
                is_manual_price: price.is_manual,
                calculated_price_cents: price.calculated_cents,
            });
        }
    }

    pub fn set_note(&mut self, note: String) {
        if note != self.booking.note {
            self.booking.note = note;
            self.changes.push(BookingChange::NoteChanged);
        }
    }

    /// Confirms, completes or marks a no-show. Cancelling goes through `cancel`.
    pub fn set_status(&mut self, status: BookingStatus) -> Result<(), ErrorCode> {
        let from = self.booking.status;
        if status == BookingStatus::Cancelled || !from.can_become(status) {
            return Err(ErrorCode::InvalidStatusTransition);
        }
        self.booking.status = status;
        self.changes
            .push(BookingChange::StatusChanged { from, to: status });
        Ok(())
    }

    pub fn cancel(&mut self, cancellation: &Cancellation) -> Result<(), ErrorCode> {
        let from = self.booking.status;
        if !from.can_become(BookingStatus::Cancelled) {
            return Err(ErrorCode::InvalidStatusTransition);
        }
        let late_cancel = cancellation.is_late(self.booking.starts_at);
        self.booking.status = BookingStatus::Cancelled;
        self.booking.cancel_reason.clone_from(&cancellation.reason);
        self.booking.cancellation_source = Some(cancellation.source);
        self.booking.cancelled_at = Some(cancellation.cancelled_at);
        self.booking.late_cancel = late_cancel;
        self.changes.push(BookingChange::Cancelled {
            from,
            source: cancellation.source,
            late_cancel,
        });
        self.settle_deposit(cancellation.deposit_outcome)
    }

    /// Records what happened to the payments of a cancelled booking, if it has any.
    pub fn settle_deposit(&mut self, outcome: DepositOutcome) -> Result<(), ErrorCode> {
        if self.booking.status != BookingStatus::Cancelled {
            return Err(ErrorCode::InvalidStatusTransition);
        }
        let amount_cents = self.booking.paid_cents;
        if amount_cents == 0 {
            return Ok(());
        }
        if outcome == DepositOutcome::Refunded {
            self.booking.paid_cents = 0;
            self.payment_writes.push(PaymentWrite::RefundAll);
        }
        self.changes.push(BookingChange::DepositSettled {
            outcome,
            amount_cents,
        });
        Ok(())
    }

    pub fn record_payment(&mut self, payment: NewPayment) -> Result<(), ErrorCode> {
        if self.booking.status == BookingStatus::Cancelled {
            return Err(ErrorCode::BookingNotEditable);
        }
        if payment.amount_cents > self.booking.get_balance_cents() {
            return Err(ErrorCode::PaymentExceedsBalance);
        }
        self.booking.paid_cents += payment.amount_cents;
        self.changes.push(BookingChange::PaymentRecorded {
            amount_cents: payment.amount_cents,
            method: payment.method,
        });
        self.payment_writes.push(PaymentWrite::Insert(payment));
        Ok(())
    }

    /// Records the balance as one payment, if there is a balance.
    pub fn pay_balance(&mut self, method: PaymentMethod) -> Result<(), ErrorCode> {
        match self.booking.get_balance_cents() {
            0 => Ok(()),
            amount_cents => self.record_payment(NewPayment {
                id: Uuid::now_v7(),
                amount_cents,
                method,
            }),
        }
    }

    /// Removes a payment of this booking that was entered by mistake.
    pub fn remove_payment(&mut self, payment: &Payment) {
        if payment.refunded_at.is_none() {
            self.booking.paid_cents -= payment.amount_cents;
        }
        self.changes.push(BookingChange::PaymentRemoved {
            amount_cents: payment.amount_cents,
            method: payment.method,
        });
        self.payment_writes.push(PaymentWrite::Delete(payment.id));
    }
}
