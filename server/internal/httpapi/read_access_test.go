package httpapi_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io/fs"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

var mediaKeyPattern = regexp.MustCompile(`[0-9a-f-]{36}\.(jpg|png|pdf)`)

func listMediaKeys(record object) []string {
	return mediaKeyPattern.FindAllString(fmt.Sprint(record), -1)
}

// readFunctions holds every way to read a record of any entity. Each returns nil if it is refused.
var readFunctions = map[string]func(client *apitest.Client, entity, id string) object{
	"pull": (*apitest.Client).PullRecord, "refused push": readFromRefusedPush, "revisions": readFromRevisions,
}

func readFromRefusedPush(client *apitest.Client, entity, id string) object {
	return client.Save(entity, object{"id": id}).Record
}

// readFromRevisions returns the fields of all revisions, with their latest values.
func readFromRevisions(client *apitest.Client, entity, id string) object {
	response := client.Get("/records/" + entity + "/" + id + "/revisions")
	if response.Code != http.StatusOK {
		return nil
	}
	var body struct{ Revisions []struct{ Record object } }
	response.DecodeJSON(&body)
	merged := object{}
	for _, revision := range body.Revisions {
		merged = merged.With(revision.Record)
	}
	return merged
}

func containsID(records []object, id string) bool {
	return slices.ContainsFunc(records, func(record object) bool { return record.ID() == id })
}

func TestOnlyReadersReceiveARecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, row := range entityTable {
		id := row.saveRecord(f).ID()
		for name, readRecord := range readFunctions {
			readers := f.listCallers(func(client *apitest.Client) bool { return readRecord(client, row.entity, id) != nil })
			assert.Equal(t, row.readers, readers, "%s: %s", row, name)
		}
	}
}

func TestOnlyReadersReceiveARecordInALaterPull(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cursors := map[*apitest.Client]string{}
	for _, client := range f.clients {
		cursors[client] = client.Pull("").Cursor
	}
	recordIDs := make([]string, len(entityTable))
	for index, row := range entityTable {
		recordIDs[index] = row.saveRecord(f).ID()
	}
	pages := map[*apitest.Client]apitest.Page{}
	for client, cursor := range cursors {
		pages[client] = client.Pull(cursor)
	}

	for index, row := range entityTable {
		assert.Equal(t, row.readers, f.listCallers(func(client *apitest.Client) bool {
			return containsID(pages[client].Changes[row.entity].Records, recordIDs[index])
		}), row.String())
	}
}

func TestOnlyReadersFindARecordInAPeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, row := range entityTable {
		path := "/records/" + row.entity + "?from=2026-01-01&to=2026-12-31"
		if f.Admin.Get(path).Code == http.StatusNotFound {
			continue
		}
		id := row.saveRecord(f).ID()

		assert.Equal(t, row.readers, f.listCallers(func(client *apitest.Client) bool {
			var body struct{ Records []object }
			client.Get(path).DecodeJSON(&body)
			return containsID(body.Records, id)
		}), row.String())
	}
}

func TestPersonalDataHoldsNoRecordOfOtherReaders(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var hiddenIDs []string
	for _, row := range entityTable {
		if !slices.Contains(row.readers, colleague) {
			hiddenIDs = append(hiddenIDs, row.saveRecord(f).ID())
		}
	}

	body := f.clients[colleague].Get("/personal-data").Body.Bytes()

	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	document, err := fs.ReadFile(archive, "data.json")
	require.NoError(t, err)
	assert.NotRegexp(t, strings.Join(hiddenIDs, "|"), string(document))
}

func TestOnlyReadersOfARecordDownloadItsMedia(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, row := range entityTable {
		for _, key := range listMediaKeys(row.saveRecord(f)) {
			readers := f.listCallers(func(client *apitest.Client) bool { return client.Get("/media/"+key).Code == http.StatusOK })
			assert.Equal(t, row.readers, readers, row.String())
		}
	}
}

func TestOnlyReadersOfAFileReferenceIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	certificate := apitest.NewCertificate().With(object{"photoKey": f.Worker.MustUploadMedia("jpg")})
	f.Worker.MustSave("certificate", certificate)

	writers := f.listCallers(func(client *apitest.Client) bool {
		return client.Save("certificate", certificate).Status == http.StatusOK
	})

	assert.Equal(t, ownerAndSupervisors, writers)
}

func TestColleagueReadsOnlyThePublicFieldsOfAUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Admin.SendJSON(http.MethodPatch, "/users/"+f.Worker.UserID, object{"birthDate": "1990-01-31", "hmsCardNumber": "7", "contractHoursPerDay": 6})
	for name, readRecord := range readFunctions {
		fields := slices.Collect(maps.Keys(readRecord(f.clients[colleague], "user", f.Worker.UserID)))

		assert.ElementsMatch(t, []string{"id", "companyId", "version", "name", "phone", "role", "active"}, fields, name)
	}
}

func TestOnlySupervisorsReadAQRToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	siteID := f.AddSite().ID()
	for name, readRecord := range readFunctions {
		readers := f.listCallers(func(client *apitest.Client) bool { return readRecord(client, "site", siteID)["qrToken"] != nil })

		assert.Equal(t, supervisors, readers, name)
	}
}

// replayAsWorker returns the replaced record that a supervisor receives for a replay after being demoted.
func replayAsWorker(t *testing.T, entity string) object {
	t.Helper()
	company, sample := apitest.NewCompany(t), getSample(entity)
	record := company.Admin.MustSave(entity, sample.NewPayload(company))
	item := company.Supervisor.NewItem(entity, record.With(sample.Change).With(object{"version": 0}))
	require.NotNil(t, company.Supervisor.Push(item)[0].Replaced)
	company.Admin.SendJSON(http.MethodPatch, "/users/"+company.Supervisor.UserID, object{"role": "worker"})
	return company.Supervisor.Push(item)[0].Replaced
}

func TestReplayOmitsARecordThatTheCallerNoLongerReads(t *testing.T) {
	t.Parallel()
	assert.Nil(t, replayAsWorker(t, "guest"))
}

func TestReplayOmitsAFieldThatTheCallerNoLongerReads(t *testing.T) {
	t.Parallel()
	assert.NotContains(t, replayAsWorker(t, "site"), "qrToken")
}
