// Package importer creates and updates users and projects from spreadsheets.
package importer

import (
	"context"
	"errors"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

// Mode says whether an import is stored.
type Mode int

const (
	// Preview rolls the import back, so it reports the same refusals as Commit and changes nothing.
	Preview Mode = iota
	// Commit stores the valid rows.
	Commit
)

var errRollBackPreview = errors.New("roll back the preview")

var layoutsByEntity = map[string]*layout{userLayout.entity: userLayout, projectLayout.entity: projectLayout}

// Report is the result of an import.
type Report struct {
	Rows           []*Row   `json:"rows"`
	IgnoredColumns []string `json:"ignoredColumns"`
}

// Service imports files through the sync definitions of their entities.
type Service struct {
	engine *recordsync.Engine
	now    func() time.Time
}

// NewService returns a service that writes through engine.
func NewService(engine *recordsync.Engine, now func() time.Time) *Service {
	return &Service{engine: engine, now: now}
}

// ImportFile imports the rows of a CSV or XLSX file as records of entity. An invalid row is
// reported and skipped. An error means that nothing was stored.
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
	err = s.engine.RunTransaction(ctx, actor, func(tx *recordsync.Tx) error {
		if err := storeRows(tx, layout, rows); err != nil || mode == Commit {
			return err
		}
		return errRollBackPreview
	})
	if err != nil && !errors.Is(err, errRollBackPreview) {
		return Report{}, err
	}
	return Report{Rows: rows, IgnoredColumns: header.ignoredColumns}, nil
}
