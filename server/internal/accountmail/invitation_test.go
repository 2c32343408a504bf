package accountmail_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/auth"
	"feltvern.no/server/internal/mail/mailtest"
)

func TestInvitedUserChoosesAPassword(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	userID, email := company.createPendingUser(nil)
	company.inviteUsers(userID)

	login := company.redeemCode(email, company.getLastCode()).GetObject()

	assert.NotEmpty(t, login["accessToken"])
	assert.Equal(t, http.StatusOK, company.attemptLogin(email, newPassword).Code)
	assert.Empty(t, company.getInvitationStatus().PendingUsers)
}

func TestInvitationIsInTheUsersLanguage(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	for expectedSubject, fields := range map[string]object{
		"Test AS inviterer deg til Feltvern": nil,
		"Test AS invites you to Feltvern":    {"language": "en"},
		"Test AS zaprasza Cię do Feltvern":   {"language": "pl"},
	} {
		userID, _ := company.createPendingUser(fields)
		company.inviteUsers(userID)
		assert.Equal(t, expectedSubject, company.getLastMessage().Subject)
		assert.NotEmpty(t, company.getLastCode())
	}
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	userID, email := company.createPendingUser(nil)
	company.inviteUsers(userID)

	company.AdvanceClock(7 * 24 * time.Hour)

	assert.Equal(t, "invalid_code", company.redeemCode(email, company.getLastCode()).GetErrorCode())
}

func TestCorrectingTheAddressInvalidatesItsInvitation(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	userID, _ := company.createPendingUser(nil)
	company.inviteUsers(userID)

	company.Admin.SendJSON(http.MethodPatch, "/users/"+userID, object{"email": "corrected@example.com"})

	assert.Equal(t, []auth.PendingUser{{UserID: userID}}, company.getInvitationStatus().PendingUsers)
	assert.Equal(t, "invalid_code", company.redeemCode("corrected@example.com", company.getLastCode()).GetErrorCode())
}

func TestRefusedRecipientIsReportedAndStaysUninvited(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	refusedID, _ := company.createPendingUser(object{"email": mailtest.RefusedAddress})
	acceptedID, _ := company.createPendingUser(nil)

	response := company.inviteUsers(refusedID, acceptedID)

	assert.Equal(t, object{"failedUserIds": []any{refusedID}}, response.GetObject())
	assert.ElementsMatch(t, []auth.PendingUser{{UserID: refusedID}, {UserID: acceptedID, InvitedAt: &apitest.StartTime}},
		company.getInvitationStatus().PendingUsers)
}

func TestAnotherCompanysUserCannotBeInvited(t *testing.T) {
	t.Parallel()
	company := newFixture(t)

	response := company.inviteUsers(company.AddCompany().Worker.UserID)

	assert.Equal(t, http.StatusNotFound, response.Code)
	assert.Empty(t, company.inbox.ListMessages())
}

func TestServerWithoutSMTPSettingsReportsMailAsNotConfigured(t *testing.T) {
	t.Parallel()
	company := &fixture{Company: apitest.NewCompany(t), t: t}

	assert.False(t, company.getInvitationStatus().IsMailConfigured)
	assert.Equal(t, "mail_not_configured", company.inviteUsers(company.Worker.UserID).GetErrorCode())
	assert.Equal(t, "mail_not_configured", company.requestReset(object{"email": apitest.NewEmail()}).GetErrorCode())
}
