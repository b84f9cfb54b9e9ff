//! Servers on loopback that take the place of the server's dependencies.

use std::net::SocketAddr;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::sync::{Arc, Mutex};

use actix_web::http::StatusCode;
use actix_web::{App, HttpResponse, HttpServer, web};
use serde_json::Value;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader, copy_bidirectional};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

/// Calls `handle_connection` in a new task for each connection, until the test ends.
async fn spawn_tcp_server<F: Future + 'static>(
    handle_connection: impl Fn(TcpStream) -> F + 'static,
) -> SocketAddr {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    actix_web::rt::spawn(async move {
        while let Ok((stream, _)) = listener.accept().await {
            actix_web::rt::spawn(handle_connection(stream));
        }
    });
    address
}

/// Accepts connections and never answers.
pub struct UnresponsiveServer {
    pub address: SocketAddr,
    connection_count: Arc<AtomicUsize>,
}

impl UnresponsiveServer {
    pub async fn spawn() -> Self {
        let connection_count = Arc::new(AtomicUsize::new(0));
        let counter = connection_count.clone();
        let address = spawn_tcp_server(move |stream| {
            counter.fetch_add(1, Ordering::Relaxed);
            async move {
                let _open_stream = stream;
                std::future::pending::<()>().await;
            }
        })
        .await;
        Self {
            address,
            connection_count,
        }
    }

    pub fn get_connection_count(&self) -> usize {
        self.connection_count.load(Ordering::Relaxed)
    }
}

pub struct SmtpServer {
    pub url: String,
    messages: Arc<Mutex<Vec<String>>>,
}

impl SmtpServer {
    pub async fn spawn() -> Self {
        let messages = Arc::<Mutex<Vec<String>>>::default();
        let received = messages.clone();
        let address = spawn_tcp_server(move |stream| receive_mail(stream, received.clone())).await;
        Self {
            url: format!("smtp://{address}"),
            messages,
        }
    }

    /// Returns the latest message as it was transmitted.
    pub fn get_latest_message(&self) -> String {
        self.messages.lock().unwrap().last().unwrap().clone()
    }
}

async fn receive_mail(stream: TcpStream, messages: Arc<Mutex<Vec<String>>>) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 go ahead\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += &format!("{line}\r\n");
            }
            messages.lock().unwrap().push(message);
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}

/// A push relay that records each request's body.
pub struct PushRelay {
    pub url: String,
    state: web::Data<PushRelayState>,
}

struct PushRelayState {
    status: StatusCode,
    requests: Mutex<Vec<Value>>,
}

impl PushRelay {
    pub fn spawn(status: u16) -> Self {
        let state = web::Data::new(PushRelayState {
            status: StatusCode::from_u16(status).unwrap(),
            requests: Mutex::default(),
        });
        let server_state = state.clone();
        let receive_push = async |state: web::Data<PushRelayState>, body: web::Json<Value>| {
            state.requests.lock().unwrap().push(body.into_inner());
            HttpResponse::new(state.status)
        };
        let server = HttpServer::new(move || {
            App::new()
                .app_data(server_state.clone())
                .route("/push", web::post().to(receive_push))
        })
        .workers(1)
        .disable_signals()
        .bind("127.0.0.1:0")
        .unwrap();
        let url = format!("http://{}/push", server.addrs()[0]);
        actix_web::rt::spawn(server.run());
        Self { url, state }
    }

    pub fn list_requests(&self) -> Vec<Value> {
        self.state.requests.lock().unwrap().clone()
    }
}

/// Forwards connections to a test's database, until the test cuts them.
pub struct DatabaseProxy {
    pub url: String,
    is_cut: watch::Sender<bool>,
}

impl DatabaseProxy {
    pub async fn spawn(database_url: &Url) -> Self {
        let upstream_addresses = database_url.socket_addrs(|| Some(5432)).unwrap();
        let (is_cut, cut_receiver) = watch::channel(false);
        let address = spawn_tcp_server(move |mut client| {
            let (addresses, mut is_cut) = (upstream_addresses.clone(), cut_receiver.clone());
            async move {
                let mut upstream = TcpStream::connect(&*addresses).await.unwrap();
                client.set_nodelay(true).unwrap();
                upstream.set_nodelay(true).unwrap();
                tokio::select! {
                    biased;
                    _ = is_cut.wait_for(|is_cut| *is_cut) => {}
                    _ = copy_bidirectional(&mut client, &mut upstream) => {}
                }
            }
        })
        .await;
        let mut url = database_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(address.port())).unwrap();
        Self {
            url: url.into(),
            is_cut,
        }
    }

    /// Closes the open connections, and every new one until `restore`.
    pub fn cut(&self) {
        self.is_cut.send_replace(true);
    }

    pub fn restore(&self) {
        self.is_cut.send_replace(false);
    }
}
