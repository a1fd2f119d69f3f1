from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import SocketIO, join_room

from sotto.services.sessions import find_active_session

MAX_PACKET_BYTES = 4096

# Any origin may connect: a socket is authenticated by its token, never by a cookie.
socketio = SocketIO(
    transports=["websocket"],
    cors_allowed_origins="*",
    manage_session=False,
    max_http_buffer_size=MAX_PACKET_BYTES,
)


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_active_session(token) if isinstance(token, str) and token.isascii() else None
    if session is None:
        raise SocketRefusedError("unauthorized")
    join_room(session.id)
