// Package mail sends plain-text messages over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/mail"

	gomail "github.com/wneessen/go-mail"

	"feltvern.no/server/internal/config"
)

// Message is one message to one recipient.
type Message struct {
	To, Subject, Body string
}

// Sender sends messages through one SMTP server.
type Sender struct {
	client *gomail.Client
	from   *mail.Address
}

// NewSender returns a sender for settings. Without a host it is not configured, and must not send.
func NewSender(settings config.SMTP) (*Sender, error) {
	if settings.Host == "" {
		return &Sender{}, nil
	}
	from, err := mail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM is %q, expected an e-mail address: %w", settings.From, err)
	}
	options, err := listClientOptions(settings)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("apply the SMTP settings: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

func listClientOptions(settings config.SMTP) ([]gomail.Option, error) {
	var options []gomail.Option
	switch settings.GetSecurity() {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	return append(options, gomail.WithPort(settings.Port)), nil
}

// IsConfigured reports whether the server has SMTP settings.
func (s *Sender) IsConfigured() bool {
	return s.client != nil
}

// SendMessages sends messages over one connection, and reports for each whether the SMTP server
// accepted it. The error holds the causes for those that it did not.
func (s *Sender) SendMessages(ctx context.Context, messages ...Message) (isAccepted []bool, err error) {
	encodedMessages := make([]*gomail.Msg, len(messages))
	for index, message := range messages {
		encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
		encoded.FromMailAddress(s.from)
		encoded.Subject(message.Subject)
		encoded.SetBodyString(gomail.TypeTextPlain, message.Body)
		err = errors.Join(err, encoded.To(message.To))
		encodedMessages[index] = encoded
	}
	err = errors.Join(err, s.client.DialAndSendWithContext(ctx, encodedMessages...))
	for _, encoded := range encodedMessages {
		isAccepted = append(isAccepted, encoded.IsDelivered())
	}
	return isAccepted, err
}
