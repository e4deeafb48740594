"""Every router of the API."""

from aglow import health
from aglow.accounts import auth_routes, code_routes, email_routes, profile_routes
from aglow.accounts.identities import routes as identity_routes
from aglow.billing import routes as billing_routes
from aglow.chat import routes as chat_routes
from aglow.events import routes as event_routes
from aglow.plans import checklist_routes, exercise_routes
from aglow.plans import routes as plan_routes
from aglow.privacy import deletion_page, pages
from aglow.privacy import routes as privacy_routes
from aglow.products import routes as product_routes
from aglow.saved_styles import routes as saved_style_routes
from aglow.scans import routes as scan_routes
from aglow.usage import routes as usage_routes

ROUTERS = [
    # Accounts
    profile_routes.router,
    auth_routes.router,
    code_routes.router,
    email_routes.router,
    identity_routes.router,
    # Scans and plans
    scan_routes.router,
    plan_routes.router,
    checklist_routes.router,
    exercise_routes.router,
    product_routes.router,
    saved_style_routes.router,
    # Chat, billing and privacy
    chat_routes.router,
    usage_routes.router,
    billing_routes.router,
    privacy_routes.router,
    deletion_page.router,
    pages.router,
    # Infrastructure
    event_routes.router,
    health.router,
]
