"""Every job that the worker runs."""

from aglow.accounts.code_delivery import send_email_code, send_unsent_email_codes
from aglow.accounts.purge import purge_expired_credentials
from aglow.billing import jobs as billing_jobs
from aglow.core.jobs import Job
from aglow.privacy.jobs import erase_account, republish_pending_deletions
from aglow.scans.jobs import analyse_scan, republish_stale_scans
from aglow.scans.photo_deletion import delete_due_photos
from aglow.scans.remeasuring import remeasure_outdated_scans

JOBS: list[Job] = [
    send_email_code,
    analyse_scan,
    billing_jobs.check_purchase,
    erase_account,
]

# Maps each periodic job to its interval in seconds.
PERIODIC_JOBS: dict[Job, float] = {
    purge_expired_credentials: 3600,
    send_unsent_email_codes: 5,
    billing_jobs.delete_expired_unowned_purchases: 3600,
    billing_jobs.publish_due_purchase_checks: 30,
    republish_pending_deletions: 5,
    delete_due_photos: 10,
    republish_stale_scans: 5,
    remeasure_outdated_scans: 10,
}
