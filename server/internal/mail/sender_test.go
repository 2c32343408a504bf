package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/config"
	"feltvern.no/server/internal/mail"
	"feltvern.no/server/internal/mail/mailtest"
)

func sendMessages(t *testing.T, settings config.SMTP, messages ...mail.Message) ([]bool, error) {
	t.Helper()
	sender, err := mail.NewSender(settings)
	require.NoError(t, err)
	return sender.SendMessages(t.Context(), messages...)
}

func TestSendMessagesKeepsALineBreakInsideTheSubject(t *testing.T) {
	t.Parallel()
	inbox := mailtest.NewInbox(t)
	message := mail.Message{To: "kari@example.com", Subject: "Bråten AS\r\nBcc: ola@example.com", Body: "Cześć"}

	_, err := sendMessages(t, inbox.Settings, message)

	require.NoError(t, err)
	assert.Equal(t, []mail.Message{message}, inbox.ListMessages())
}

func TestSendMessagesContinuesAfterARefusedRecipient(t *testing.T) {
	t.Parallel()
	isAccepted, err := sendMessages(t, mailtest.NewInbox(t).Settings,
		mail.Message{To: mailtest.RefusedAddress}, mail.Message{To: "kari@example.com"})

	assert.Error(t, err)
	assert.Equal(t, []bool{false, true}, isAccepted)
}

func TestSendMessagesRequiresEncryptionByDefault(t *testing.T) {
	t.Parallel()
	inbox := mailtest.NewInbox(t)
	inbox.Settings.Security = ""

	_, err := sendMessages(t, inbox.Settings, mail.Message{To: "kari@example.com"})

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, inbox.ListMessages())
}

func TestNewSenderNamesAnInvalidSetting(t *testing.T) {
	t.Parallel()
	for expectedName, settings := range map[string]config.SMTP{
		"SMTP_FROM":     {Host: "127.0.0.1", Port: 587},
		"SMTP_SECURITY": {Host: "127.0.0.1", Port: 587, From: "post@example.com", Security: "ssl"},
	} {
		_, err := mail.NewSender(settings)
		assert.ErrorContains(t, err, expectedName)
	}
}
