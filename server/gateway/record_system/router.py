"""The routes that the national record system calls."""

from fastapi import APIRouter

from gateway.record_system import attachments, citizens, documents, fhir, notifications, reports

router = APIRouter()
for module in (citizens, documents, attachments, fhir, reports, notifications):
    router.include_router(module.router)
