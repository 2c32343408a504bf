package checklist

import (
	"fmt"
	"slices"
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

// Template is the list of items that a run copies. Its Kind never changes, since machines depend on it.
type Template struct {
	recordsync.Metadata
	Name       string `json:"name"`
	Kind       string `json:"kind"`
	Items      []Item `json:"items" gorm:"serializer:json"`
	IsArchived bool   `json:"isArchived"`
}

// Item is one point of a template.
type Item struct {
	ID         string `json:"id"`
	Text       string `json:"text"`
	IsCritical bool   `json:"isCritical"`
}

// GetEntityName implements recordsync.Record.
func (*Template) GetEntityName() string { return "checklistTemplate" }

// TableName implements GORM's schema.Tabler.
func (*Template) TableName() string { return "checklist_templates" }

func newTemplateEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Template]{
		Read:      recordsync.ReadAccess{Role: access.Worker},
		WriteRole: access.Supervisor,
		Apply:     applyTemplate,
	})
}

func applyTemplate(_ *recordsync.Tx, write *recordsync.Write[Template]) error {
	next, payload := write.Next, write.Payload
	if write.IsCreate() {
		next.Kind = payload.Kind
	}
	next.Name, next.Items, next.IsArchived = strings.TrimSpace(payload.Name), payload.Items, payload.IsArchived
	for index, item := range next.Items {
		if findItemIndex(next.Items, item.ID) != index {
			return newRepeatedItemError(fmt.Sprintf("items.%d.id", index), item.ID)
		}
		next.Items[index].Text = strings.TrimSpace(item.Text)
	}
	return nil
}

func findItemIndex(items []Item, id string) int {
	return slices.IndexFunc(items, func(item Item) bool { return item.ID == id })
}

func newRepeatedItemError(field, id string) error {
	return apperror.NewInvalid("invalid_value", field, "%s is %q, expected an id that is unique in the list", field, id)
}
