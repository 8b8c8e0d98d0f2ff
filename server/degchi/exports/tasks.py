import asyncio

from degchi.exports.service import delete_expired_archives
from degchi.jobs import JobContext


async def delete_expired_exports(context: JobContext) -> None:
    await asyncio.to_thread(delete_expired_archives, context.settings)
