package accountmail_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func TestResetReplacesThePassword(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	email := company.Worker.Email

	company.redeemCode(email, company.receiveResetCode(email))

	assert.Equal(t, http.StatusOK, company.attemptLogin(email, newPassword).Code)
	assert.Equal(t, http.StatusUnauthorized, company.attemptLogin(email, apitest.Password).Code)
}

func TestResetEndsOtherSessions(t *testing.T) {
	t.Parallel()
	company := newFixture(t)

	company.redeemCode(company.Worker.Email, company.receiveResetCode(company.Worker.Email))

	assert.Equal(t, "session_expired", company.Worker.Get("/sync").GetErrorCode())
}

func TestResetClearsFailedLogins(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	email := company.Worker.Email
	for range 10 {
		company.attemptLogin(email, "incorrect")
	}

	company.redeemCode(email, company.receiveResetCode(email))

	assert.Equal(t, http.StatusOK, company.attemptLogin(email, newPassword).Code)
}

func TestResetAcceptsInputAsTyped(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	email := " " + strings.ToUpper(company.Worker.Email)
	for _, separator := range []string{"", "-", "\u00a0"} {
		code := strings.ReplaceAll(company.receiveResetCode(email), " ", separator)
		assert.Equal(t, http.StatusOK, company.redeemCode(email, code).Code)
	}
}

func TestResetMailIsInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	for language, expectedText := range map[string]string{"nb": "nytt passord", "en": "new password", "pl": "nowe hasło"} {
		company.requestReset(object{"email": company.Worker.Email, "language": language})
		assert.Contains(t, company.getLastMessage().Body, expectedText)
	}
}

func TestResponsesDoNotRevealWhetherAnAddressExists(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	expectedRefusal := company.redeemCode(company.Worker.Email, "1").Body.String()
	for _, email := range []string{company.Worker.Email, apitest.NewEmail(), "nul\x00@example.com"} {
		assert.Equal(t, http.StatusNoContent, company.requestReset(object{"email": email}).Code)
		assert.Equal(t, expectedRefusal, company.redeemCode(email, "1").Body.String())
	}
}

func TestDisabledUserCannotReset(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	code := company.receiveResetCode(company.Worker.Email)

	company.Admin.SendJSON(http.MethodPatch, "/users/"+company.Worker.UserID, object{"active": false})
	company.requestReset(object{"email": company.Worker.Email})

	assert.Len(t, company.inbox.ListMessages(), 1)
	assert.Equal(t, "invalid_code", company.redeemCode(company.Worker.Email, code).GetErrorCode())
}

func TestCodeWorksOnceAmongParallelRequests(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	code := company.receiveResetCode(company.Worker.Email)

	var successCount atomic.Int32
	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() {
			if company.redeemCode(company.Worker.Email, code).Code == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestCodeDoesNotWorkForAnotherUser(t *testing.T) {
	t.Parallel()
	company := newFixture(t)

	response := company.redeemCode(company.Admin.Email, company.receiveResetCode(company.Worker.Email))

	assert.Equal(t, "invalid_code", response.GetErrorCode())
}

func TestResetCodeExpiresAfterOneHour(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	for age, expectedStatus := range map[time.Duration]int{59 * time.Minute: http.StatusOK, time.Hour: http.StatusUnprocessableEntity} {
		code := company.receiveResetCode(company.Worker.Email)
		company.AdvanceClock(age)
		assert.Equal(t, expectedStatus, company.redeemCode(company.Worker.Email, code).Code)
	}
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnprocessableEntity} {
		code := company.receiveResetCode(company.Worker.Email)
		for range failureCount {
			company.redeemCode(company.Worker.Email, "1")
		}
		assert.Equal(t, expectedStatus, company.redeemCode(company.Worker.Email, code).Code)
	}
}

func TestEarlierCodeSurvivesANewRequest(t *testing.T) {
	t.Parallel()
	company := newFixture(t)
	firstCode := company.receiveResetCode(company.Worker.Email)

	company.receiveResetCode(company.Worker.Email)

	assert.Equal(t, http.StatusOK, company.redeemCode(company.Worker.Email, firstCode).Code)
}

func TestAccountReceivesThreeResetCodesAnHour(t *testing.T) {
	t.Parallel()
	company := newFixture(t)

	for range 5 {
		assert.Equal(t, http.StatusNoContent, company.requestReset(object{"email": company.Worker.Email}).Code)
	}

	assert.Len(t, company.inbox.ListMessages(), 3)
}
