"""Serves Debian's Apertium APY on a loopback port. APY's own command listens on every interface."""

import sys

from apertium_apy import apy
from tornado.ioloop import IOLoop

PAIRS_DIRECTORY = "/usr/share/apertium"

application = apy.setup_application(apy.parse_args([PAIRS_DIRECTORY]))
application.listen(int(sys.argv[1]), address="127.0.0.1")
IOLoop.current().start()
