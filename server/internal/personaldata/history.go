package personaldata

import (
	"gorm.io/gorm"

	"feltvern.no/server/internal/recordsync"
)

// history holds the earlier versions of records, and every media key that they have referenced.
type history struct {
	revisionsByID map[string][]recordsync.RecordRevision
	mediaKeys     []string
}

// readFrom takes a query that filters by entity and record_id.
func (h *history) readFrom(query *gorm.DB) error {
	query = query.Session(&gorm.Session{})
	var revisions []recordsync.RecordRevision
	if err := query.Order("sequence_number").Find(&revisions).Error; err != nil {
		return err
	}
	h.revisionsByID = map[string][]recordsync.RecordRevision{}
	for _, revision := range revisions {
		h.revisionsByID[revision.RecordID] = append(h.revisionsByID[revision.RecordID], revision)
	}
	return query.Table("media_references").Pluck("key", &h.mediaKeys).Error
}
