package accountmail_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/accountmail"
	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/config"
	"feltvern.no/server/internal/mail"
	"feltvern.no/server/internal/mail/mailtest"
)

type object = apitest.Object

var (
	newPassword = "new " + apitest.Password
	codePattern = regexp.MustCompile(`\d{4} \d{4}`)
)

// fixture is a company on a server that delivers its mail to inbox.
type fixture struct {
	*apitest.Company
	inbox *mailtest.Inbox
	t     *testing.T
}

func newFixture(t *testing.T) *fixture {
	inbox := mailtest.NewInbox(t)
	server := apitest.NewServer(t, func(settings *config.Server) { settings.SMTP = inbox.Settings })
	return &fixture{Company: server.AddCompany(), inbox: inbox, t: t}
}

func (f *fixture) createPendingUser(fields object) (id, email string) {
	user := f.Admin.SendJSON(http.MethodPost, "/users", object{"name": "Kari", "email": apitest.NewEmail(), "role": "worker"}.With(fields)).GetObject()
	return user.ID(), user["email"].(string)
}

func (f *fixture) inviteUsers(userIDs ...string) apitest.Response {
	return f.Admin.SendJSON(http.MethodPost, "/invitations", object{"userIds": userIDs})
}

func (f *fixture) getInvitationStatus() (status accountmail.InvitationStatus) {
	f.Admin.Get("/invitations").DecodeJSON(&status)
	return status
}

func (f *fixture) requestReset(body object) apitest.Response {
	defer f.AccountMail.WaitForResets()
	return f.NewAnonymousClient().SendJSON(http.MethodPost, "/auth/password-code", body)
}

func (f *fixture) receiveResetCode(email string) string {
	f.requestReset(object{"email": email})
	return f.getLastCode()
}

func (f *fixture) getLastMessage() mail.Message {
	messages := f.inbox.ListMessages()
	require.NotEmpty(f.t, messages)
	return messages[len(messages)-1]
}

func (f *fixture) getLastCode() string {
	return codePattern.FindString(f.getLastMessage().Body)
}

func (f *fixture) redeemCode(email, code string) apitest.Response {
	return f.NewAnonymousClient().SendJSON(http.MethodPost, "/auth/password-reset", object{"email": email, "code": code, "password": newPassword})
}

func (f *fixture) attemptLogin(email, password string) apitest.Response {
	return f.NewAnonymousClient().SendJSON(http.MethodPost, "/auth/login", object{"email": email, "password": password})
}
