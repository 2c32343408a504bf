// Package importer creates and updates users and projects from spreadsheets.
package importer

import (
	"context"
	"time"

	"gorm.io/gorm"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

// Mode says whether an import is stored.
type Mode int

const (
	// Preview reports the same outcomes as Commit. It only reads, so it takes no lock.
	Preview Mode = iota
	// Commit stores the valid rows.
	Commit
)

var layoutsByEntity = map[string]*layout{userLayout.entity: userLayout, projectLayout.entity: projectLayout}

// Report is the result of an import.
type Report struct {
	Rows           []*Row   `json:"rows"`
	IgnoredColumns []string `json:"ignoredColumns"`
}

// Service imports files through the sync definitions of their entities.
type Service struct {
	db     *gorm.DB
	engine *recordsync.Engine
	now    func() time.Time
}

// NewService returns a service that reads from db and writes through engine.
func NewService(db *gorm.DB, engine *recordsync.Engine, now func() time.Time) *Service {
	return &Service{db: db, engine: engine, now: now}
}

// ImportFile imports the rows of a CSV or XLSX file as records of entity. An invalid row is reported
// and skipped. After a database error some rows may be stored, and repeating the import stores the others.
func (s *Service) ImportFile(ctx context.Context, actor access.Actor, entity string, content []byte, mode Mode) (Report, error) {
	layout, ok := layoutsByEntity[entity]
	if !ok {
		return Report{}, apperror.NewNotFound("entity %q cannot be imported", entity)
	}
	if err := actor.RequireRole(layout.minimumRole); err != nil {
		return Report{}, err
	}
	header, err := findHeader(layout, content)
	if err != nil {
		return Report{}, err
	}
	rows := parseRows(layout, header, calendar.GetDate(s.now()))
	writes, err := planWrites(s.db.WithContext(ctx), actor.CompanyID, layout, rows)
	if err == nil && mode == Commit {
		// A lost connection must not leave the file half imported.
		err = s.storeWrites(context.WithoutCancel(ctx), actor, layout, writes)
	}
	return Report{Rows: rows, IgnoredColumns: header.ignoredColumns}, err
}
