package payroll

import (
	"cmp"
	"fmt"

	"gorm.io/gorm"

	"feltvern.no/server/internal/apperror"
)

const (
	scopeAll        = "all"
	scopeUnexported = "unexported"
)

// Request selects the content and format of a file. Only Period is required.
type Request struct {
	Period
	Format      string `json:"format"`
	Scope       string `json:"scope"`
	DataVersion int64  `json:"dataVersion"`
}

// resolveRequest validates request and fills in its defaults.
func resolveRequest(db *gorm.DB, companyID string, request Request) (Request, error) {
	if request.To < request.From {
		return Request{}, apperror.NewInvalid("invalid_period", "to", "to is %s, expected from, %s, or later", request.To, request.From)
	}
	var currentVersion int64
	if err := db.Raw("SELECT version FROM version_counters WHERE company_id = ?", companyID).Scan(&currentVersion).Error; err != nil {
		return Request{}, fmt.Errorf("read data version of company %s: %w", companyID, err)
	}
	if request.DataVersion > currentVersion {
		return Request{}, apperror.NewInvalid("invalid_value", "dataVersion",
			"dataVersion is %d, expected at most %d", request.DataVersion, currentVersion)
	}
	request.Format = cmp.Or(request.Format, defaultFormat)
	request.Scope = cmp.Or(request.Scope, scopeAll)
	request.DataVersion = cmp.Or(request.DataVersion, currentVersion)
	return request, nil
}

// hasWageTypes reports whether Format is a wage format and not an hour format.
func (r Request) hasWageTypes() bool {
	_, isWageFormat := wageFormats[r.Format]
	return isWageFormat
}
