package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"sunwright/server/internal/mail"
)

const fromAddress = "Sunwright <no-reply@example.com>"

var sampleMessage = mail.Message{To: "theo@example.com", Subject: "Únete", Text: strings.Repeat("código ", 30) + "ABCD-1234"}

// smtpSession records what an SMTP server receives.
type smtpSession struct {
	recipientErr error
	credentials  chan string
	contents     chan []byte
}

func (*smtpSession) Reset()                                 {}
func (*smtpSession) Logout() error                          { return nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error   { return nil }
func (s *smtpSession) Rcpt(string, *smtp.RcptOptions) error { return s.recipientErr }
func (*smtpSession) AuthMechanisms() []string               { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.credentials <- username + ":" + password
		return nil
	}), nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.contents <- content
	return err
}

// startSMTPServer returns a sender whose URL starts with urlPrefix and names a new server on loopback.
func startSMTPServer(t *testing.T, urlPrefix string, recipientErr error) (*mail.SMTPSender, *smtpSession) {
	session := &smtpSession{recipientErr: recipientErr, credentials: make(chan string, 1), contents: make(chan []byte, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	server.AllowInsecureAuth = true
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	sender, err := mail.NewSMTPSender(urlPrefix+listener.Addr().String(), fromAddress)
	require.NoError(t, err)
	return sender, session
}

func deliverMessage(t *testing.T, message mail.Message) *netmail.Message {
	sender, session := startSMTPServer(t, "smtp://", nil)
	require.NoError(t, sender.Send(t.Context(), message))
	require.Len(t, session.contents, 1)
	received, err := netmail.ReadMessage(bytes.NewReader(<-session.contents))
	require.NoError(t, err)
	return received
}

func TestMessageArrivesIntact(t *testing.T) {
	received := deliverMessage(t, sampleMessage)
	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	text, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	actual := mail.Message{To: strings.Trim(received.Header.Get("To"), "<>"), Subject: subject, Text: strings.TrimSpace(string(text))}
	require.Equal(t, sampleMessage, actual)
}

func TestLineBreakInASubjectAddsNoHeader(t *testing.T) {
	received := deliverMessage(t, mail.Message{To: sampleMessage.To, Subject: "Ridgeline\r\nX-Extra: 1", Text: "Hello"})
	require.NotContains(t, received.Header, "X-Extra")
}

func TestCredentialsComeFromTheURL(t *testing.T) {
	sender, session := startSMTPServer(t, "smtp://mailer:p%40ss@", nil)
	require.NoError(t, sender.Send(t.Context(), sampleMessage))
	require.Len(t, session.credentials, 1)
	require.Equal(t, "mailer:p@ss", <-session.credentials)
}

func TestSMTPSNeverFallsBackToPlaintext(t *testing.T) {
	sender, session := startSMTPServer(t, "smtps://", nil)
	require.Error(t, sender.Send(t.Context(), sampleMessage))
	require.Empty(t, session.contents)
}

func TestPermanentlyRefusedRecipientIsNotRetried(t *testing.T) {
	sender, _ := startSMTPServer(t, "smtp://", &smtp.SMTPError{Code: 550, Message: "No such user"})
	require.NoError(t, sender.Send(t.Context(), sampleMessage))
}

func TestTemporaryRefusalIsAnErrorWithoutTheAddress(t *testing.T) {
	sender, _ := startSMTPServer(t, "smtp://", &smtp.SMTPError{Code: 451, Message: "Try again later"})
	err := sender.Send(t.Context(), sampleMessage)
	require.ErrorContains(t, err, "451")
	require.NotContains(t, err.Error(), sampleMessage.To)
}

func TestMalformedURLIsRefusedWithoutItsPassword(t *testing.T) {
	for _, serverURL := range []string{"http://mailer:secret@localhost", "smtp://mailer:secret@localhost:port", "localhost:25"} {
		_, err := mail.NewSMTPSender(serverURL, fromAddress)
		require.ErrorContains(t, err, "SMTP URL")
		require.NotContains(t, err.Error(), "secret")
	}
}
