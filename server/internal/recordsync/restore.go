package recordsync

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"feltvern.no/server/internal/access"
)

// versionGap is the open interval of versions that a restore skipped.
// Clients may hold versions in it, of writes that the backup lacks.
type versionGap struct {
	After  int64 `json:"after"`
	Before int64 `json:"before"`
}

// InvalidateCursors invalidates every cursor issued so far, and returns the number of companies.
// It is run after a restore, and repeating it is safe.
func (e *Engine) InvalidateCursors(ctx context.Context) (int, error) {
	var companyIDs []string
	if err := e.db.WithContext(ctx).Model(&versionCounter{}).Pluck("company_id", &companyIDs).Error; err != nil {
		return 0, fmt.Errorf("list companies: %w", err)
	}
	for _, companyID := range companyIDs {
		err := e.RunTransaction(ctx, access.Actor{CompanyID: companyID}, func(tx *Tx) error {
			// The backup lacks the last version issued, but a counter advances less than once a microsecond.
			// The clock therefore exceeds it, also after an earlier restore of the same backup.
			tx.counter.skipTo(max(tx.Now.UnixMicro(), tx.counter.Version+1))
			return nil
		})
		if err != nil {
			return 0, fmt.Errorf("invalidate the cursors of company %s: %w", companyID, err)
		}
	}
	return len(companyIDs), nil
}

// IsVersionLost reports whether version is absent from the history of the company's records.
func IsVersionLost(db *gorm.DB, companyID string, version int64) (bool, error) {
	counter, err := readCounter(db, companyID)
	if err != nil {
		return false, err
	}
	return counter.isLost(version), nil
}

// skipTo starts a new epoch at version. Every entity counts as changed, so live clients pull at once.
func (c *versionCounter) skipTo(version int64) {
	c.Gaps = append(c.Gaps, versionGap{After: c.Version, Before: version})
	c.Version = version
	for entityName := range c.EntityVersions {
		c.EntityVersions[entityName] = version
	}
}

// getEpoch identifies the latest restore, and is 0 if there was none.
func (c *versionCounter) getEpoch() int64 {
	if len(c.Gaps) == 0 {
		return 0
	}
	return c.Gaps[len(c.Gaps)-1].Before
}

// listLostVersions returns the intervals that are absent from the history of this database.
// The last one holds the versions that it has not issued.
func (c *versionCounter) listLostVersions() []versionGap {
	const firstUnsafeJSONInteger = 1 << 53
	return append(slices.Clone(c.Gaps), versionGap{After: c.Version, Before: firstUnsafeJSONInteger})
}

func (c *versionCounter) isLost(version int64) bool {
	return slices.ContainsFunc(c.listLostVersions(), func(gap versionGap) bool {
		return gap.After < version && version < gap.Before
	})
}

// clearLostBaseVersions makes a mutation that is based on a lost version concurrent with every
// other writer's: its author saw content that differs from the stored record.
func (tx *Tx) clearLostBaseVersions(mutations []*mutation) {
	for _, item := range mutations {
		if tx.counter.isLost(item.baseVersion) {
			item.baseVersion = 0
		}
	}
}
