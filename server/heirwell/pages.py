import secrets
from typing import Any

from flask import Response, render_template


def render_page(template_name: str, status: int = 200, **context: Any) -> Response:
    """Render a template that extends page/layout.html.

    A page's URL holds a secret, so the page loads nothing else and is never indexed or framed.
    """
    style_nonce = secrets.token_urlsafe()
    headers = {
        "Content-Security-Policy": (
            f"default-src 'none'; style-src 'nonce-{style_nonce}'; img-src data:; "
            "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
        ),
        "Referrer-Policy": "no-referrer",
        "X-Robots-Tag": "noindex",
    }
    html = render_template(template_name, style_nonce=style_nonce, **context)
    return Response(html, status, headers)
