package payroll

import (
	"cmp"
	"fmt"

	"gorm.io/gorm"
)

// numbersQuery includes deleted projects, since hours still refer to them.
const numbersQuery = `SELECT
	(SELECT json_object_agg(id, employee_number) FROM users WHERE company_id = @companyID) AS by_user_id,
	(SELECT json_object_agg(id, number) FROM projects WHERE company_id = @companyID) AS by_project_id,
	(SELECT json_object_agg(kind, number) FROM wage_types WHERE company_id = @companyID AND NOT deleted) AS by_wage_kind`

// externalNumbers holds the identifiers by which a payroll system knows a company's records.
type externalNumbers struct {
	ByUserID    map[string]string `gorm:"serializer:json"`
	ByProjectID map[string]string `gorm:"serializer:json"`
	ByWageKind  map[string]string `gorm:"serializer:json"`
}

func readExternalNumbers(db *gorm.DB, companyID string) (numbers externalNumbers, err error) {
	if err := db.Raw(numbersQuery, map[string]any{"companyID": companyID}).Scan(&numbers).Error; err != nil {
		return numbers, fmt.Errorf("read employee, project and wage type numbers of company %s: %w", companyID, err)
	}
	return numbers, nil
}

// compareNumbers sorts shorter numbers first, so that 9 precedes 10.
func compareNumbers(first, second string) int {
	return cmp.Or(cmp.Compare(len(first), len(second)), cmp.Compare(first, second))
}
