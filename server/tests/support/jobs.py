from aglow.core.jobs import JobQueue


class RecordingJobQueue(JobQueue):
    """Holds published jobs until a test runs them."""

    def __init__(self):
        self.pending = []

    def publish(self, job, *arguments):
        self.pending.append((job, arguments))

    async def publish_async(self, job, *arguments):
        self.publish(job, *arguments)
