from gateway.errors import GatewayError
from gateway.fhir.schemas import SkipReason


class BundleTooLargeError(GatewayError):
    status_code = 413
    code = "too_large"


class NotJsonError(GatewayError):
    status_code = 422
    code = "not_json"


class NotBundleError(GatewayError):
    status_code = 422
    code = "not_bundle"


class SeveralPatientsError(GatewayError):
    status_code = 422
    code = "several_patients"


class PatientMismatchError(GatewayError):
    status_code = 422
    code = "patient_mismatch"


class SkippedResourceError(Exception):
    """One resource is not imported. The rest of the bundle is unaffected."""

    def __init__(self, reason: SkipReason, detail: str = "") -> None:
        super().__init__(reason)
        self.reason = reason
        self.detail = detail
