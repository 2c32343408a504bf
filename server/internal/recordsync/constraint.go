package recordsync

import (
	"errors"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"feltvern.no/server/internal/apperror"
)

// convertConstraintError turns a database error that the record's content caused into a refusal.
// As a server fault it would fail the whole push, and the client would retry that push forever.
func convertConstraintError(err error, errorsByConstraint map[string]*apperror.Error) error {
	cause, ok := errors.AsType[*pgconn.PgError](err)
	if !ok {
		return err
	}
	if refusal, ok := errorsByConstraint[cause.ConstraintName]; ok {
		return refusal
	}
	switch {
	case cause.Code == pgerrcode.ForeignKeyViolation:
		return apperror.NewInvalid("unknown_reference", "", "a referenced record does not exist (%s)", cause.ConstraintName)
	case cause.Code == pgerrcode.UniqueViolation, cause.Code == pgerrcode.ExclusionViolation:
		return apperror.NewConflict("duplicate", "", "the record conflicts with another one (%s)", cause.ConstraintName)
	case pgerrcode.IsIntegrityConstraintViolation(cause.Code), pgerrcode.IsDataException(cause.Code),
		pgerrcode.IsProgramLimitExceeded(cause.Code):
		return apperror.NewInvalid("invalid_value", "", "a value cannot be stored (SQLSTATE %s)", cause.Code)
	}
	return err
}

// NewUnknownReferenceError reports that field holds the id of a record that the company does not have.
func NewUnknownReferenceError(field, id string) error {
	return apperror.NewInvalid("unknown_reference", field, "%s %s does not exist", field, id)
}
