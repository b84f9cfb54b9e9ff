//! The pt-BR wording of a push, which the phone shows without running the app.

use chrono::NaiveDateTime;

use super::model::NotificationType;

pub struct PushSubject<'a> {
    pub notification_type: NotificationType,
    pub booking_count: i32,
    pub customer_name: Option<&'a str>,
    pub court_name: Option<&'a str>,
    pub local_start: Option<NaiveDateTime>,
}

impl PushSubject<'_> {
    pub fn format_title(&self) -> String {
        match (self.notification_type, self.booking_count) {
            (NotificationType::NewBooking, 1) => "Nova reserva".to_owned(),
            (NotificationType::NewBooking, count) => format!("{count} novas reservas"),
            (NotificationType::Cancellation, 1) => "Reserva cancelada".to_owned(),
            (NotificationType::Cancellation, count) => format!("{count} reservas canceladas"),
            (NotificationType::Reminder, _) => "Lembrete de reserva".to_owned(),
        }
    }

    pub fn format_body(&self) -> String {
        let start_format = match self.booking_count {
            1 => "%d/%m/%Y às %H:%M",
            _ => "A partir de %d/%m/%Y",
        };
        let start = self
            .local_start
            .map(|start| start.format(start_format).to_string());
        let parts: Vec<_> = [self.customer_name, self.court_name, start.as_deref()]
            .into_iter()
            .flatten()
            .collect();
        if parts.is_empty() {
            return "Toque para ver os detalhes.".to_owned();
        }
        parts.join(" · ")
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const BULK_CANCELLATION: PushSubject = PushSubject {
        notification_type: NotificationType::Cancellation,
        booking_count: 20,
        customer_name: None,
        court_name: None,
        local_start: None,
    };

    #[test]
    fn bulk_action_title_has_the_count() {
        assert_eq!(BULK_CANCELLATION.format_title(), "20 reservas canceladas");
    }

    #[test]
    fn bulk_action_body_has_the_first_date() {
        let subject = PushSubject {
            court_name: Some("Quadra 1"),
            local_start: "2026-03-02T19:00:00".parse().ok(),
            ..BULK_CANCELLATION
        };
        assert_eq!(subject.format_body(), "Quadra 1 · A partir de 02/03/2026");
    }

    #[test]
    fn body_without_details_is_not_empty() {
        assert_eq!(
            BULK_CANCELLATION.format_body(),
            "Toque para ver os detalhes."
        );
    }
}
