"""Lets Android and iOS open the app at /auth/redirect, the HTTPS redirect that Google requires."""

from typing import Any

from flask import Blueprint, Response, abort

from heirwell.pages import render_page
from heirwell.settings import get_settings

REDIRECT_PATH = "/auth/redirect"

blueprint = Blueprint("app_links", __name__, template_folder="templates")


@blueprint.get(REDIRECT_PATH)
def show_redirect_page() -> Response:
    """Explain the next step when the system opens the redirect in a browser, not in the app."""
    return render_page("auth/redirect.html")


@blueprint.get("/.well-known/assetlinks.json")
def get_android_asset_links() -> list[dict[str, Any]]:
    settings = get_settings()
    if not settings.android_package:
        abort(404)
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]


@blueprint.get("/.well-known/apple-app-site-association")
def get_apple_site_association() -> dict[str, Any]:
    app_id = get_settings().apple_app_id
    if not app_id:
        abort(404)
    return {
        "applinks": {"details": [{"appIDs": [app_id], "components": [{"/": REDIRECT_PATH}]}]},
        # ASWebAuthenticationSession accepts an HTTPS callback only from a webcredentials domain.
        "webcredentials": {"apps": [app_id]},
    }
