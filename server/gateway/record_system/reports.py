from gateway.record_system.authentication import create_record_system_router

router = create_record_system_router()
