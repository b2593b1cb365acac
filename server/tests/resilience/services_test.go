//go:build resilience

package resilience_test

import (
	"context"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"sunwright/server/dev/mailbox"
	"sunwright/server/internal/mail"
)

const bucketName = "photos"

// redisServer has no persistence, so a restart loses every queued job.
type redisServer struct {
	t       *testing.T
	port    string
	process *process
}

func startRedis(t *testing.T) *redisServer {
	server := &redisServer{t: t, port: allocatePort(t)}
	server.start()
	return server
}

func (s *redisServer) start() {
	command := exec.Command("redis-server", "--bind", loopbackHost, "--port", s.port, "--save", "", "--dir", s.t.TempDir())
	s.process = startProcess(s.t, command, "Ready to accept connections", os.Kill)
}

func (s *redisServer) kill() { s.process.stop(os.Kill) }

// smtpServer keeps each received message, with its headers, as the Text of a mail.Message.
type smtpServer struct {
	mailbox.Mailbox
	address      string
	isRefusing   atomic.Bool
	refusalCount atomic.Int64
}

func startSMTP(t *testing.T) *smtpServer {
	server := &smtpServer{address: buildAddress(allocatePort(t))}
	listener, err := net.Listen("tcp", server.address)
	require.NoError(t, err)
	protocolServer := smtp.NewServer(server)
	go func() { _ = protocolServer.Serve(listener) }()
	t.Cleanup(func() { protocolServer.Close() })
	return server
}

func (s *smtpServer) NewSession(*smtp.Conn) (smtp.Session, error) {
	if s.isRefusing.Load() {
		s.refusalCount.Add(1)
		return nil, &smtp.SMTPError{Code: 421, Message: "Service not available"}
	}
	return &smtpSession{mailbox: &s.Mailbox}, nil
}

type smtpSession struct {
	mailbox   *mailbox.Mailbox
	recipient string
}

func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	return s.mailbox.Send(context.Background(), mail.Message{To: s.recipient, Text: string(content)})
}

type s3Server struct {
	t         *testing.T
	backend   *s3mem.Backend
	url       string
	isFailing atomic.Bool
}

func startS3(t *testing.T) *s3Server {
	server := &s3Server{t: t, backend: s3mem.New()}
	require.NoError(t, server.backend.CreateBucket(bucketName))
	listener, err := net.Listen("tcp", buildAddress(allocatePort(t)))
	require.NoError(t, err)
	httpServer := &httptest.Server{Listener: listener, Config: &http.Server{Handler: server}}
	httpServer.Start()
	t.Cleanup(httpServer.Close)
	server.url = httpServer.URL
	return server
}

func (s *s3Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if s.isFailing.Load() {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	gofakes3.New(s.backend).Server().ServeHTTP(writer, request)
}

func (s *s3Server) readObjects() (contents []string) {
	listing, err := s.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(s.t, err)
	for _, entry := range listing.Contents {
		object, err := s.backend.GetObject(bucketName, entry.Key, nil)
		require.NoError(s.t, err)
		content, err := io.ReadAll(object.Contents)
		require.NoError(s.t, err)
		contents = append(contents, string(content))
	}
	return contents
}
