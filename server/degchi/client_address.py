from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

# One IPv6 subscriber controls at least a /64 network.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_address(request: Request) -> str:
    """Return the rate-limit subject of the caller.

    Uvicorn takes `request.client` from X-Forwarded-For only for the proxies in FORWARDED_ALLOW_IPS.
    """
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientAddress = Annotated[str, Depends(get_client_address)]
