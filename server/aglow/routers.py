"""Every router of the API."""

from aglow import health
from aglow.accounts import auth_routes, code_routes, profile_routes
from aglow.accounts.identities import routes as identity_routes
from aglow.billing import routes as billing_routes
from aglow.chat import routes as chat_routes
from aglow.events import routes as event_routes
from aglow.exercises import routes as exercise_routes
from aglow.plans import routes as plan_routes
from aglow.privacy import deletion_page, pages
from aglow.privacy import routes as privacy_routes
from aglow.scans import routes as scan_routes
from aglow.usage import routes as usage_routes

# A request is matched against the routers in turn, so the busiest come first.
ROUTERS = [
    profile_routes.router,
    scan_routes.router,
    plan_routes.router,
    health.router,
    exercise_routes.router,
    auth_routes.router,
    billing_routes.router,
    chat_routes.router,
    code_routes.router,
    identity_routes.router,
    deletion_page.router,
    pages.router,
    privacy_routes.router,
    event_routes.router,
    usage_routes.router,
]
