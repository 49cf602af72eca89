import pytest


def test_asset_links_name_the_android_app(build_app):
    app = build_app(android_package="com.example.app", android_certificate_fingerprints=["AB:CD"])

    assert app.test_client().get("/.well-known/assetlinks.json").json == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "com.example.app",
                "sha256_cert_fingerprints": ["AB:CD"],
            },
        }
    ]


def test_site_association_claims_only_the_redirect_path(build_app):
    client = build_app(apple_app_id="TEAM.com.example.app").test_client()

    assert client.get("/.well-known/apple-app-site-association").json["applinks"]["details"] == [
        {"appIDs": ["TEAM.com.example.app"], "components": [{"/": "/auth/redirect"}]}
    ]


@pytest.mark.parametrize("name", ["assetlinks.json", "apple-app-site-association"])
def test_association_file_is_absent_without_its_settings(client, name):
    assert client.get(f"/.well-known/{name}").status_code == 404


def test_redirect_page_names_the_next_step(client):
    assert "Finish signing in from the app" in client.get("/auth/redirect").text


def test_redirect_page_does_not_pass_on_its_query(client):
    response = client.get("/auth/redirect?code=secret-code")

    assert "secret-code" not in response.text
    assert response.headers["Referrer-Policy"] == "no-referrer"
