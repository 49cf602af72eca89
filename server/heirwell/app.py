from flask import Flask, Response
from flask.json.provider import DefaultJSONProvider
from jinja2 import StrictUndefined
from werkzeug.middleware.proxy_fix import ProxyFix

from heirwell import health
from heirwell.account import routes as account_routes
from heirwell.api import create_api
from heirwell.auth import app_links
from heirwell.auth import routes as auth_routes
from heirwell.clock import format_timestamp, get_current_time
from heirwell.database import init_database
from heirwell.encryption import init_encryption
from heirwell.entitlements import routes as entitlement_routes
from heirwell.error_handlers import register_error_handlers
from heirwell.files import routes as file_routes
from heirwell.live_updates.sockets import OriginPredicate, init_sockets
from heirwell.logs import init_logging
from heirwell.maintenance import commands as maintenance_commands
from heirwell.monitoring import pages as monitoring_pages
from heirwell.monitoring import routes as monitoring_routes
from heirwell.notifications import commands as outbox_commands
from heirwell.notifications import routes as device_routes
from heirwell.records import routes as record_routes
from heirwell.services import Services
from heirwell.settings import Settings

MAX_JSON_BYTES = 1_000_000


class OrderPreservingJsonProvider(DefaultJSONProvider):
    sort_keys = False


def create_app(
    config: Settings, services: Services, *, is_socket_origin_allowed: OriginPredicate | None = None
) -> Flask:
    """Build the app. Without `is_socket_origin_allowed`, sockets accept only their own origin."""
    app = Flask("heirwell", static_folder=None)
    app.extensions.update(settings=config, services=services)
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BYTES
    app.json = OrderPreservingJsonProvider(app)
    app.jinja_options = {"undefined": StrictUndefined, "trim_blocks": True, "lstrip_blocks": True}

    init_logging(app)
    init_encryption(app, config)
    init_database(app, config)
    init_sockets(app, is_socket_origin_allowed)
    _register_blueprints(app)
    # Registered last, to replace flask-smorest's handler.
    register_error_handlers(app)
    app.after_request(_add_response_headers)

    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.trusted_proxy_count)  # type: ignore[method-assign]
    return app


def _register_blueprints(app: Flask) -> None:
    app.register_blueprint(app_links.blueprint)
    app.register_blueprint(monitoring_pages.blueprint)
    app.register_blueprint(maintenance_commands.blueprint)
    app.register_blueprint(outbox_commands.blueprint)
    api = create_api(app)
    api.register_blueprint(auth_routes.blueprint)
    api.register_blueprint(record_routes.blueprint)
    api.register_blueprint(file_routes.blueprint)
    api.register_blueprint(entitlement_routes.blueprint)
    api.register_blueprint(account_routes.blueprint)
    api.register_blueprint(monitoring_routes.blueprint)
    api.register_blueprint(device_routes.blueprint)
    api.register_blueprint(health.blueprint)


def _add_response_headers(response: Response) -> Response:
    response.headers["X-Server-Time"] = format_timestamp(get_current_time())
    response.headers["X-Content-Type-Options"] = "nosniff"
    # iOS writes cacheable responses to disk, where they would remain after a sign-out.
    response.headers["Cache-Control"] = "no-store"
    return response
