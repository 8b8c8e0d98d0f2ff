"""Builds valid rows and ops, and calls the sync endpoints as one user."""

import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

NUTRIENTS_PER_100 = {"kcalPer100": 340, "proteinPer100": 24, "carbsPer100": 60, "fatPer100": 1.5}
TARGETS = {"kcalTarget": 2000, "proteinG": 60, "carbsG": 250, "fatG": 70}


def format_timestamp(seconds=0):
    timestamp = datetime(2027, 1, 10, tzinfo=UTC) + timedelta(seconds=seconds)
    return timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


LINE = {
    "id": str(uuid4()),
    "ingredientId": str(uuid4()),
    "name": "Toor dal",
    **NUTRIENTS_PER_100,
    "quantity": 200,
    "unit": "g",
    "grams": 200,
    "householdUnit": "cup",
    "householdQuantity": 1 / 3,
}
ROW_FIELDS = {
    "settings": {"region": "IN", "katoriMl": 150, "locale": "en-IN"},
    "member": {
        "name": "Asha",
        **TARGETS,
        "sortOrder": 0,
        "previousTargets": [{**TARGETS, "lastDate": "2027-01-04"}],
    },
    "ingredient": {
        "name": "Toor dal",
        "source": "fdc",
        "fdcId": 172436,
        "catalogId": "toor-dal",
        "isApproximate": False,
        **NUTRIENTS_PER_100,
        "gPerMl": 0.85,
        "unitGrams": {"cup": 190.5},
    },
    "batch": {
        "dishName": 'दाल, "तड़का" 🍲',
        "batchType": "cooked",
        "cookedAt": format_timestamp(0.123),
        "yieldKatori": 4.5,
        "portionUnit": "katori",
        "katoriMl": 150,
        "note": "'); DROP TABLE batches; --\n\\u0000",
        "status": "open",
        "totalKcal": 680,
        "totalProtein": 48,
        "totalCarbs": 120,
        "totalFat": 3,
        "lines": [LINE],
    },
    "serving": {
        "batchId": str(uuid4()),
        "memberId": None,
        "katoris": 1.5,
        "servedAt": format_timestamp(),
        "kcal": 680 / 3,
        "protein": 0.1 + 0.2,
        "carbs": 40,
        "fat": 0,
    },
    "reminder": {"label": "Lunch", "time": "13:00", "weekdays": [1, 4], "enabled": True},
}


def build_op(entity="serving", **fields):
    row = {"id": str(uuid4()), "updatedAt": format_timestamp(), "deletedAt": None}
    row |= ROW_FIELDS[entity] | fields
    return {
        "entity": entity,
        "id": row["id"],
        "op": "upsert" if row["deletedAt"] is None else "delete",
        "row": row,
        "updatedAt": row["updatedAt"],
    }


def revise_op(op, *, seconds, **fields):
    """Return an op for the same row, whose `updatedAt` is `format_timestamp(seconds)`."""
    return build_op(op["entity"], **op["row"] | fields | {"updatedAt": format_timestamp(seconds)})


class SyncClient:
    def __init__(self, client, user):
        self.client = client
        self.user = user
        self.epoch = self.get_state()["epoch"]

    def get_state(self):
        return self.client.get("/sync/state", headers=self.user.headers).json()

    def push(self, *ops):
        # Unlike httpx, json.dumps encodes NaN and lone surrogates.
        body = json.dumps({"epoch": self.epoch, "ops": ops})
        headers = {**self.user.headers, "Content-Type": "application/json"}
        return self.client.post("/sync/push", content=body, headers=headers)

    def pull(self, entity="serving", since=0):
        params = {"entity": entity, "since": since}
        return self.client.get("/sync", params=params, headers=self.user.headers).json()

    def list_rows(self, entity="serving"):
        return self.pull(entity)["rows"]
