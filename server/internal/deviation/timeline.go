package deviation

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"

	"feltvern.no/server/internal/recordsync"
)

func updateTimelines(tx *recordsync.Tx, writes []*deviationWrite) error {
	for _, write := range writes {
		var events []*Event
		// New versions deliver the stored events to new readers, and revoke them from former ones.
		if hasChangedReaders(write) {
			err := tx.QueryRecords().Where("deviation_id = ?", write.Next.ID).Order("sync_version").Find(&events).Error
			if err != nil {
				return fmt.Errorf("read events of deviation %s: %w", write.Next.ID, err)
			}
		}
		events = append(events, listChangeEvents(write, tx.Actor.UserID)...)
		if err := recordsync.SaveRecords(tx, events...); err != nil {
			return fmt.Errorf("store events of deviation %s: %w", write.Next.ID, err)
		}
	}
	return nil
}

func hasChangedReaders(write *deviationWrite) bool {
	current, next := write.Current, write.Next
	return !write.IsCreate() && (current.Type != next.Type || current.getAssigneeID() != next.getAssigneeID())
}

// listChangeEvents returns one event for each of assignee, corrective action and status that write changes.
func listChangeEvents(write *deviationWrite, userID string) []*Event {
	previous, next := cmp.Or(write.Current, &Deviation{Status: statusOpen}), write.Next
	var events []*Event
	if next.getAssigneeID() != previous.getAssigneeID() {
		events = append(events, &Event{Kind: kindAssignee, AssigneeID: next.AssigneeID})
	}
	if next.CorrectiveAction != previous.CorrectiveAction {
		events = append(events, &Event{Kind: kindCorrectiveAction, Text: next.CorrectiveAction, IsConfidential: next.IsIncident()})
	}
	if next.Status != previous.Status {
		events = append(events, &Event{Kind: kindStatus, Status: next.Status})
	}
	for _, event := range events {
		event.ID, event.DeviationID, event.UserID = uuid.NewString(), next.ID, userID
		event.CreatedAt, event.PhotoKeys = write.ModifiedAt, []string{}
	}
	return events
}
