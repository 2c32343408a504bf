package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apperror"
)

// Result is the result of one push item. Error is zero if the item was accepted.
type Result struct {
	ID               string
	Status           int
	Record, Replaced Object
	Superseded       bool
	Error            apperror.Error
}

// Changes holds the pulled changes of one entity.
type Changes struct {
	Records    []Object
	DeletedIDs []string
}

// Page is the response to a pull.
type Page struct {
	Changes map[string]Changes
	Cursor  string
	HasMore bool
}

// NewItem returns a push item that was modified now. A payload without an id receives one,
// and the version of the payload, if any, becomes the item's baseVersion.
func (c *Client) NewItem(entity string, payload Object) Object {
	return Object{
		"id": uuid.NewString(), "entity": entity, "op": "update", "modifiedAt": c.server.Now(),
		"baseVersion": payload["version"], "payload": Object{"id": uuid.NewString()}.With(payload),
	}
}

// SendPush sends items in one request.
func (c *Client) SendPush(items ...Object) Response {
	return c.SendJSON(http.MethodPost, "/sync/push", Object{"deviceId": c.DeviceID, "sentAt": c.server.Now(), "items": items})
}

// Push sends items in one request, which must succeed as a whole.
func (c *Client) Push(items ...Object) []Result {
	c.server.t.Helper()
	response := c.SendPush(items...)
	require.Equal(c.server.t, http.StatusOK, response.Code, response.Body.String())
	var body struct{ Results []Result }
	response.DecodeJSON(&body)
	return body.Results
}

// Save pushes one record.
func (c *Client) Save(entity string, payload Object) Result {
	c.server.t.Helper()
	return c.Push(c.NewItem(entity, payload))[0]
}

// MustSave pushes one record, which must be accepted, and returns the server's copy.
func (c *Client) MustSave(entity string, payload Object) Object {
	c.server.t.Helper()
	result := c.Save(entity, payload)
	require.Equal(c.server.t, http.StatusOK, result.Status, result.Error.Message)
	return result.Record
}

// Delete pushes the deletion of record.
func (c *Client) Delete(entity string, record Object) Result {
	c.server.t.Helper()
	return c.Push(c.NewItem(entity, record).With(Object{"op": "delete"}))[0]
}

// Pull reads one page after cursor.
func (c *Client) Pull(cursor string) (page Page) {
	c.server.t.Helper()
	response := c.Get("/sync?since=" + cursor)
	require.Equal(c.server.t, http.StatusOK, response.Code, response.Body.String())
	response.DecodeJSON(&page)
	return page
}

// PullRecords returns every record of entity that a first pull delivers.
func (c *Client) PullRecords(entity string) (records []Object) {
	c.server.t.Helper()
	for page := (Page{HasMore: true}); page.HasMore; {
		page = c.Pull(page.Cursor)
		records = append(records, page.Changes[entity].Records...)
	}
	return records
}

// PullRecord returns the record with the given id from a first pull, or nil.
func (c *Client) PullRecord(entity, id string) Object {
	c.server.t.Helper()
	for _, record := range c.PullRecords(entity) {
		if record.ID() == id {
			return record
		}
	}
	return nil
}
