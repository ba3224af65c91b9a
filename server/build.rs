fn main() {
    // `embed_migrations!` cannot detect a new migration directory by itself.
    println!("cargo:rerun-if-changed=migrations");
}
