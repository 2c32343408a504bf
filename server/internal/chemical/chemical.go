package chemical

import (
	"slices"
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

// Chemical is a product with its hazard label and safety data sheet.
type Chemical struct {
	recordsync.Metadata
	Product     string        `json:"product"`
	Supplier    string        `json:"supplier"`
	Pictograms  []string      `json:"pictograms" gorm:"serializer:json"`
	SignalWord  string        `json:"signalWord"`
	HStatements []string      `json:"hStatements" gorm:"serializer:json"`
	PStatements []string      `json:"pStatements" gorm:"serializer:json"`
	SDSKey      string        `json:"sdsKey,omitempty"`
	RevisedOn   calendar.Date `json:"revisedOn,omitempty"`
}

// GetEntityName implements recordsync.Record.
func (*Chemical) GetEntityName() string { return "chemical" }

// ListMediaKeys implements recordsync.MediaReferrer.
func (c *Chemical) ListMediaKeys() []string { return []string{c.SDSKey} }

func newChemicalEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Chemical]{
		Read:      recordsync.ReadAccess{Role: access.Worker},
		WriteRole: access.Admin,
		Apply:     applyChemical,
		ConstraintErrors: map[string]*apperror.Error{
			"chemicals_signal_word": apperror.NewInvalid("invalid_value", "signalWord", "signalWord is not Danger, Warning, Fare, Advarsel or empty"),
			"chemicals_sds_is_pdf":  apperror.NewInvalid("invalid_value", "sdsKey", "sdsKey does not have the extension pdf"),
		},
	})
}

func applyChemical(_ *recordsync.Tx, write *recordsync.Write[Chemical]) error {
	next, payload := write.Next, write.Payload
	next.Product, next.Supplier = strings.TrimSpace(payload.Product), strings.TrimSpace(payload.Supplier)
	next.Pictograms, next.SignalWord = normalizeList(payload.Pictograms), strings.TrimSpace(payload.SignalWord)
	next.HStatements, next.PStatements = normalizeList(payload.HStatements), normalizeList(payload.PStatements)
	next.SDSKey, next.RevisedOn = payload.SDSKey, payload.RevisedOn
	return nil
}

// normalizeList trims each element, and drops empty and repeated ones. It never returns nil.
func normalizeList(elements []string) []string {
	normalized := []string{}
	for _, element := range elements {
		if element = strings.TrimSpace(element); element != "" && !slices.Contains(normalized, element) {
			normalized = append(normalized, element)
		}
	}
	return normalized
}
