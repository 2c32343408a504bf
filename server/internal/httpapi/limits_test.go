package httpapi_test

import (
	"io"
	"net/http"
	"runtime"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

const megabyte = 1 << 20

// oversizedRequest exceeds one limit. Its body is prefix, then filler up to sizeMB, then suffix.
type oversizedRequest struct {
	method, path           string
	prefix, filler, suffix string
	sizeMB                 float64
	expectedCode           string
	maxAllocatedMB         uint64
}

const (
	mediaPath  = "/media/0b0e7b4c-5a0f-4c39-9d57-2f0d1c7e8a11.pdf"
	pushPrefix = `{"deviceId":"phone","sentAt":"2026-06-15T10:00:00Z","items":[`
)

var oversizedRequests = map[string]oversizedRequest{
	"login over 256 KB":   {"POST", "/auth/login", "[", "{},", "{}]", 3, "too_large", 2},
	"push over 4 MB":      {"POST", "/sync/push", pushPrefix, "{},", "{}]}", 60, "too_large", 20},
	"push over 500 items": {"POST", "/sync/push", pushPrefix, `{"payload":{"note":"` + strings.Repeat("x", 400) + `"}},`, "{}]}", 3.9, "too_large", 40},
	// Small objects take the most memory for their size in JSON.
	"push of 500,000 objects": {"POST", "/sync/push", pushPrefix, `{"a":0},`, "{}]}", 3.9, "too_large", 250},
	"file over 25 MB":         {"PUT", mediaPath, "%PDF-1.4\n", "x", "", 60, "too_large", 2},
	"import over 5 MB":        {"POST", "/imports/project", "Nr;Navn\n", "1;x\n", "", 60, "too_large", 40},
	"import over 10,000 rows": {"POST", "/imports/project", "Nr;Navn\n", "1;x\n", "", 4.9, "import_too_many_rows", 100},
	"import over 200 columns": {"POST", "/imports/project", "Nr;Navn\n", ";", "x", 4.9, "import_too_many_rows", 100},
}

func (r oversizedRequest) buildBody() string {
	return r.prefix + strings.Repeat(r.filler, int(r.sizeMB*megabyte)/len(r.filler)) + r.suffix
}

// sendBody sends no Content-Length, so that the server has to read up to the limit.
func (r oversizedRequest) sendBody(client *apitest.Client, body string) apitest.Response {
	return client.SendRequest(r.method, r.path, "application/json", io.NopCloser(strings.NewReader(body)))
}

func measureAllocatedMB(operation func()) uint64 {
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	operation()
	runtime.ReadMemStats(&after)
	return (after.TotalAlloc - before.TotalAlloc) / megabyte
}

// The test is not parallel, because it reads the allocation counter of the process.
func TestOversizedRequestIsRefusedWithBoundedMemory(t *testing.T) {
	client := apitest.NewCompany(t).Admin
	for name, request := range oversizedRequests {
		body := request.buildBody()

		allocatedMB := measureAllocatedMB(func() {
			assert.Equal(t, request.expectedCode, request.sendBody(client, body).GetErrorCode(), name)
		})

		assert.Less(t, allocatedMB, request.maxAllocatedMB, name)
	}
}

func BenchmarkOversizedRequest(b *testing.B) {
	client := apitest.NewCompany(b).Admin
	for name, request := range oversizedRequests {
		body := request.buildBody()
		b.Run(name, func(b *testing.B) {
			b.ReportAllocs()
			for b.Loop() {
				assert.Equal(b, request.expectedCode, request.sendBody(client, body).GetErrorCode())
			}
		})
	}
}

func TestBodyWithAnOversizedContentLengthIsNotRead(t *testing.T) {
	t.Parallel()
	body := strings.NewReader(strings.Repeat("x", 25*megabyte+1))

	response := apitest.NewCompany(t).Worker.SendRequest(http.MethodPut, mediaPath, "", body)

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
	assert.EqualValues(t, body.Size(), body.Len())
}

func TestBodyAtItsLimitIsAccepted(t *testing.T) {
	t.Parallel()
	client := apitest.NewCompany(t).Worker
	padBody := func(body string, sizeBytes int) io.Reader {
		return strings.NewReader(body[:len(body)-1] + strings.Repeat(" ", sizeBytes-len(body)) + body[len(body)-1:])
	}

	assert.Equal(t, http.StatusOK, client.SendRequest(http.MethodPost, "/sync/push", "application/json", padBody(pushPrefix+"]}", 4*megabyte)).Code)
	assert.Equal(t, http.StatusOK, client.SendRequest(http.MethodPut, mediaPath, "", padBody("%PDF-1.4\n", 25*megabyte)).Code)
}

func TestPushHoldsAtMost500Items(t *testing.T) {
	t.Parallel()
	client := apitest.NewCompany(t).Worker

	assert.Equal(t, http.StatusOK, client.SendPush(slices.Repeat([]object{{}}, 500)...).Code)
	assert.Equal(t, http.StatusRequestEntityTooLarge, client.SendPush(slices.Repeat([]object{{}}, 501)...).Code)
}

// pushToEveryField returns the result of pushing value in each field of the given JSON type, by "<entity>.<path>".
// Binary fields are left out: they are base64 strings with their own limit.
func pushToEveryField(t *testing.T, fieldType string, value any) map[string]apitest.Result {
	company, resultsByField := apitest.NewCompany(t), map[string]apitest.Result{}
	for _, sample := range listPushableSamples() {
		payload := sample.NewPayload(company)
		for _, field := range listWritableFields(sample.Entity) {
			if field.schema.Type.Is(fieldType) && field.schema.Format != "byte" {
				resultsByField[sample.Entity+"."+field.path] = company.Admin.Save(sample.Entity, payload.With(field.wrapValue(value)))
			}
		}
	}
	return resultsByField
}

func TestEveryStringRefuses10001Characters(t *testing.T) {
	t.Parallel()
	for field, result := range pushToEveryField(t, "string", strings.Repeat("1", 10_001)) {
		_, path, _ := strings.Cut(field, ".")

		assert.Equal(t, http.StatusUnprocessableEntity, result.Status, field)
		assert.Equal(t, path, result.Error.Field, field)
	}
}

func TestEveryListRefuses501Elements(t *testing.T) {
	t.Parallel()
	for field, result := range pushToEveryField(t, "array", make([]any, 501)) {
		assert.Equal(t, "list_too_long", result.Error.Code, field)
	}
}

func TestTextAndListAtTheirLimitsAreAccepted(t *testing.T) {
	t.Parallel()
	chemical := object{"product": strings.Repeat("ø", 10_000), "hStatements": slices.Repeat([]string{"H225"}, 500)}

	assert.Equal(t, http.StatusOK, apitest.NewCompany(t).Admin.Save("chemical", chemical).Status)
}
