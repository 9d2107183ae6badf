async def submit_proof(client, proof, store="app_store", **fields):
    return await client.post("/billing/purchases", json={"store": store, "proof": proof, **fields})


async def subscribe(client, tier="premium", status="active", purchase_id="1"):
    return await submit_proof(client, f"fake:{tier}:monthly:{status}:{purchase_id}")


async def fetch_tier_and_status(client):
    entitlement = (await client.get("/billing/entitlement")).json()
    return entitlement["tier"], entitlement["status"]
