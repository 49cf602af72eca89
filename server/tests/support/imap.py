"""A loopback stand-in for the IMAP commands that ImapMailbox sends."""

import socketserver
import threading
from contextlib import contextmanager


class ImapHandler(socketserver.StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"* OK Ready\r\n")
        for line in self.rfile:
            tag, *words = line.decode().split()
            self.wfile.write(self._build_response(words) + f"{tag} OK Done\r\n".encode())

    def _build_response(self, words):
        messages = self.server.unflagged_messages
        match words:
            case ["CAPABILITY"]:
                return b"* CAPABILITY IMAP4rev1\r\n"
            case ["UID", "SEARCH", "UNFLAGGED"]:
                return " ".join(["* SEARCH", *messages]).encode() + b"\r\n"
            case ["UID", "FETCH", uid, _]:
                return b"* 1 FETCH (BODY[]<0> {%d}\r\n%s)\r\n" % (len(messages[uid]), messages[uid])
            case ["UID", "STORE", uid, "+FLAGS.SILENT", r"(\Flagged)"]:
                del messages[uid]
        return b""


@contextmanager
def run_imap_server(tls_context, messages_by_uid):
    """Serve over TLS on a free port, and yield that port."""
    with socketserver.TCPServer(("127.0.0.1", 0), ImapHandler) as server:
        server.socket = tls_context.wrap_socket(server.socket, server_side=True)
        server.unflagged_messages = dict(messages_by_uid)
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server.server_address[1]
        finally:
            server.shutdown()
