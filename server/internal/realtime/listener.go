package realtime

import (
	"context"
	"encoding/json"
	"time"

	"github.com/jackc/pgx/v5"
)

const listenRetryDelay = time.Second

func (h *Hub) listenWithRetry(ctx context.Context) {
	for {
		err := h.listenForCommits(ctx)
		select {
		case <-ctx.Done():
			return
		case <-time.After(listenRetryDelay):
			h.logger.Warn("reconnecting the change listener", "error", err)
		}
	}
}

// listenForCommits receives the notifications of the notify_record_changes trigger until it fails.
func (h *Hub) listenForCommits(ctx context.Context) error {
	connection, err := pgx.Connect(ctx, h.databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN record_changes"); err != nil {
		return err
	}
	// Commits made while no listener was connected sent their notifications to nobody.
	h.signalAllSubscribers()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var commit struct {
			CompanyID    string `json:"companyId"`
			SinceVersion int64  `json:"sinceVersion"`
		}
		if err := json.Unmarshal([]byte(notification.Payload), &commit); err != nil {
			return err
		}
		h.recordCommit(commit.CompanyID, commit.SinceVersion)
	}
}
