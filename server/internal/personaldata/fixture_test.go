package personaldata_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

type exportedRecord struct {
	Record    object
	IsDeleted bool
	Revisions []struct{ Record object }
}

type export struct {
	Records    map[string][]exportedRecord
	text       string
	mediaPaths []string
}

func downloadExport(t *testing.T, client *apitest.Client) (result export) {
	t.Helper()
	response := client.Get("/personal-data")
	require.Equal(t, http.StatusOK, response.Code)
	archive, err := zip.NewReader(bytes.NewReader(response.Body.Bytes()), int64(response.Body.Len()))
	require.NoError(t, err)
	content, err := fs.ReadFile(archive, "data.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &result))
	result.text = string(content)
	result.mediaPaths, err = fs.Glob(archive, "media/*")
	require.NoError(t, err)
	return result
}

func (e export) getOnlyRecord(t *testing.T, section string) exportedRecord {
	t.Helper()
	require.Len(t, e.Records[section], 1)
	return e.Records[section][0]
}
