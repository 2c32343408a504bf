package recordsync

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
)

const (
	retentionMonthCount = 13
	maxPeriodDayCount   = 366
)

// limitToRetained leaves out the old records that a phone does not keep.
func limitToRetained(query *gorm.DB, read ReadAccess, actor access.Actor, now time.Time) *gorm.DB {
	if read.DateColumn == "" {
		return query
	}
	firstDate := calendar.GetDate(now.AddDate(0, -retentionMonthCount, 0))
	return query.Where("(? >= ? OR ?)",
		clause.Column{Name: read.DateColumn}, firstDate, bindCondition(read.RetainedCondition, actor.UserID))
}

// ListRecords returns the records dated from through to that actor may read, whatever their age.
// If ownerID is not nil, it returns only that user's.
func (e *Engine) ListRecords(ctx context.Context, actor access.Actor, entityName string, from, to calendar.Date, ownerID *string) ([]Record, error) {
	entity, ok := e.findEntity(entityName)
	if !ok || entity.getReadAccess().DateColumn == "" {
		return nil, apperror.NewNotFound("entity %q is not listed by period", entityName)
	}
	if to < from || to >= from.AddDays(maxPeriodDayCount) {
		return nil, apperror.NewInvalid("invalid_period", "to",
			"from is %s and to is %s, expected a period of 1 to %d days", from, to, maxPeriodDayCount)
	}
	query := newReadableQuery(e.db.WithContext(ctx), entity, actor).
		Where("NOT deleted AND ? BETWEEN ? AND ?", clause.Column{Name: entity.getReadAccess().DateColumn}, from, to)
	if ownerID != nil {
		ownerColumn := entity.getReadAccess().OwnerColumn
		if ownerColumn == "" {
			return nil, apperror.NewInvalid("invalid_value", "userId", "entity %q is not listed by userId", entityName)
		}
		query = query.Where(clause.Eq{Column: ownerColumn, Value: *ownerID})
	}
	return entity.findRecords(query, actor)
}
