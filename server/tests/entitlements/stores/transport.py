import httpx


class ScriptedTransport(httpx.MockTransport):
    """Gives `replies` in order, raising those that are exceptions, and records the requests."""

    def __init__(self, *replies):
        super().__init__(self.handle_scripted_request)
        self.replies = list(replies)
        self.requests = []

    def handle_scripted_request(self, request):
        self.requests.append(request)
        reply = self.replies.pop(0)
        if isinstance(reply, Exception):
            raise reply
        return reply
