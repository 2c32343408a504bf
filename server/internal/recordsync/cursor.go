package recordsync

import (
	"encoding/base64"
	"encoding/json"
	"net/http"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
)

// cursor is a client's position in the company's changes. A pull reads the window of versions
// (Since, Until] one entity at a time. A record that changes meanwhile moves into the next window.
type cursor struct {
	Role  access.Role `json:"role"`
	Epoch int64       `json:"epoch,omitempty"`
	// Since is the version up to which the client has everything.
	Since int64 `json:"since"`
	// Until, Entity and After are set while a window spans pages:
	// the next page continues with the versions of Entity above After.
	Until  int64  `json:"until,omitempty"`
	Entity string `json:"entity,omitempty"`
	After  int64  `json:"after,omitempty"`
}

// decodeCursor reports a restore before a role change, because only after a restore
// does the client send back the records that the server lacks.
func decodeCursor(encoded string, actor access.Actor, counter *versionCounter) (cursor, error) {
	if encoded == "" {
		return cursor{Role: actor.Role, Epoch: counter.getEpoch()}, nil
	}
	var position cursor
	decoded, err := base64.RawURLEncoding.DecodeString(encoded)
	switch {
	case err != nil || json.Unmarshal(decoded, &position) != nil:
		return cursor{}, apperror.NewMalformed("since", "since is not a cursor that this server issued")
	case position.Epoch != counter.getEpoch() || counter.isLost(max(position.Since, position.Until)):
		return cursor{}, apperror.New(http.StatusGone, "cursor_invalidated", "since",
			"since was issued before the database was restored from a backup")
	case position.Role != actor.Role:
		return cursor{}, apperror.New(http.StatusGone, "role_changed", "since",
			"since was issued for role %q, and the caller now has role %q", position.Role, actor.Role)
	}
	return position, nil
}

func encodeCursor(position cursor) (string, error) {
	encoded, err := json.Marshal(position)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}
