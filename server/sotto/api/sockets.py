import logging

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from sotto.errors import SessionEndedError
from sotto.services.sessions import identify_session

SERVER_OPTIONS = {
    "transports": ["websocket"],
    # Any origin may connect: a socket is authenticated by its token, never by a cookie.
    "cors_allowed_origins": "*",
    "manage_session": False,
    "max_http_buffer_size": 4096,
    # The default loggers add handlers of their own, which bypass PrivateFormatter.
    "logger": logging.getLogger("socketio"),
    "engineio_logger": logging.getLogger("engineio"),
}

socketio = SocketIO()


def register_sockets(app: Flask) -> None:
    socketio.init_app(app, **SERVER_OPTIONS | app.config["SOCKETIO"])


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise SocketRefusedError("unauthorized")
    try:
        join_room(identify_session(token).session_id)
    except SessionEndedError as error:
        raise SocketRefusedError("unauthorized") from error
