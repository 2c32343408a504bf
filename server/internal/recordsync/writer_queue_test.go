package recordsync_test

import (
	"context"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/recordsync"
)

func TestWaitingWritersLeaveConnectionsForPulls(t *testing.T) {
	t.Parallel()
	const writerCount, pullCount = 30, 20
	company := apitest.NewCompany(t)
	actor := access.Actor{CompanyID: company.ID, UserID: company.Worker.UserID, Role: access.Worker}
	ctx, cancel := context.WithTimeout(t.Context(), apitest.Timeout)
	var writers sync.WaitGroup
	defer writers.Wait()
	defer cancel()
	for range writerCount {
		writers.Go(func() {
			_ = company.Sync.RunTransaction(ctx, actor, func(*recordsync.Tx) error {
				<-ctx.Done()
				return ctx.Err()
			})
		})
	}
	company.WaitForSessions("wait_event_type = 'Lock'", 1)

	for range pullCount {
		_, err := company.Sync.Pull(ctx, actor, "")
		assert.NoError(t, err)
	}
}
