package safetyform

import (
	"fmt"
	"strings"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
)

// Content is the part of a form that a signature covers.
type Content struct {
	ProjectID    string        `json:"projectId"`
	Date         calendar.Date `json:"date"`
	Title        string        `json:"title"`
	LocationText string        `json:"locationText"`
	Steps        []Step        `json:"steps" gorm:"serializer:json"`
	Findings     []Finding     `json:"findings" gorm:"serializer:json"`
	Agenda       []AgendaItem  `json:"agenda" gorm:"serializer:json"`
	Notes        string        `json:"notes"`
}

// Step is one task of a safe job analysis. Probability and Consequence are 0 until rated.
type Step struct {
	Task        string `json:"task"`
	Hazard      string `json:"hazard"`
	Probability int    `json:"probability,omitempty"`
	Consequence int    `json:"consequence,omitempty"`
	Measures    string `json:"measures"`
}

// Finding is an observation from a safety round. A deviation refers to it by ID.
type Finding struct {
	ID          string   `json:"id"`
	Description string   `json:"description"`
	Measures    string   `json:"measures"`
	PhotoKeys   []string `json:"photoKeys"`
}

// AgendaItem is one topic of a meeting.
type AgendaItem struct {
	Topic   string `json:"topic"`
	Minutes string `json:"minutes"`
}

// normalizeContent trims every text and replaces nil lists, so that equal content has one encoding.
func normalizeContent(content Content) Content {
	normalized := Content{
		ProjectID:    content.ProjectID,
		Date:         content.Date,
		Title:        strings.TrimSpace(content.Title),
		LocationText: strings.TrimSpace(content.LocationText),
		Steps:        []Step{},
		Findings:     []Finding{},
		Agenda:       []AgendaItem{},
		Notes:        strings.TrimSpace(content.Notes),
	}
	for _, step := range content.Steps {
		step.Task, step.Hazard = strings.TrimSpace(step.Task), strings.TrimSpace(step.Hazard)
		step.Measures = strings.TrimSpace(step.Measures)
		normalized.Steps = append(normalized.Steps, step)
	}
	for _, finding := range content.Findings {
		finding.Description, finding.Measures = strings.TrimSpace(finding.Description), strings.TrimSpace(finding.Measures)
		finding.PhotoKeys = append([]string{}, finding.PhotoKeys...)
		normalized.Findings = append(normalized.Findings, finding)
	}
	for _, item := range content.Agenda {
		item.Topic, item.Minutes = strings.TrimSpace(item.Topic), strings.TrimSpace(item.Minutes)
		normalized.Agenda = append(normalized.Agenda, item)
	}
	return normalized
}

func validateFindingIDs(findings []Finding) error {
	seenIDs := map[string]bool{}
	for index, finding := range findings {
		if seenIDs[finding.ID] {
			return apperror.NewInvalid("invalid_value", fmt.Sprintf("findings.%d.id", index), "finding id %s is repeated", finding.ID)
		}
		seenIDs[finding.ID] = true
	}
	return nil
}
