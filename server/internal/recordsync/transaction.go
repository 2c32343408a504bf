package recordsync

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/access"
)

type versionCounter struct {
	CompanyID string `gorm:"primaryKey"`
	Version   int64
	// EntityVersions holds the latest version of each entity, so that a pull skips unchanged tables.
	EntityVersions map[string]int64 `gorm:"serializer:json"`
	// Gaps holds one element for each restore, oldest first.
	Gaps []versionGap `gorm:"serializer:json"`
}

func readCounter(db *gorm.DB, companyID string) (*versionCounter, error) {
	counter := &versionCounter{CompanyID: companyID}
	if err := db.Take(counter).Error; err != nil {
		return nil, fmt.Errorf("read version counter of company %s: %w", companyID, err)
	}
	return counter, nil
}

// Tx is a writing transaction. It holds the lock on the company's version counter,
// so version order equals commit order and no other writer of the company runs meanwhile.
type Tx struct {
	// DB is not scoped to the company. Prefer QueryRecords for entity tables.
	DB    *gorm.DB
	Actor access.Actor
	Now   time.Time

	engine  *Engine
	writer  string
	counter *versionCounter
}

// RunTransaction runs operation in a writing transaction of the actor's company.
func (e *Engine) RunTransaction(ctx context.Context, actor access.Actor, operation func(tx *Tx) error) error {
	releaseSlot, err := e.writers.acquireSlot(ctx, actor.CompanyID)
	if err != nil {
		return err
	}
	defer releaseSlot()
	return e.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		counter := &versionCounter{CompanyID: actor.CompanyID, EntityVersions: map[string]int64{}}
		if err := db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).FirstOrCreate(counter).Error; err != nil {
			return fmt.Errorf("lock version counter of company %s: %w", actor.CompanyID, err)
		}
		initialVersion := counter.Version
		tx := &Tx{DB: db, Actor: actor, Now: e.now().UTC(), engine: e, writer: actor.UserID, counter: counter}
		if err := operation(tx); err != nil {
			return err
		}
		if counter.Version == initialVersion {
			return nil
		}
		return db.Updates(counter).Error
	})
}

// runInSavepoint rolls back what operation wrote if it returns an error. GORM's nested
// transactions are not used: they never release a savepoint, and each one holds a lock table entry.
func (tx *Tx) runInSavepoint(operation func() error) error {
	if err := tx.DB.Exec("SAVEPOINT mutation").Error; err != nil {
		return err
	}
	operationError := operation()
	if operationError != nil {
		if err := tx.DB.Exec("ROLLBACK TO SAVEPOINT mutation").Error; err != nil {
			return fmt.Errorf("roll back after %q: %w", operationError.Error(), err)
		}
	}
	if err := tx.DB.Exec("RELEASE SAVEPOINT mutation").Error; err != nil {
		return err
	}
	return operationError
}
