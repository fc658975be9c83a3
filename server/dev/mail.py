import re

from sunpatch.mail.sender import Mail


def extract_code(mail: Mail) -> str:
    code: str = re.findall(r"[0-9]{6}", mail.text)[0]
    return code


class TerminalMailSender:
    """Prints the sign-in code and sends nothing."""

    async def send(self, mail: Mail) -> None:
        print(f"Sign-in code for {mail.recipient}: {extract_code(mail)}", flush=True)
