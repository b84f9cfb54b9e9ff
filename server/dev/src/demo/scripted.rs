//! The bookings and blocks that the demo always has around today, so that every status, task list
//! and inbox item has an example. Random bookings fill the other slots.

use super::outcomes::Outcome::{self, *};

/// Days after today, court name, start time and minutes.
pub type ScriptedSlot = (i64, &'static str, &'static str, i32);

pub const BLOCKS: [(ScriptedSlot, &str); 4] = [
    ((0, "Areia 3", "16:00", 120), "Troca da areia"),
    ((2, "Society", "08:00", 240), "Manutenção do gramado"),
    ((-6, "Areia 1", "13:00", 180), "Troca dos refletores"),
    ((10, "Areia 2", "08:00", 360), "Torneio interno"),
];

/// Slot, customer name, outcome and note.
#[rustfmt::skip]
pub const BOOKINGS: [(ScriptedSlot, &str, Outcome, &str); 25] = [
    ((-11, "Areia 2", "15:00", 60), "Caio Nunes", CancelledLate, ""),
    ((-8, "Areia 2", "15:00", 60), "Caio Nunes", Paid, ""),
    ((-5, "Society", "15:00", 60), "Pelada do Porto", Unpaid, "Acertam no próximo jogo."),
    ((-4, "Areia 2", "15:00", 60), "Caio Nunes", NoShow, ""),
    ((-2, "Areia 1", "16:00", 90), "Gustavo Peixoto", Unpaid, ""),
    ((-1, "Areia 3", "15:00", 60), "Camila Rocha", Unpaid, ""),
    ((-1, "Areia 1", "22:00", 60), "Juliana Moraes", Unmarked, ""),
    ((-1, "Society", "22:00", 60), "Turma do Beto", Unmarked, ""),
    ((0, "Areia 2", "09:00", 60), "Érica Fontes", Unmarked, ""),
    ((0, "Areia 1", "11:00", 90), "Lia Prado", Unmarked, ""),
    ((0, "Areia 1", "16:00", 60), "Paula Reis", Paid, ""),
    ((0, "Society", "16:30", 60), "Rui Matos", Unpaid, ""),
    ((0, "Areia 2", "17:00", 60), "Caio Nunes", NoShow, ""),
    ((0, "Areia 1", "18:00", 90), "Marina Costa", Prepaid, ""),
    ((0, "Areia 3", "18:30", 60), "João Pedro", Prepaid, ""),
    ((0, "Areia 2", "19:00", 120), "Turma do Beto", Deposit, ""),
    ((0, "Society", "19:00", 60), "Bia Souza", Pending, ""),
    ((0, "Areia 1", "20:00", 60), "Diego Alves", Pending, "Vai precisar de duas raquetes."),
    ((0, "Areia 3", "20:30", 90), "Ana Lima", Deposit, ""),
    ((0, "Areia 1", "21:00", 60), "Lia Prado", Paid, ""),
    ((1, "Areia 2", "17:00", 60), "Caio Nunes", Pending, ""),
    ((1, "Areia 3", "16:00", 60), "Larissa Tavares", CancelledEarly, ""),
    ((2, "Areia 1", "17:00", 60), "Heloísa Brandão", Pending, "Aula experimental."),
    ((3, "Society", "14:00", 180), "Resenha FC", Deposit, "Aniversário, com churrasqueira."),
    ((4, "Areia 3", "16:00", 90), "Otávio Barreto", Pending, ""),
];
