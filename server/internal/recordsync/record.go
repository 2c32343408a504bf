// Package recordsync is the push and pull mechanism that all entities share.
package recordsync

import "time"

// Metadata is embedded in the struct of every entity. The mechanism maintains all of it but ID.
type Metadata struct {
	CompanyID string `json:"companyId" gorm:"primaryKey"`
	ID        string `json:"id" gorm:"primaryKey"`
	// Version is unique in the company and increases with every change, recalculations included.
	Version int64 `json:"version" gorm:"column:sync_version"`
	Deleted bool  `json:"-"`
	// Writer identifies the user and device of the last client write, made at WriterVersion.
	Writer        string `json:"-"`
	WriterVersion int64  `json:"-"`
	// PreviousWriterVersion is the version of the last client write by anyone but Writer.
	PreviousWriterVersion int64 `json:"-"`
	// ModifiedAt is the time of the last client write, on the server's clock.
	ModifiedAt time.Time `json:"-"`
}

// GetMetadata gives generic code access to the embedded Metadata.
func (m *Metadata) GetMetadata() *Metadata {
	return m
}

// Record is a pointer to the struct of an entity.
type Record interface {
	GetMetadata() *Metadata
	// GetEntityName returns the camelCase name that the API uses.
	GetEntityName() string
}

// RecordPointer constrains a type parameter to *T, where *T is a Record.
type RecordPointer[T any] interface {
	*T
	Record
}

// isConcurrent reports whether anyone but writer wrote the record after baseVersion.
func (m *Metadata) isConcurrent(writer string, baseVersion int64) bool {
	if m.Writer == writer {
		return m.PreviousWriterVersion > baseVersion
	}
	return m.WriterVersion > baseVersion
}

// setWriter records a client write at the current Version.
func (m *Metadata) setWriter(writer string) {
	if m.Writer != writer {
		m.Writer, m.PreviousWriterVersion = writer, m.WriterVersion
	}
	m.WriterVersion = m.Version
}
