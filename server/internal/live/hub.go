package live

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/identity"
)

const socketBufferSize = 512

var upgrader = websocket.Upgrader{
	ReadBufferSize:  socketBufferSize,
	WriteBufferSize: socketBufferSize,
	// A socket is authorized by its first message and never by a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// Accept's caller writes the error response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

var errUnavailable = apperror.New(api.ErrorCodeUnavailable, "Live updates are unavailable")

// Authenticator resolves an access token to its user's current state.
type Authenticator interface {
	Authenticate(ctx context.Context, accessToken string) (identity.Principal, error)
}

// Hub holds one instance's sockets.
type Hub struct {
	authenticator Authenticator
	now           func() time.Time

	mutex     sync.Mutex
	isEnabled bool
	companies map[string]*companyState
}

type companyState struct {
	sockets map[*socket]struct{}
	// latestMessages cover the time between a socket's handshake and its authentication.
	latestMessages map[api.TableName]receivedMessage
}

type receivedMessage struct {
	message    api.LiveMessage
	receivedAt time.Time
}

// NewHub returns a Hub that refuses sockets until a Broker feeds it. now is the clock of token expiry.
func NewHub(authenticator Authenticator, now func() time.Time) *Hub {
	return &Hub{authenticator: authenticator, now: now, companies: map[string]*companyState{}}
}

// Accept upgrades the request and serves its socket in the background. After an error, no response has been written.
func (h *Hub) Accept(writer http.ResponseWriter, request *http.Request) error {
	h.mutex.Lock()
	isEnabled := h.isEnabled
	h.mutex.Unlock()
	if !isEnabled {
		return errUnavailable
	}
	openedAt := time.Now()
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return apperror.New(api.ErrorCodeValidationFailed, "The request is not a WebSocket handshake")
	}
	go openSocket(h, connection, openedAt)
	return nil
}

// getCompanyState requires the mutex.
func (h *Hub) getCompanyState(companyID string) *companyState {
	if h.companies[companyID] == nil {
		h.companies[companyID] = &companyState{
			sockets: map[*socket]struct{}{}, latestMessages: map[api.TableName]receivedMessage{},
		}
	}
	return h.companies[companyID]
}

// register adds target to its company and queues the messages received after openedAt.
func (h *Hub) register(companyID string, target *socket, openedAt time.Time) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isEnabled {
		return errUnavailable
	}
	company := h.getCompanyState(companyID)
	company.sockets[target] = struct{}{}
	var missedMessages []api.LiveMessage
	for _, latest := range company.latestMessages {
		if latest.receivedAt.After(openedAt) {
			missedMessages = append(missedMessages, latest.message)
		}
	}
	target.enqueue(missedMessages)
	return nil
}

func (h *Hub) unregister(companyID string, target *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.getCompanyState(companyID).sockets, target)
}

func (h *Hub) broadcast(received event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	company := h.getCompanyState(received.CompanyID)
	for _, message := range received.Messages {
		company.latestMessages[message.Table] = receivedMessage{message: message, receivedAt: time.Now()}
	}
	for target := range company.sockets {
		target.enqueue(received.Messages)
	}
}

func (h *Hub) enable() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isEnabled = true
}

// disable closes every socket and refuses new ones, so that devices poll.
func (h *Hub) disable() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isEnabled = false
	for _, company := range h.companies {
		for target := range company.sockets {
			go target.close(errUnavailable)
		}
	}
}
