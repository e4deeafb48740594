"""Imports every model, so that `metadata` describes the whole database."""

import aglow.accounts.deletion_models
import aglow.accounts.models
import aglow.billing.models
import aglow.chat.models
import aglow.plans.checklist_models
import aglow.plans.models
import aglow.products.models
import aglow.saved_styles.models
import aglow.scans.models
import aglow.usage.models  # noqa: F401
from aglow.core.database import Base

metadata = Base.metadata
