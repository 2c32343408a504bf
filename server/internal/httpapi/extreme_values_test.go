package httpapi_test

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apischema"
	"feltvern.no/server/internal/apitest"
)

func listExtremeValues(field schemaField, company *apitest.Company) []any {
	switch schema := field.schema; {
	case schema.Format == "uuid":
		return []any{strings.ToUpper(company.Worker.UserID), "00000000-0000-0000-0000-000000000000", "\x00"}
	case schema.Format == "date":
		return []any{"0000-01-01", "1900-01-01", "2200-12-31", "2026-02-30"}
	case schema.Format == "date-time":
		return []any{"0001-01-01T00:00:00Z", "1900-01-01T00:00:00+14:00", "2200-12-31T23:59:59-14:00", "2026-06-15T23:00:00,5-24:00"}
	case len(schema.Enum) > 0:
		return slices.Clone(schema.Enum)
	case schema.Type.Is("string"):
		return []any{"", "a\x00", json.RawMessage(`"\ud800'\\u0000%s?@userID"`)}
	case schema.Type.Is("number"), schema.Type.Is("integer"):
		return []any{schema.Min, schema.Max, 5e-324, 1e308}
	case schema.Type.Is("boolean"):
		return []any{true, false}
	}
	return []any{[]any{}, json.RawMessage(strings.Repeat("[", 5000) + strings.Repeat("]", 5000))}
}

// assertPushIsHandled fails on a server error, which a phone would retry for ever,
// and on a stored record that could not be pushed again.
func assertPushIsHandled(t *testing.T, client *apitest.Client, entity string, payload object) {
	t.Helper()
	item := client.NewItem(entity, payload)
	response := client.SendPush(item, newDeletion(item))
	if !assert.Less(t, response.Code, http.StatusInternalServerError, "%s %v", entity, payload) {
		return
	}
	var body struct{ Results []apitest.Result }
	response.DecodeJSON(&body)
	if response.Code == http.StatusOK && body.Results[0].Status == http.StatusOK {
		record := readFromRevisions(client, entity, item["payload"].(object).ID())
		assert.NoError(t, apischema.Validate(apischema.GetEntitySchema(entity), record), "%s %v", entity, payload)
	}
}

func TestExtremeValueInAnyFieldIsStoredOrRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for _, sample := range listPushableSamples() {
		payload := sample.NewPayload(company)
		for _, field := range listWritableFields(sample.Entity) {
			for _, value := range append(listExtremeValues(field, company), nil) {
				uniquePayload := payload.With(object{"email": apitest.NewEmail()})
				assertPushIsHandled(t, company.Admin, sample.Entity, uniquePayload.With(field.wrapValue(value)))
			}
		}
	}
}

func TestRecordFromAPhoneWithAnExtremeClockSkewStaysEditable(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	item := company.Worker.NewItem("deviation", company.NewDeviation("hazard"))
	company.Worker.SendJSON(http.MethodPost, "/sync/push", object{"deviceId": "phone", "sentAt": "9999-01-01T00:00:00Z", "items": []object{item}})

	result := company.Supervisor.Save("deviation", company.Supervisor.PullRecords("deviation")[0])

	assert.Equal(t, http.StatusOK, result.Status, result.Error.Message)
}

func TestDisconnectedClientIsNoServerError(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	request := httptest.NewRequestWithContext(ctx, http.MethodPost, "/auth/refresh", bytes.NewBufferString(`{"refreshToken": "unknown"}`))
	request.Header.Set("Content-Type", "application/json")
	recorder := httptest.NewRecorder()

	cancel()
	apitest.NewServer(t).Handler.ServeHTTP(recorder, request)

	assert.Equal(t, http.StatusRequestTimeout, recorder.Code)
}
