EMAIL = "ana@example.com"


async def request_code(client, email=EMAIL, language="en"):
    return await client.post("/auth/request-code", json={"email": email, "language": language})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def refresh_session(client, session):
    return await client.post("/auth/refresh", json={"refreshToken": session["refreshToken"]})


async def sign_in(client, inbox, email=EMAIL):
    """Sign in through the mailed code, and make `client` send the access token."""
    await request_code(client, email)
    response = await verify_code(client, inbox.get_latest_code(email), email)
    session = response.raise_for_status().json()
    client.headers["Authorization"] = f"Bearer {session['accessToken']}"
    return session
