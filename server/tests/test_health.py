async def test_health_reports_ok_when_the_database_answers(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}
