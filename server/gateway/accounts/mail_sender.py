from collections.abc import Awaitable, Callable
from email.message import EmailMessage

MailSender = Callable[[EmailMessage], Awaitable[None]]
