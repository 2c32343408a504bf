package project

import (
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/recordsync"
)

// Job is a part of a project. It stays in the project in which it was created.
type Job struct {
	recordsync.Metadata
	ProjectID string `json:"projectId"`
	Title     string `json:"title"`
	Status    string `json:"status"`
}

// GetEntityName implements recordsync.Record.
func (*Job) GetEntityName() string { return "job" }

func newJobEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Job]{
		Read:      recordsync.ReadAccess{Role: access.Worker},
		WriteRole: access.Supervisor,
		Apply:     applyJob,
	})
}

func applyJob(_ *recordsync.Tx, write *recordsync.Write[Job]) error {
	if write.IsCreate() {
		write.Next.ProjectID = write.Payload.ProjectID
	}
	write.Next.Title, write.Next.Status = strings.TrimSpace(write.Payload.Title), write.Payload.Status
	return nil
}
