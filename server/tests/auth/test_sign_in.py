import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from canoplan.auth.models import SignInCode
from tests.support.accounts import EMAIL, request_code, sign_in, verify_code
from tests.support.responses import count_statuses, get_error

INVALID_CODE = (400, "invalid_sign_in_code")


@pytest.fixture
async def code(client, inbox):
    await request_code(client)
    return inbox.get_latest_code(EMAIL)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_mailed_code_signs_in(client, code):
    response = await verify_code(client, code)

    assert response.json()["account"]["email"] == "ana@example.com"


async def test_case_and_spaces_do_not_make_a_second_account(client, inbox):
    first_session = await sign_in(client, inbox, " Ana@Example.com ")
    second_session = await sign_in(client, inbox, "ana@example.com")

    assert first_session["account"] == second_session["account"]


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
async def test_reply_does_not_reveal_whether_the_account_exists(client, session, email):
    response = await request_code(client, email)

    assert (response.status_code, response.json()) == (202, {"resendAfterSeconds": 30})


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("en", "is your Canoplan code"),
        ("es", "es tu código de Canoplan"),
        ("de", "ist dein Canoplan-Code"),
        ("nl", "is je Canoplan-code"),
    ],
)
async def test_mail_follows_the_language(client, inbox, language, expected_subject):
    await request_code(client, language=language)

    assert inbox.latest_mail_by_recipient[EMAIL]["Subject"].endswith(expected_subject)


@pytest.mark.parametrize(
    "email", ["ana", "ana@example.com\r\nBcc: ben@example.com", "ana@example.com, ben@example.com"]
)
async def test_malformed_email_is_refused(client, email):
    assert get_error(await request_code(client, email)) == (422, "invalid_request")


async def test_encoded_word_in_an_address_does_not_redirect_the_mail(client, inbox):
    await request_code(client, "=?utf-8?q?ben?=@example.com")

    assert list(inbox.latest_mail_by_recipient) == []


async def test_wrong_code_is_refused(client, code):
    assert get_error(await verify_code(client, build_wrong_code(code))) == INVALID_CODE


async def test_code_is_bound_to_its_email(client, code):
    assert get_error(await verify_code(client, code, "ben@example.com")) == INVALID_CODE


async def test_code_is_single_use(client, code):
    await verify_code(client, code)

    assert get_error(await verify_code(client, code)) == INVALID_CODE


async def test_parallel_verifies_give_one_session(client, code):
    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(5)))

    assert count_statuses(responses) == {200: 1, 400: 4}


@pytest.mark.parametrize(("age_minutes", "expected_status_code"), [(8, 200), (10, 400)])
async def test_code_expires_after_10_minutes(
    client, code, database, age_minutes, expected_status_code
):
    expires_at = SignInCode.expires_at - timedelta(minutes=age_minutes)
    database.execute(update(SignInCode).values(expires_at=expires_at))

    assert (await verify_code(client, code)).status_code == expected_status_code


@pytest.mark.parametrize(("attempt_count", "expected_status_code"), [(4, 200), (5, 400)])
async def test_5_parallel_wrong_attempts_invalidate_the_code(
    client, code, attempt_count, expected_status_code
):
    wrong_code = build_wrong_code(code)

    await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(attempt_count)))

    assert (await verify_code(client, code)).status_code == expected_status_code


async def test_code_and_email_are_not_stored(code, database):
    row = database.execute(select(SignInCode)).one()

    assert {code, EMAIL}.isdisjoint(row)
