package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

func sendRefresh(company *apitest.Company, refreshToken any) apitest.Response {
	return company.NewAnonymousClient().SendJSON(http.MethodPost, "/auth/refresh", object{"refreshToken": refreshToken})
}

func TestAccessTokenExpires(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	company.AdvanceClock(16 * time.Minute)

	assert.Equal(t, http.StatusUnauthorized, company.Worker.Get("/sync").Code)
}

func TestRefreshIssuesAValidAccessToken(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	company.AdvanceClock(time.Hour)

	company.Worker.AccessToken = sendRefresh(company, company.Worker.RefreshToken).GetObject()["accessToken"].(string)

	assert.Equal(t, http.StatusOK, company.Worker.Get("/sync").Code)
}

func TestRefreshTokenSurvivesALostResponse(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	sendRefresh(company, company.Worker.RefreshToken)

	assert.Equal(t, http.StatusOK, sendRefresh(company, company.Worker.RefreshToken).Code)
}

func TestSuccessorSurvivesADuplicatedRequest(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	successor := sendRefresh(company, company.Worker.RefreshToken).GetObject()["refreshToken"]
	sendRefresh(company, company.Worker.RefreshToken)

	assert.Equal(t, http.StatusOK, sendRefresh(company, successor).Code)
}

func TestRefreshTokenIsRevokedOnceItsSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	sendRefresh(company, sendRefresh(company, company.Worker.RefreshToken).GetObject()["refreshToken"])

	assert.Equal(t, http.StatusUnauthorized, sendRefresh(company, company.Worker.RefreshToken).Code)
}

func TestLogoutRevokesBothTokens(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	company.Worker.SendJSON(http.MethodPost, "/auth/logout", object{"refreshToken": company.Worker.RefreshToken})

	assert.Equal(t, http.StatusUnauthorized, company.Worker.Get("/sync").Code)
	assert.Equal(t, http.StatusUnauthorized, sendRefresh(company, company.Worker.RefreshToken).Code)
}

func TestDisablingTakesEffectOnTheNextRequest(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	disableWorker(company)

	assert.Equal(t, "account_disabled", company.Worker.Get("/sync").GetErrorCode())
}

func TestDeleteExpiredRowsKeepsLiveSessions(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	company.AdvanceClock(91 * 24 * time.Hour)
	company.LogIn(company.Worker.Email)

	require.NoError(t, company.Auth.DeleteExpiredRows(t.Context()))

	var userIDs []string
	require.NoError(t, company.DB.Table("sessions").Pluck("user_id", &userIDs).Error)
	assert.Equal(t, []string{company.Worker.UserID}, userIDs)
}
