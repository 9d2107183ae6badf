def list_server_messages(caplog):
    return [record.getMessage() for record in caplog.records if record.name.startswith("canoplan.")]
