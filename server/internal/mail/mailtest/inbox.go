// Package mailtest runs an SMTP server on a loopback port for tests.
package mailtest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/config"
	"feltvern.no/server/internal/mail"
)

// RefusedAddress is the one recipient that the server refuses.
const RefusedAddress = "refused@example.com"

// Inbox holds the messages that its SMTP server has accepted.
type Inbox struct {
	// Settings make a sender deliver to the inbox.
	Settings config.SMTP
	mutex    sync.Mutex
	messages []mail.Message
}

// NewInbox starts an SMTP server that stops when the test ends.
func NewInbox(t testing.TB) *Inbox {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox := &Inbox{Settings: config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Feltvern <post@example.com>", Security: "none",
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{inbox: inbox}, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return inbox
}

// ListMessages returns the decoded messages in order of arrival.
func (i *Inbox) ListMessages() []mail.Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Clone(i.messages)
}

type session struct {
	inbox     *Inbox
	recipient string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address == RefusedAddress {
		return &smtp.SMTPError{Code: 550, Message: "mailbox does not exist"}
	}
	s.recipient = address
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.messages = append(s.inbox.messages, mail.Message{To: s.recipient, Subject: subject, Body: strings.TrimSpace(string(body))})
	return nil
}
