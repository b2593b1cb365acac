package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
)

// Socket is a connection to /live.
type Socket struct {
	t          *testing.T
	connection *websocket.Conn
}

// DialSocket waits until the server accepts sockets, and connects without sending a token.
func (c *Client) DialSocket() *Socket {
	c.t.Helper()
	WaitUntil(c.t, func() bool { return c.Get("/live").Status != http.StatusServiceUnavailable })
	connection, response, err := new(websocket.Dialer).DialContext(c.t.Context(), "ws://"+c.address+"/live", c.Header)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return &Socket{t: c.t, connection: connection}
}

// OpenSocket connects and sends the client's access token.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	socket := c.DialSocket()
	socket.SendToken(c.Session.AccessToken)
	return socket
}

// SendToken sends the socket's first message.
func (s *Socket) SendToken(accessToken string) {
	s.t.Helper()
	require.NoError(s.t, s.connection.WriteJSON(map[string]string{"access_token": accessToken}))
}

// ReadMessage waits for the next message.
func (s *Socket) ReadMessage() (message api.LiveMessage) {
	s.t.Helper()
	require.NoError(s.t, s.connection.ReadJSON(&message))
	return message
}

// ReadCloseReason returns the reason of ReadCloseFrame's frame.
func (s *Socket) ReadCloseReason() api.ErrorCode {
	s.t.Helper()
	return api.ErrorCode(s.ReadCloseFrame().Text)
}

// ReadCloseFrame fails the test unless the next frame closes the socket.
func (s *Socket) ReadCloseFrame() *websocket.CloseError {
	s.t.Helper()
	_, message, err := s.connection.ReadMessage()
	var closeErr *websocket.CloseError
	require.ErrorAs(s.t, err, &closeErr, "message: %s", message)
	return closeErr
}
