package deviation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newComment(deviation object) object {
	return object{"deviationId": deviation.ID(), "text": "Jan is at the hospital"}
}

func TestEachHandlingChangeAppendsAnEvent(t *testing.T) {
	company := newFixture(t)
	deviation := company.Assignee.MustSave("deviation", company.reportDeviation("hazard", nil).With(inProgress))
	company.Supervisor.MustSave("deviation", deviation.With(closed))

	events := company.Colleague.PullRecords("deviationEvent")

	require.Len(t, events, 4)
	assert.Subset(t, events[0], object{"kind": "assignee", "assigneeId": company.Assignee.UserID, "userId": company.Worker.UserID})
	assert.Subset(t, events[1], object{"kind": "status", "status": "inProgress", "userId": company.Assignee.UserID})
	assert.Subset(t, events[2], object{"kind": "correctiveAction", "text": "Rail replaced", "userId": company.Supervisor.UserID})
	assert.Subset(t, events[3], object{"kind": "status", "status": "closed", "userId": company.Supervisor.UserID})
}

func TestEditOfTheReportAppendsNoEvent(t *testing.T) {
	company := newFixture(t)

	company.Worker.MustSave("deviation", company.reportDeviation("hazard", object{"assigneeId": nil}).With(object{"title": "Edited"}))

	assert.Empty(t, company.Worker.PullRecords("deviationEvent"))
}

func TestSupersededWriteAppendsNoEvent(t *testing.T) {
	company := newFixture(t)
	deviation := company.reportDeviation("hazard", object{"assigneeId": nil})
	company.Admin.MustSave("deviation", deviation.With(object{"dueOn": "2026-07-01"}))

	company.Supervisor.Push(company.Supervisor.NewItem("deviation", deviation.With(closed)).With(object{"modifiedAt": company.Now().Add(-time.Hour)}))

	assert.Empty(t, company.Worker.PullRecords("deviationEvent"))
}

func TestAnyReaderComments(t *testing.T) {
	company := newFixture(t)

	comment := company.Colleague.MustSave("deviationEvent", newComment(company.reportDeviation("hazard", nil)).With(object{"userId": company.Worker.UserID}))

	assert.Subset(t, comment, object{"kind": "comment", "userId": company.Colleague.UserID})
}

func TestCommentNeedsTextOrAPhoto(t *testing.T) {
	company := newFixture(t)
	blankComment := newComment(company.reportDeviation("hazard", nil)).With(object{"text": " "})
	photo := object{"photoKeys": []string{company.Worker.MustUploadMedia("jpg")}}

	assert.Equal(t, "empty_comment", company.Worker.Save("deviationEvent", blankComment).Error.Code)
	assert.Equal(t, http.StatusOK, company.Worker.Save("deviationEvent", blankComment.With(photo)).Status)
}

func TestCommentOnAnUnknownDeviationIsAnUnknownReference(t *testing.T) {
	company := newFixture(t)

	assert.Equal(t, "unknown_reference", company.Worker.Save("deviationEvent", newComment(object{"id": uuid.NewString()})).Error.Code)
}

func TestClientCannotWriteAStatusEvent(t *testing.T) {
	company := newFixture(t)
	payload := newComment(company.reportDeviation("hazard", nil)).With(object{"kind": "status"})

	assert.Equal(t, http.StatusForbidden, company.Admin.Save("deviationEvent", payload).Status)
}

func TestEventIsImmutable(t *testing.T) {
	company := newFixture(t)
	comment := company.Worker.MustSave("deviationEvent", newComment(company.reportDeviation("hazard", nil)))

	assert.Equal(t, "record_locked", company.Worker.Save("deviationEvent", comment.With(object{"text": "Edited"})).Error.Code)
	assert.Equal(t, "record_locked", company.Admin.Delete("deviationEvent", comment).Error.Code)
}
