// Package project defines projects and their jobs.
package project

import (
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

// Project is what hours and safety records are logged against.
type Project struct {
	recordsync.Metadata
	Number  string `json:"number"`
	Name    string `json:"name"`
	Status  string `json:"status"`
	Address string `json:"address"`
}

// GetEntityName implements recordsync.Record.
func (*Project) GetEntityName() string { return "project" }

// NewEntities returns the sync definitions of Project and Job.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{newProjectEntity(), newJobEntity()}
}

func newProjectEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Project]{
		Read:      recordsync.ReadAccess{Role: access.Worker},
		WriteRole: access.Supervisor,
		Apply:     applyProject,
		Batched:   true,
		ConstraintErrors: map[string]*apperror.Error{
			"projects_unique_number": apperror.NewConflict("project_number_taken", "number", "number belongs to another project"),
		},
	})
}

func applyProject(_ *recordsync.Tx, write *recordsync.Write[Project]) error {
	next, payload := write.Next, write.Payload
	next.Number, next.Name = strings.TrimSpace(payload.Number), strings.TrimSpace(payload.Name)
	next.Status, next.Address = payload.Status, strings.TrimSpace(payload.Address)
	return nil
}
