//! gzip for whole responses. Actix Web's `Compress` sends each body to another thread and back, and
//! makes a day's schedule half as large again at the same processor time.

use actix_web::body::{BoxBody, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{AcceptEncoding, CONTENT_ENCODING, Encoding, HeaderValue, VARY};
use actix_web::middleware::Next;
use actix_web::{Error, HttpMessage};
use libdeflater::{CompressionLvl, Compressor};

const FASTEST_LEVEL: i32 = 1;

/// Leaves a streamed body uncompressed, so that each event is sent at once.
pub async fn compress_response(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> Result<ServiceResponse<BoxBody>, Error> {
    let accepts_gzip = request
        .get_header::<AcceptEncoding>()
        .is_some_and(|header| {
            header.negotiate([Encoding::gzip(), Encoding::identity()].iter())
                == Some(Encoding::gzip())
        });
    let response = next.call(request).await?;
    Ok(response.map_body(|head, body| match body.try_into_bytes() {
        Ok(bytes) if accepts_gzip && !bytes.is_empty() => {
            head.headers
                .insert(CONTENT_ENCODING, HeaderValue::from_static("gzip"));
            head.headers
                .append(VARY, HeaderValue::from_static("accept-encoding"));
            compress_bytes(&bytes).boxed()
        }
        Ok(bytes) => bytes.boxed(),
        Err(stream) => stream.boxed(),
    }))
}

fn compress_bytes(bytes: &[u8]) -> Vec<u8> {
    let level = CompressionLvl::new(FASTEST_LEVEL).expect("FASTEST_LEVEL is a valid level");
    let mut compressor = Compressor::new(level);
    let mut output = vec![0; compressor.gzip_compress_bound(bytes.len())];
    let length = compressor
        .gzip_compress(bytes, &mut output)
        .expect("output has the size of the bound");
    output.truncate(length);
    output
}
