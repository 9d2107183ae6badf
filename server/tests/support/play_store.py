"""A fake of Google's OAuth token endpoint and of the Play subscriptions endpoint."""

import json
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

PACKAGE_NAME = "com.example.canoplan"
TOKENS_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases/subscriptionsv2/tokens"


@cache
def get_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def write_service_account_key(directory, token_uri):
    pem = get_private_key().private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    key = {"client_email": "api@example.com", "private_key": pem.decode(), "token_uri": token_uri}
    path = directory / "service-account.json"
    path.write_text(json.dumps(key))
    return path


class FakePlayStore:
    def __init__(self):
        self.subscriptions_by_token = {}
        self.failure_status_code = None
        self.assertion_claims = []
        self.app = Starlette(
            routes=[
                Route("/token", self.issue_access_token, methods=["POST"]),
                Route(TOKENS_PATH + "/{token}", self.get_subscription),
            ]
        )

    def set_subscription(self, state, token="token-1", linked_token=None, **line_item):
        defaults = {
            "productId": "canoplan.premium.monthly",
            "expiryTime": "2100-01-01T00:00:00.000Z",
        }
        self.subscriptions_by_token[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "startTime": "2024-01-01T00:00:00.123456789Z",
            "linkedPurchaseToken": linked_token,
            "lineItems": [defaults | line_item],
        }

    async def issue_access_token(self, request):
        key = jwt.Key.load(get_private_key().public_key(), "RS256")
        assertion = (await request.form())["assertion"]
        self.assertion_claims.append(jwt.decode(assertion, key, audience=str(request.url)))
        return JSONResponse({"access_token": "access-token", "expires_in": 3599})

    async def get_subscription(self, request):
        if self.failure_status_code:
            return Response(status_code=self.failure_status_code)
        if request.headers["Authorization"] != "Bearer access-token":
            return Response(status_code=401)
        subscription = self.subscriptions_by_token.get(request.path_params["token"])
        return JSONResponse(subscription) if subscription else Response(status_code=400)
