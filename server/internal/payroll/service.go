package payroll

import (
	"context"
	"slices"
	"strings"

	"gorm.io/gorm"

	"feltvern.no/server/internal/apperror"
)

// Service reads approved hours and trips for payroll. It writes nothing.
type Service struct {
	db *gorm.DB
}

// NewService returns a service that reads from db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Summary is what the file of a request would contain and leave out.
type Summary struct {
	DataVersion        int64            `json:"dataVersion"`
	RowCount           int              `json:"rowCount"`
	Totals             Totals           `json:"totals"`
	Employees          []EmployeeTotals `json:"employees"`
	Unapproved         []UnapprovedWork `json:"unapproved"`
	MissingWageKinds   []string         `json:"missingWageKinds"`
	OverlappingExports []Export         `json:"overlappingExports"`
	SkippedPeriod      *Period          `json:"skippedPeriod,omitempty"`
	ChangedPeriods     []ChangedPeriod  `json:"changedPeriods"`
}

// ExportFile returns the CSV file of request.
func (s *Service) ExportFile(ctx context.Context, companyID string, request Request) ([]byte, error) {
	calculation, err := newCalculation(s.db.WithContext(ctx), companyID, request)
	if err != nil {
		return nil, err
	}
	items, err := calculation.readRequestedItems()
	if err != nil {
		return nil, err
	}
	result := calculation.buildFile(items)
	if len(result.missingWageKinds) > 0 {
		return nil, apperror.NewInvalid("wage_type_missing", "format",
			"format %s requires a wageType record for the kinds %s", request.Format, strings.Join(result.missingWageKinds, ", "))
	}
	return result.encodeCSV(), nil
}

// SummarizeFile describes the file of request.
func (s *Service) SummarizeFile(ctx context.Context, companyID string, request Request) (Summary, error) {
	calculation, err := newCalculation(s.db.WithContext(ctx), companyID, request)
	if err != nil {
		return Summary{}, err
	}
	items, err := calculation.readRequestedItems()
	if err != nil {
		return Summary{}, err
	}
	result := calculation.buildFile(items)
	summary := Summary{
		DataVersion:      calculation.request.DataVersion,
		RowCount:         len(result.rows),
		Totals:           sumItems(items),
		Employees:        sumItemsByEmployee(items),
		MissingWageKinds: append([]string{}, result.missingWageKinds...),
		OverlappingExports: slices.DeleteFunc(append([]Export{}, calculation.exports...), func(export Export) bool {
			return !export.overlaps(request.Period)
		}),
		SkippedPeriod: findSkippedPeriod(request.From, calculation.listComparableExports()),
	}
	if summary.Unapproved, err = calculation.listUnapprovedWork(); err != nil {
		return Summary{}, err
	}
	summary.ChangedPeriods, err = calculation.listChangedPeriods()
	return summary, err
}
