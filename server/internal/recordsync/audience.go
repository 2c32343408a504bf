package recordsync

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/access"
)

// ListAffectedUserIDs returns the users whose pull would deliver a change made after sinceVersion.
func (e *Engine) ListAffectedUserIDs(ctx context.Context, companyID string, sinceVersion int64) ([]string, error) {
	db := e.db.WithContext(ctx)
	counter, err := readCounter(db, companyID)
	if err != nil {
		return nil, err
	}
	readerID := gorm.Expr("reader.id")
	conditions := []clause.Expression{gorm.Expr("FALSE")}
	for _, entity := range e.entities {
		if counter.EntityVersions[entity.Name()] <= sinceVersion {
			continue
		}
		read := entity.getReadAccess()
		changes := entity.newQuery(db, companyID).Select("1").Where("sync_version > ?", sinceVersion).
			Where("(? OR ?)", bindCondition(read.Condition, readerID), bindCondition(read.RevokedCondition, readerID))
		conditions = append(conditions,
			gorm.Expr("reader.role IN ?", access.ListRolesFrom(read.Role)), gorm.Expr("EXISTS (?)", changes))
	}
	var userIDs []string
	err = db.Table("users AS reader").Where("reader.company_id = ? AND ?", companyID, clause.Or(conditions...)).
		Pluck("reader.id", &userIDs).Error
	return userIDs, err
}
