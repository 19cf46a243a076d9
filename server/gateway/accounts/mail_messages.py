"""Composes a message in text and HTML."""

from email import policy
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from pathlib import Path
from typing import Any

from email_validator import validate_email

from gateway.accounts.templating import Templates
from gateway.settings import Settings

# Not every server accepts 8-bit bodies.
MAIL_POLICY = policy.default.clone(cte_type="7bit")

templates = Templates(Path(__file__).parent)


def compose_message(
    kind: str, *, email: str, language: str, settings: Settings, **context: Any
) -> EmailMessage:
    """Compose from the texts for `kind`. `context` may have a `code`, a `url` or a `device`."""
    content = templates.texts[language][kind]
    message = EmailMessage(MAIL_POLICY)
    message["From"] = settings.mail_from
    # With its domain in Punycode, an address at a Cyrillic domain needs no SMTPUTF8.
    message["To"] = validate_email(email, check_deliverability=False).ascii_email or email
    message["Subject"] = content["subject"]
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Auto-Submitted"] = "auto-generated"

    context = {"content": content, "time_zone": settings.time_zone, **context}
    message.set_content(templates.render("mail.txt", language=language, **context))
    message.add_alternative(
        templates.render("mail.html", language=language, **context), subtype="html"
    )
    return message
