//! The demo's customers. Their phones are all (11) 90000-0xxx, and their e-mails at example.com.

use quadrario_server::customers::model::{Customer, CustomerProfile};
use quadrario_server::customers::repository::save_customer;
use quadrario_server::transaction::FacilityTransaction;
use rand::RngExt;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;

use super::arena::derive_id;

/// The customers of each group of sports, most frequent first.
const CUSTOMER_GROUPS: [(&[&str], &str); 3] = [
    (
        &["beach_tennis"],
        "Marina Costa, Lia Prado, Ana Lima, Paula Reis, Diego Alves, João Pedro, Camila Rocha, \
         Fernanda Queiroz, Gustavo Peixoto, Heloísa Brandão, Juliana Moraes, Larissa Tavares, \
         Marcelo Duarte, Natália Siqueira, Otávio Barreto, Patrícia Nogueira, Rafael Teixeira, \
         Sabrina Couto, Tatiana Freire, Vinícius Amaral, Aline Sampaio, Bruno Cavalcanti, \
         Carolina Bastos, Débora Pacheco, Eduardo Vasconcelos, Flávia Antunes, Giovana Leal, \
         Henrique Dantas, Isabela Farias, Letícia Guimarães, Luciana Paiva, Márcia Yamamoto, \
         Priscila Arruda, Ricardo Bittencourt, Simone Araújo, Valéria Magalhães, Yasmin Haddad, \
         Cecília Drummond, Álvaro Mendonça, Maria da Conceição Albuquerque de Oliveira",
    ),
    (
        &["footvolley", "beach_volleyball"],
        "Érica Fontes, Turma do Beto, Thiago Ribeiro, André Falcão, Bárbara Menezes, \
         Cauã Figueiredo, Danilo Rezende, Elisa Monteiro, Fábio Carvalho, Gabriela Pires, \
         Igor Santana, Jéssica Ramos, Leandro Viana, Mateus Coelho, Nicole Azevedo, \
         Pedro Henrique Luz, Raquel Esteves, Samuel Borges, Vôlei das Meninas, Wagner Assis, \
         Caio Nunes",
    ),
    (
        &["soccer"],
        "Rui Matos, Pelada do Porto, Amigos do Canal 3, Anderson Gomes, Carlos Eduardo Silva, \
         Douglas Ferreira, Everton Batista, Felipe Cardoso, Galera do Gonzaga, Jorge Nascimento, \
         Kléber Moura, Lucas Andrade, Maurício Lopes, Nelson Pereira, Resenha FC, Rodrigo Campos, \
         Sérgio Machado, Veteranos da Ponta da Praia, Wesley Cunha, Bia Souza",
    ),
];
const PREFERRED_TIMES: [&str; 5] = [
    "Depois das 19h",
    "Manhãs de sábado",
    "Terças e quintas à noite",
    "Fim de tarde",
    "",
];
const NOTES: [&str; 4] = [
    "Prefere a quadra mais perto do bar.",
    "Sempre paga por Pix na chegada.",
    "Avisar quando abrir horário no sábado.",
    "Pede recibo para a empresa.",
];

pub async fn create_customers(
    transaction: &mut FacilityTransaction,
    random: &mut StdRng,
) -> anyhow::Result<Vec<Customer>> {
    let mut customers = Vec::new();
    for (sports, names) in CUSTOMER_GROUPS {
        for name in names.split(", ") {
            let number = 100 + 7 * customers.len();
            let note = NOTES.choose(random).filter(|_| random.random_bool(0.3));
            let profile = CustomerProfile {
                id: derive_id(name),
                name: name.to_owned(),
                phone: format!("+551190000{number:04}"),
                email: random
                    .random_bool(0.4)
                    .then(|| format!("cliente{number}@example.com")),
                preferred_sports: sports.iter().map(ToString::to_string).collect(),
                preferred_times: PREFERRED_TIMES.choose(random).unwrap_or(&"").to_string(),
                notes: note.unwrap_or(&"").to_string(),
            };
            customers.push(save_customer(transaction, &profile).await?);
        }
    }
    Ok(customers)
}
