fn main() {
    // `sqlx::migrate!` embeds the migrations, and cannot see that a file was added.
    println!("cargo:rerun-if-changed=migrations");
}
