use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payment_method", rename_all = "snake_case")]
pub enum PaymentMethod {
    Pix,
    Cash,
    Card,
    Other,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "payments")]
pub struct Payment {
    pub id: Uuid,
    pub amount_cents: i64,
    pub method: PaymentMethod,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub created_by: Option<Uuid>,
    #[schema(required)]
    pub refunded_at: Option<DateTime<Utc>>,
}

#[derive(Clone, Copy, Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
#[schema(as = CreatePaymentRequest)]
pub struct NewPayment {
    pub id: Uuid,
    /// At most the booking's balance.
    #[garde(range(min = 1))]
    pub amount_cents: i64,
    pub method: PaymentMethod,
}

/// What a booking edit does to the booking's payments.
#[derive(Clone, Copy, Debug)]
pub enum PaymentWrite {
    Insert(NewPayment),
    Delete(Uuid),
    RefundAll,
}
