"""Rewrites openapi.json: `python -m serata.openapi`. Needs no settings and no database."""

from pathlib import Path

from flask import Flask

from serata.app import register_routes
from serata.http.openapi import render_openapi_document

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    app = Flask(__name__, static_folder=None)
    register_routes(app)
    OPENAPI_PATH.write_text(render_openapi_document(app), encoding="utf-8")
