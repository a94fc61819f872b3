"""The operator CLI on the development database: `python -m dev.cli --help`."""

from dev.fakes.clock import FakeClock
from dev.providers import create_fake_providers
from dev.settings import DevSettings
from pinpost.cli.main import app
from pinpost.runtime import Runtime

if __name__ == "__main__":
    settings = DevSettings()
    app(obj=Runtime(settings, create_fake_providers(settings, FakeClock())))
