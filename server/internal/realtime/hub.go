// Package realtime tells connected phones that changes are available.
package realtime

import (
	"context"
	"log/slog"
	"sync"
	"time"
)

// dispatchInterval merges a burst of commits into one audience query for each company.
const dispatchInterval = 100 * time.Millisecond

// Audience finds the users who may read a change.
type Audience interface {
	ListAffectedUserIDs(ctx context.Context, companyID string, sinceVersion int64) ([]string, error)
}

// Hub holds the connections of one server process.
type Hub struct {
	databaseURL string
	audience    Audience
	logger      *slog.Logger

	mutex                  sync.Mutex
	subscribersByCompanyID map[string]map[*subscriber]bool
	// pendingVersions holds, by company id, the version after which changes await dispatch.
	pendingVersions map[string]int64
}

type subscriber struct {
	companyID, userID string
	// changes has capacity 1, so signals coalesce while the connection is busy.
	changes chan struct{}
}

func (s *subscriber) signalChanges() {
	select {
	case s.changes <- struct{}{}:
	default:
	}
}

// NewHub returns a hub that delivers nothing until Run is called.
func NewHub(databaseURL string, audience Audience, logger *slog.Logger) *Hub {
	return &Hub{
		databaseURL: databaseURL, audience: audience, logger: logger,
		subscribersByCompanyID: map[string]map[*subscriber]bool{}, pendingVersions: map[string]int64{},
	}
}

// Run forwards the commits of all replicas to the subscribers until ctx is cancelled.
func (h *Hub) Run(ctx context.Context) error {
	var listener sync.WaitGroup
	defer listener.Wait()
	listener.Go(func() { h.listenWithRetry(ctx) })
	for ticks := time.Tick(dispatchInterval); ; {
		select {
		case <-ctx.Done():
			return nil
		case <-ticks:
			for companyID, sinceVersion := range h.takePendingVersions() {
				h.dispatchChanges(ctx, companyID, sinceVersion)
			}
		}
	}
}

func (h *Hub) addSubscriber(companyID, userID string) *subscriber {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	added := &subscriber{companyID: companyID, userID: userID, changes: make(chan struct{}, 1)}
	if h.subscribersByCompanyID[companyID] == nil {
		h.subscribersByCompanyID[companyID] = map[*subscriber]bool{}
	}
	h.subscribersByCompanyID[companyID][added] = true
	return added
}

func (h *Hub) removeSubscriber(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribersByCompanyID[removed.companyID], removed)
}

// recordCommit keeps the first version it receives: notifications arrive in commit order.
func (h *Hub) recordCommit(companyID string, sinceVersion int64) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if _, isPending := h.pendingVersions[companyID]; !isPending && len(h.subscribersByCompanyID[companyID]) > 0 {
		h.pendingVersions[companyID] = sinceVersion
	}
}

func (h *Hub) takePendingVersions() map[string]int64 {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	versions := h.pendingVersions
	h.pendingVersions = map[string]int64{}
	return versions
}

func (h *Hub) dispatchChanges(ctx context.Context, companyID string, sinceVersion int64) {
	userIDs, err := h.audience.ListAffectedUserIDs(ctx, companyID, sinceVersion)
	if err != nil && ctx.Err() == nil {
		h.logger.Error("list affected users", "companyId", companyID, "error", err)
	}
	isAffected := make(map[string]bool, len(userIDs))
	for _, userID := range userIDs {
		isAffected[userID] = true
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for candidate := range h.subscribersByCompanyID[companyID] {
		// If the audience is unknown, a needless pull is better than a missed change.
		if err != nil || isAffected[candidate.userID] {
			candidate.signalChanges()
		}
	}
}

func (h *Hub) signalAllSubscribers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribersByCompanyID {
		for recipient := range subscribers {
			recipient.signalChanges()
		}
	}
}
