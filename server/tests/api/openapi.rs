use lanyard_server::router::build_openapi;

#[test]
fn committed_document_matches_the_handlers() {
    let generated = build_openapi().to_pretty_json().unwrap();

    assert!(
        generated == include_str!("../../openapi.json").trim_end(),
        "openapi.json is stale; run `npm run generate:api`"
    );
}
