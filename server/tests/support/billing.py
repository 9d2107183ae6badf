from datetime import timedelta

from sqlalchemy import func, update

from canoplan.billing.models import Subscription


async def submit_proof(client, proof, store="app_store", **fields):
    return await client.post("/billing/purchases", json={"store": store, "proof": proof, **fields})


async def subscribe(client, tier="premium", status="active", purchase_id="1"):
    return await submit_proof(client, f"fake:{tier}:monthly:{status}:{purchase_id}")


async def fetch_tier_and_status(client):
    entitlement = (await client.get("/billing/entitlement")).json()
    return entitlement["tier"], entitlement["status"]


def expire_period(database):
    database.execute(update(Subscription).values(expires_at=func.now() - timedelta(hours=1)))


def expire_verification(database):
    database.execute(update(Subscription).values(attested_at=func.now() - timedelta(hours=25)))
