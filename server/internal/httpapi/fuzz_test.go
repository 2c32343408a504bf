package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

// FuzzPushPayload applies the JSON object fields over the valid sample of an entity.
func FuzzPushPayload(f *testing.F) {
	company, samples := apitest.NewCompany(f), listPushableSamples()
	payloads := make([]object, len(samples))
	for index, sample := range samples {
		payloads[index] = sample.NewPayload(company)
		for _, field := range listWritableFields(sample.Entity) {
			values := listExtremeValues(field, company)
			fields, err := json.Marshal(field.wrapValue(values[len(values)/3]))
			require.NoError(f, err)
			f.Add(uint8(index), fields)
		}
	}
	f.Fuzz(func(t *testing.T, sampleIndex uint8, fields []byte) {
		var change object
		if json.Unmarshal(fields, &change) != nil {
			t.Skip("fields is not a JSON object")
		}
		index := int(sampleIndex) % len(samples)
		assertPushIsHandled(t, company.Admin.ForServer(company.ForTest(t)), samples[index].Entity, payloads[index].With(change))
	})
}

func FuzzJSONBody(f *testing.F) {
	company := apitest.NewCompany(f)
	item := company.Admin.NewItem("trip", apitest.NewTrip("2026-03-29"))
	for _, body := range []any{
		nil,
		object{"deviceId": "phone", "sentAt": company.Now(), "items": []any{item, item, nil, 5, object{}, item.With(object{"payload": nil})}},
		object{"deviceId": "phone", "sentAt": "0000-01-01T00:00:00+24:00", "items": []any{newDeletion(item).With(object{"entity": "\x00"})}},
		object{"deviceId": "\x00", "sentAt": company.Now(), "items": []any{item}},
		object{"email": "a\x00@example.com", "password": "pass\x00word", "code": "\x00", "refreshToken": "\x00", "name": "\x00", "role": "worker"},
		object{"userIds": []string{strings.ToUpper(company.Worker.UserID)}},
	} {
		encoded, err := json.Marshal(body)
		require.NoError(f, err)
		f.Add(string(encoded))
	}
	f.Add(`{"items": [1e999]}`)
	f.Add(strings.Repeat("[", 10_001))
	f.Fuzz(func(t *testing.T, body string) {
		client := company.Admin.ForServer(company.ForTest(t))
		for _, path := range []string{"/sync/push", "/users", "/invitations", "/auth/login", "/auth/refresh", "/auth/logout", "/auth/password-reset"} {
			assert.Less(t, client.SendRequest(http.MethodPost, path, "application/json", strings.NewReader(body)).Code, 500, path)
		}
	})
}

func FuzzCursor(f *testing.F) {
	company := apitest.NewCompany(f)
	incidentID := company.Supervisor.MustSave("deviation", company.NewDeviation("incident")).ID()
	issued, err := base64.RawURLEncoding.DecodeString(company.Worker.Pull("").Cursor)
	require.NoError(f, err)
	for _, decoded := range []string{
		string(issued), "null", "\x00\xff", `{"role":"admin"}`, `{"role":"worker","since":1e99}`,
		`{"role":"worker","since":-9223372036854775808,"until":-1}`,
		`{"role":"worker","since":1,"entity":"deviation","after":-1}`,
		`{"role":"worker","until":2,"entity":"\u0000","after":9223372036854775807}`,
	} {
		f.Add(decoded)
	}
	f.Fuzz(func(t *testing.T, decoded string) {
		for _, cursor := range []string{url.QueryEscape(decoded), base64.RawURLEncoding.EncodeToString([]byte(decoded))} {
			response := company.Worker.ForServer(company.ForTest(t)).Get("/sync?since=" + cursor)

			assert.Less(t, response.Code, 500)
			assert.NotContains(t, response.Body.String(), incidentID)
		}
	})
}

func FuzzMediaKey(f *testing.F) {
	const key = "0b0e7b4c-5a0f-4c39-9d57-2f0d1c7e8a11.pdf"
	for _, seed := range []string{key, strings.ToUpper(key), key + "\n", key + "\x00", "../" + key, "%2e%2e%2f" + key, "..", ""} {
		f.Add(seed, apitest.NewMediaContent("pdf"))
	}
	f.Add(key, []byte{})
	company := apitest.NewCompany(f)
	f.Fuzz(func(t *testing.T, key string, content []byte) {
		client := company.Worker.ForServer(company.ForTest(t))

		status := client.PutMedia(url.PathEscape(key), content).Code

		assert.Less(t, status, 500)
		assert.Less(t, client.Get("/media/"+url.PathEscape(key)).Code, 500)
		if status == http.StatusOK {
			assert.Equal(t, mediaKeyPattern.FindString(key), key)
		}
	})
}

func FuzzQueryParameters(f *testing.F) {
	f.Add("2026-05-01", "2026-05-31", "format", "visma")
	f.Add("1900-01-01", "2200-12-31", "scope", "unexported")
	f.Add("2200-12-31", "2200-12-31", "dataVersion", "9223372036854775808")
	f.Add("2026-05-01", "2026-05-01", "userId", "")
	f.Add("2026-05-01", "2026-05-01", "userId", "\x00")
	f.Add("2026-05-01", "2026-05-01", "from", "\xff")
	f.Add("", "", "", "")
	company := apitest.NewCompany(f)
	f.Fuzz(func(t *testing.T, from, to, name, value string) {
		query := url.Values{"from": {from}, "to": {to}}
		query.Add(name, value)
		revisionsPath := "/records/user/" + url.PathEscape(value) + "/revisions"
		for _, path := range []string{"/records/timeEntry", "/records/" + url.PathEscape(name), revisionsPath, "/payroll/export", "/payroll/summary"} {
			assert.Less(t, company.Admin.ForServer(company.ForTest(t)).Get(path+"?"+query.Encode()).Code, 500, path)
		}
	})
}
