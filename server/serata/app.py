"""The application factory."""

from pathlib import Path

import jwt
from flask import Flask, Response
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from serata import models, routes
from serata.cli import register_commands
from serata.database import build_engine_url, db
from serata.http.error_handlers import register_error_handlers
from serata.http.rate_limits import register_rate_limits
from serata.http.request_log import register_request_log
from serata.http.router import RecordIdConverter, Router
from serata.http.sockets import register_sockets
from serata.modules import import_submodules
from serata.runtime import Runtime

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_JSON_BODY_BYTES = 64 * 1024


def create_app(runtime: Runtime) -> Flask:
    settings = runtime.settings
    secret_key = settings.secret_key.get_secret_value()
    app = Flask("serata", static_folder=None)
    app.extensions["runtime"] = runtime
    app.config.update(
        SECRET_KEY=secret_key,
        JWT_SECRET_KEY=jwt.Key.load(secret_key, "HS256"),
        SQLALCHEMY_DATABASE_URI=build_engine_url(settings.database_url.get_secret_value()),
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
    )
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]

    import_submodules(models)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)

    register_request_log(app)
    register_error_handlers(app)
    register_rate_limits(app, settings)
    register_routes(app)
    register_sockets(app, runtime)
    register_commands(app)
    app.after_request(_add_security_headers)
    return app


def load_routers() -> list[Router]:
    return [module.router for module in import_submodules(routes)]


def register_routes(app: Flask) -> None:
    app.url_map.converters["id"] = RecordIdConverter
    for router in load_routers():
        app.register_blueprint(router.blueprint)


def _add_security_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
