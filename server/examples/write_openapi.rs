//! Writes `openapi.json` from the handlers.

fn main() -> anyhow::Result<()> {
    let document = perfora_server::openapi::build_openapi_document().to_pretty_json()?;
    std::fs::write(
        concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json"),
        document + "\n",
    )?;
    Ok(())
}
