package checklist

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"feltvern.no/server/internal/apperror"
)

// Answer is a run's copy of one item, with the result. Value is empty until the item is answered.
type Answer struct {
	ItemID string `json:"itemId"`
	Text   string `json:"text"`
	// IsCritical is nil only in a payload that omits it.
	IsCritical *bool    `json:"isCritical"`
	Value      string   `json:"value,omitempty"`
	Comment    string   `json:"comment"`
	PhotoKeys  []string `json:"photoKeys"`
}

func (a Answer) hasText() bool { return strings.TrimSpace(a.Text) != "" }

func (a Answer) isFailed() bool { return a.Value == "notOk" }

// completeAnswers fills in from items what the client did not copy. Answers without any text are
// no copy of the template, so each item that they lack is appended unanswered.
func completeAnswers(answers []Answer, items []Item) []Answer {
	completed := append([]Answer{}, answers...)
	if !slices.ContainsFunc(answers, Answer.hasText) {
		for _, item := range items {
			if findAnswerIndex(answers, item.ID) < 0 {
				completed = append(completed, Answer{ItemID: item.ID})
			}
		}
	}
	for index := range completed {
		answer := &completed[index]
		var item Item
		if itemIndex := findItemIndex(items, answer.ItemID); itemIndex >= 0 {
			item = items[itemIndex]
		}
		answer.Text = cmp.Or(strings.TrimSpace(answer.Text), item.Text)
		answer.IsCritical = cmp.Or(answer.IsCritical, &item.IsCritical)
		answer.Comment = strings.TrimSpace(answer.Comment)
		answer.PhotoKeys = append([]string{}, answer.PhotoKeys...)
	}
	return completed
}

func validateAnswers(answers []Answer, isSubmitted bool) error {
	for index, answer := range answers {
		path := fmt.Sprintf("answers.%d", index)
		switch {
		case findAnswerIndex(answers, answer.ItemID) != index:
			return newRepeatedItemError(path+".itemId", answer.ItemID)
		case !answer.hasText():
			return apperror.NewInvalid("required", path+".text", "%s.text is required when the template has no item %q", path, answer.ItemID)
		case isSubmitted && answer.Value == "":
			return apperror.NewInvalid("answer_required", path+".value", "%s.value is required when status is submitted", path)
		case isSubmitted && answer.isFailed() && answer.Comment == "":
			return apperror.NewInvalid("answer_comment_required", path+".comment", "%s.comment is required when value is notOk", path)
		}
	}
	return nil
}

func findAnswerIndex(answers []Answer, itemID string) int {
	return slices.IndexFunc(answers, func(answer Answer) bool { return answer.ItemID == itemID })
}
