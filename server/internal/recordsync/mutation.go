package recordsync

import (
	"cmp"
	"encoding/json"
	"time"

	"feltvern.no/server/internal/apischema"
	"feltvern.no/server/internal/apperror"
)

const (
	opCreate = "create"
	opUpdate = "update"
	opDelete = "delete"
)

// maxMutationAge keeps the times derived from modifiedAt within the years that the schema accepts.
const maxMutationAge = 100 * 365 * 24 * time.Hour

// Outcome is the part of a push result that is stored, and returned again for a replay.
type Outcome struct {
	Status     int             `json:"status"`
	Superseded bool            `json:"superseded,omitempty"`
	Replaced   json.RawMessage `json:"replaced,omitempty" gorm:"serializer:json"`
	Error      *apperror.Error `json:"error,omitempty" gorm:"serializer:json"`
}

func newRefusal(refusal *apperror.Error) Outcome {
	return Outcome{Status: refusal.Status, Error: refusal}
}

// mutation is a push item whose envelope is valid.
type mutation struct {
	id          string
	entityName  string
	recordID    string
	op          string
	modifiedAt  time.Time
	baseVersion int64
	payload     map[string]any
	outcome     Outcome
}

// parseMutation validates the envelope of item. It moves modifiedAt from the client's clock,
// which read sentAt when the server's read now, to the server's, and caps it at now.
func parseMutation(item map[string]any, sentAt, now time.Time) (*mutation, error) {
	if err := apischema.Validate(apischema.GetSchema("PushItem"), item); err != nil {
		return nil, err
	}
	modifiedAt, err := time.Parse(time.RFC3339, item["modifiedAt"].(string))
	if err != nil {
		return nil, err
	}
	age := min(max(sentAt.Sub(modifiedAt), 0), maxMutationAge)
	payload := item["payload"].(map[string]any)
	baseVersion, _ := cmp.Or(item["baseVersion"], payload["version"]).(float64)
	return &mutation{
		id:          item["id"].(string),
		entityName:  item["entity"].(string),
		recordID:    payload["id"].(string),
		op:          item["op"].(string),
		modifiedAt:  now.Add(-age),
		baseVersion: int64(baseVersion),
		payload:     payload,
	}, nil
}
