from degchi.config import Settings
from dev.mail_catcher import find_free_port


def build_settings(database_url, directory, *, secret_key):
    return Settings(
        database_url=database_url,
        secret_key=secret_key,
        user_files_directory=directory / "user-files",
        operator_name="Degchi Test Kitchen",
        support_email="support@example.com",
        smtp_host="127.0.0.1",
        smtp_port=find_free_port(),
        smtp_security="none",
        mail_from="Degchi <hello@example.com>",
    )
