from degchi.entitlements.rechecks import recheck_due_entitlements
from degchi.jobs import JobContext


async def recheck_entitlements(context: JobContext) -> None:
    async with context.session_factory() as session:
        await recheck_due_entitlements(session, context.store_clients)
