package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

const firstPermanentReplyCode = 500

var defaultPortsByScheme = map[string]string{"smtp": "587", "smtps": "465"}

// SMTPSender sends messages through one SMTP server.
type SMTPSender struct {
	host    string
	options []gomail.Option
	from    *netmail.Address
}

// NewSMTPSender returns a sender for an smtp:// or smtps:// URL. It requires TLS unless the host is loopback.
func NewSMTPSender(serverURL, from string) (*SMTPSender, error) {
	server, err := url.Parse(serverURL)
	if err != nil || defaultPortsByScheme[server.Scheme] == "" || server.Hostname() == "" {
		// The parser's error would print the URL's password.
		return nil, errors.New("the SMTP URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	port, err := strconv.Atoi(cmp.Or(server.Port(), defaultPortsByScheme[server.Scheme]))
	if err != nil {
		return nil, fmt.Errorf("parse SMTP port: %w", err)
	}
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse sender address %q: %w", from, err)
	}
	options := append(buildSecurityOptions(server), gomail.WithPort(port))
	return &SMTPSender{host: server.Hostname(), options: options, from: fromAddress}, nil
}

func buildSecurityOptions(server *url.URL) []gomail.Option {
	transport, authType := gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.SMTPAuthAutoDiscover
	switch host := server.Hostname(); {
	case server.Scheme == "smtps":
		transport = gomail.WithSSL()
	case host == "localhost" || net.ParseIP(host).IsLoopback():
		transport, authType = gomail.WithTLSPolicy(gomail.NoTLS), gomail.SMTPAuthPlainNoEnc
	}
	if server.User == nil {
		return []gomail.Option{transport}
	}
	password, _ := server.User.Password()
	return []gomail.Option{
		transport, gomail.WithSMTPAuth(authType), gomail.WithUsername(server.User.Username()), gomail.WithPassword(password),
	}
}

// Send implements Sender. A message whose recipient is permanently refused is logged and dropped.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	outgoing.FromMailAddress(s.from)
	outgoing.ToMailAddress(&netmail.Address{Address: message.To})
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Text)
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, outgoing)
	sendErr, isSendErr := errors.AsType[*gomail.SendError](err)
	switch {
	case outgoing.IsDelivered():
		return nil // A failure after the server accepted the message must not send it twice.
	case !isSendErr:
		return err
	case sendErr.Reason == gomail.ErrSMTPRcptTo && sendErr.ErrorCode() >= firstPermanentReplyCode:
		slog.Error("the SMTP server refused a recipient", "reply_code", sendErr.ErrorCode())
		return nil
	default:
		// A SendError's text holds the recipient's address, which must stay out of the logs.
		return fmt.Errorf("%s: SMTP reply code %d", sendErr.Reason, sendErr.ErrorCode())
	}
}
