"""A fake of the App Store Server API's subscription status endpoint."""

import jwt
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from tests.support.certificate_chain import generate_key

PRIVATE_KEY = generate_key()


def write_private_key(directory):
    path = directory / "key.p8"
    path.write_bytes(PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()))
    return path


class FakeAppStore:
    """Replies 503 until `set_last_transaction` is called."""

    def __init__(self):
        self.last_transaction = None
        self.environment = None
        self.token_claims = []
        route = Route("/{environment}/inApps/v1/subscriptions/{id}", self.get_statuses)
        self.app = Starlette(routes=[route])

    def set_last_transaction(
        self, signed_transaction, signed_renewal_info=None, environment="production"
    ):
        self.environment = environment
        self.last_transaction = {
            "signedTransactionInfo": signed_transaction,
            "signedRenewalInfo": signed_renewal_info,
        }

    async def get_statuses(self, request):
        token = request.headers["Authorization"].removeprefix("Bearer ")
        key = jwt.Key.load(PRIVATE_KEY.public_key(), "ES256")
        self.token_claims.append(jwt.decode(token, key, audience="appstoreconnect-v1"))
        if self.last_transaction is None:
            return Response(status_code=503)
        if request.path_params["environment"] != self.environment:
            return Response(status_code=404)
        transaction = self.last_transaction | {"originalTransactionId": request.path_params["id"]}
        return JSONResponse({"data": [{"lastTransactions": [transaction]}]})
