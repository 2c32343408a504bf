package recordsync

import (
	"cmp"
	"context"
	"database/sql"

	"gorm.io/gorm"

	"feltvern.no/server/internal/access"
)

// PageSize is the largest number of records and tombstones in one page.
const PageSize = 2000

// largeRecordPageSize keeps a page of typical checklists near 1 MB, like a full page of time entries.
const largeRecordPageSize = 500

// Changes holds the changed records of one entity.
type Changes struct {
	Records    []Record `json:"records"`
	DeletedIDs []string `json:"deletedIds"`
}

// Page is one response to a pull.
type Page struct {
	Changes map[string]Changes `json:"changes"`
	Cursor  string             `json:"cursor"`
	HasMore bool               `json:"hasMore"`
	// LostVersions is set only in the response to the empty cursor.
	LostVersions []versionGap `json:"lostVersions,omitempty"`
}

// Pull returns the next page of changes that actor may read. The empty cursor starts from the beginning.
func (e *Engine) Pull(ctx context.Context, actor access.Actor, encodedCursor string) (Page, error) {
	db := e.db.WithContext(ctx)
	page := Page{Changes: map[string]Changes{}, Cursor: encodedCursor}
	if isCurrent, err := isCursorCurrent(db, actor, encodedCursor); isCurrent || err != nil {
		return page, err
	}
	err := db.Transaction(func(db *gorm.DB) error {
		counter, err := readCounter(db, actor.CompanyID)
		if err != nil {
			return err
		}
		position, err := decodeCursor(encodedCursor, actor, counter)
		if err != nil {
			return err
		}
		if encodedCursor == "" {
			page.LostVersions = counter.listLostVersions()
		}
		position.Until = cmp.Or(position.Until, counter.Version)
		reader := pageReader{engine: e, db: db, actor: actor, counter: counter, changes: page.Changes}
		next, err := reader.readWindow(position)
		if err != nil {
			return err
		}
		page.HasMore = next.Since < counter.Version
		page.Cursor, err = encodeCursor(next)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return page, err
}

// isCursorCurrent answers the most common pull, which finds nothing, without a transaction.
func isCursorCurrent(db *gorm.DB, actor access.Actor, encodedCursor string) (bool, error) {
	if encodedCursor == "" {
		return false, nil
	}
	counter, err := readCounter(db.Select("version", "gaps"), actor.CompanyID)
	if err != nil {
		return false, err
	}
	position, err := decodeCursor(encodedCursor, actor, counter)
	return position.Since == counter.Version, err
}

// pageReader fills changes from one database snapshot.
type pageReader struct {
	engine  *Engine
	db      *gorm.DB
	actor   access.Actor
	counter *versionCounter
	changes map[string]Changes
}

// readWindow reads from position until the page is full or the window ends, and returns the next position.
func (r pageReader) readWindow(position cursor) (cursor, error) {
	remainingCount := PageSize
	firstIndex := max(r.engine.findEntityIndex(position.Entity), 0)
	for _, entity := range r.engine.entities[firstIndex:] {
		if entity.Name() != position.Entity {
			position.Entity, position.After = entity.Name(), position.Since
		}
		if r.counter.EntityVersions[entity.Name()] <= position.After {
			continue
		}
		limit := remainingCount
		if entity.getReadAccess().HasLargeRecords {
			limit = min(limit, largeRecordPageSize)
		}
		records, err := r.readEntity(entity, position, limit)
		if err != nil {
			return cursor{}, err
		}
		remainingCount -= len(records)
		if len(records) == limit {
			position.After = records[len(records)-1].GetMetadata().Version
			return position, nil
		}
	}
	position.Since, position.Until, position.Entity, position.After = position.Until, 0, "", 0
	return position, nil
}

// readEntity adds up to limit changes of entity to the page, and returns them in version order.
func (r pageReader) readEntity(entity Entity, position cursor, limit int) ([]Record, error) {
	query := newReadableQuery(r.db, entity, r.actor).
		Where("sync_version > ? AND sync_version <= ?", position.After, position.Until).
		Order("sync_version").Limit(limit)
	if position.Since == 0 {
		query = limitToRetained(query, entity.getReadAccess(), r.actor, r.engine.now())
	}
	records, err := entity.findRecords(query, r.actor)
	if err != nil {
		return nil, err
	}
	revokedIDs, err := r.findRevokedIDs(entity, position)
	if err != nil {
		return nil, err
	}
	changes := Changes{Records: make([]Record, 0, len(records)), DeletedIDs: revokedIDs}
	for _, record := range records {
		if metadata := record.GetMetadata(); metadata.Deleted {
			changes.DeletedIDs = append(changes.DeletedIDs, metadata.ID)
		} else {
			changes.Records = append(changes.Records, record)
		}
	}
	if len(changes.Records)+len(changes.DeletedIDs) > 0 {
		r.changes[entity.Name()] = changes
	}
	return records, nil
}

// findRevokedIDs returns the changed records that the actor could read earlier and no longer can.
func (r pageReader) findRevokedIDs(entity Entity, position cursor) ([]string, error) {
	ids := []string{}
	read := entity.getReadAccess()
	if read.RevokedCondition == "" || position.Since == 0 || r.actor.HasRole(read.Role) {
		return ids, nil
	}
	err := entity.newQuery(r.db, r.actor.CompanyID).
		Where("sync_version > ? AND sync_version <= ?", position.After, position.Until).
		Where("? IS NOT TRUE", bindCondition(read.Condition, r.actor.UserID)).
		Where(bindCondition(read.RevokedCondition, r.actor.UserID)).
		Pluck("id", &ids).Error
	return ids, err
}
