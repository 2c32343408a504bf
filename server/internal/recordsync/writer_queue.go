package recordsync

import (
	"context"
	"fmt"
	"sync"

	"golang.org/x/sync/semaphore"
)

// maxWriterCount admits the transaction that holds a company's lock and the next one.
const maxWriterCount = 2

// writerQueues makes a company's other writers wait in order, without a database connection.
// They would otherwise fill the pool, and stall pulls and other companies.
type writerQueues struct {
	semaphoresByCompanyID sync.Map
}

func (q *writerQueues) acquireSlot(ctx context.Context, companyID string) (releaseSlot func(), err error) {
	value, _ := q.semaphoresByCompanyID.LoadOrStore(companyID, semaphore.NewWeighted(maxWriterCount))
	slots := value.(*semaphore.Weighted)
	if err := slots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for the writers of company %s: %w", companyID, err)
	}
	return func() { slots.Release(1) }, nil
}
