"""Print the OpenAPI document: `python -m canoplan.export_openapi`."""

import json

from canoplan.main import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))
