package datasheet

import (
	"net/http"

	"feltvern.no/server/internal/apperror"
)

var (
	errEncrypted     = newRefusal("data_sheet_encrypted", "the PDF requires a password")
	errScanned       = newRefusal("data_sheet_scanned", "the PDF has no text layer")
	errUnreadable    = newRefusal("data_sheet_unreadable", "the file cannot be parsed as a PDF")
	errNotRecognized = newRefusal("data_sheet_not_recognized", "the text has no Norwegian or English heading for section 2")
	errTooComplex    = newRefusal("data_sheet_too_complex", "the PDF exceeds the limit on time, memory, pages or characters per page")
	errBusy          = apperror.New(http.StatusServiceUnavailable, "data_sheet_busy", "", "no worker became free within the queue timeout")
)

func newRefusal(code, message string) *apperror.Error {
	return apperror.NewInvalid(code, "", "%s", message)
}
