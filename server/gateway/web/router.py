from fastapi import APIRouter

import gateway.accounts.models  # noqa: F401

router = APIRouter()
