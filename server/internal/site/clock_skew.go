package site

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// maxClockSkew is how far inAt may be ahead of the server's clock before it counts as future-dated.
const maxClockSkew = 15 * time.Minute

// ServerTiming orders a check-in whose InAt is from a clock that is ahead. It never replaces InAt.
type ServerTiming struct {
	// IsFutureDated is set if InAt was in the future when the check-in reached the server.
	IsFutureDated bool `json:"-"`
	// EstimatedInAt is InAt, limited to the time of the first write on the server's clock.
	EstimatedInAt time.Time `json:"-"`
}

// buildInversionCondition selects the check-ins whose real order relative to c is the reverse of their
// order by InAt: exactly one of the two is future-dated, and the other was made after it.
// Two future-dated check-ins keep their order by InAt, since neither clock can be trusted more.
func (c *CheckIn) buildInversionCondition() clause.Expr {
	if c.IsFutureDated {
		return gorm.Expr("(NOT is_future_dated AND in_at < ? AND estimated_in_at > ?)", c.InAt, c.EstimatedInAt)
	}
	return gorm.Expr("(is_future_dated AND in_at > ? AND estimated_in_at < ?)", c.InAt, c.EstimatedInAt)
}
