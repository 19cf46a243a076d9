from gateway.errors import GatewayError


class ContactsRequiredError(GatewayError):
    status_code = 409
    code = "contacts_required"
    message = "Save a phone number and an e-mail address before submitting a report."


class ReportAlreadyOpenError(GatewayError):
    status_code = 409
    code = "report_already_open"
    message = "The document already has an open report."


class TooManyReportsError(GatewayError):
    status_code = 429
    code = "too_many_reports"


class InvalidTransitionError(GatewayError):
    status_code = 409
    code = "invalid_transition"
