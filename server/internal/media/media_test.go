package media_test

import (
	"bytes"
	"io"
	"net/http"
	"os"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/config"
	"feltvern.no/server/internal/media/mediatest"
)

const maxFileBytes = 25 << 20

// runOnEachStore is the contract that the disk store and the S3 store share.
func runOnEachStore(t *testing.T, check func(t *testing.T, company *apitest.Company)) {
	t.Parallel()
	t.Run("disk", func(t *testing.T) { check(t, apitest.NewCompany(t)) })
	t.Run("s3", func(t *testing.T) {
		useS3 := func(settings *config.Server) { settings.Media.S3 = mediatest.StartS3Server(t) }
		check(t, apitest.NewServer(t, useS3).AddCompany())
	})
}

func TestDownloadReturnsTheUploadedContent(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, company *apitest.Company) {
		for extension, contentType := range map[string]string{"jpg": "image/jpeg", "png": "image/png", "pdf": "application/pdf"} {
			key, content := apitest.NewMediaKey(extension), apitest.NewMediaContent(extension)
			company.Worker.PutMedia(key, content)

			response := company.Worker.Get("/media/" + key)

			assert.Equal(t, content, response.Body.Bytes())
			assert.Equal(t, contentType, response.Header().Get("Content-Type"))
		}
	})
}

func TestUploadWithoutContentLengthIsStored(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, company *apitest.Company) {
		key, content := apitest.NewMediaKey("jpg"), apitest.NewMediaContent("jpg")

		company.Worker.SendRequest(http.MethodPut, "/media/"+key, "", iotest.HalfReader(bytes.NewReader(content)))

		assert.Equal(t, content, company.Worker.Get("/media/"+key).Body.Bytes())
	})
}

func TestRepeatedUploadKeepsTheFirstContent(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, company *apitest.Company) {
		key, content := apitest.NewMediaKey("png"), apitest.NewMediaContent("png")
		company.Worker.PutMedia(key, content)

		response := company.Worker.PutMedia(key, apitest.NewMediaContent("png"))

		assert.Equal(t, http.StatusOK, response.Code)
		assert.Equal(t, content, company.Worker.Get("/media/"+key).Body.Bytes())
	})
}

func TestTruncatedUploadIsNeverServed(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, company *apitest.Company) {
		key := apitest.NewMediaKey("jpg")
		truncated := io.MultiReader(bytes.NewReader(apitest.NewMediaContent("jpg")), iotest.ErrReader(io.ErrUnexpectedEOF))

		response := company.Worker.SendRequest(http.MethodPut, "/media/"+key, "", truncated)

		assert.Equal(t, http.StatusBadRequest, response.Code)
		assert.Equal(t, http.StatusNotFound, company.Worker.Get("/media/"+key).Code)
	})
}

func TestUploadAfterATruncatedOneIsStoredInFull(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, company *apitest.Company) {
		key, content := apitest.NewMediaKey("jpg"), apitest.NewMediaContent("jpg")
		truncated := io.MultiReader(bytes.NewReader(content[:20]), iotest.ErrReader(io.ErrUnexpectedEOF))
		company.Worker.SendRequest(http.MethodPut, "/media/"+key, "", truncated)

		company.Worker.PutMedia(key, content)

		assert.Equal(t, content, company.Worker.Get("/media/"+key).Body.Bytes())
	})
}

func TestRepeatedUploadRestoresContentThatTheStoreLost(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	key, content := apitest.NewMediaKey("jpg"), apitest.NewMediaContent("jpg")
	company.Worker.PutMedia(key, content)
	require.NoError(t, os.RemoveAll(company.Settings.Media.Directory))

	company.Worker.PutMedia(key, content)

	assert.Equal(t, content, company.Worker.Get("/media/"+key).Body.Bytes())
}

func TestUploadIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	photo := apitest.NewMediaContent("jpg")
	testCases := map[string]struct {
		key            string
		content        []byte
		expectedStatus int
	}{
		"HTML content":            {apitest.NewMediaKey("jpg"), []byte("<html></html>"), http.StatusUnsupportedMediaType},
		"empty content":           {apitest.NewMediaKey("jpg"), nil, http.StatusUnsupportedMediaType},
		"content of another type": {apitest.NewMediaKey("pdf"), photo, http.StatusUnsupportedMediaType},
		"content over 25 MB":      {apitest.NewMediaKey("jpg"), append(photo, make([]byte, maxFileBytes)...), http.StatusRequestEntityTooLarge},
		"malformed key":           {"photo.jpg", photo, http.StatusUnprocessableEntity},
		"another user's key":      {company.Supervisor.MustUploadMedia("jpg"), photo, http.StatusConflict},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedStatus, company.Worker.PutMedia(testCase.key, testCase.content).Code)
		})
	}
}

func TestUnreferencedFileIsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	key := company.Worker.MustUploadMedia("jpg")

	assert.Equal(t, http.StatusNotFound, company.Admin.Get("/media/"+key).Code)
}
