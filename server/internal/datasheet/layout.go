package datasheet

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"
)

// Distances are in points, and ratios are of the height of a word.
const (
	alignmentTolerance = 8.0
	maxLineOffsetRatio = 0.4
	minCellGapRatio    = 0.9
	cellPrefixes       = " :·•●▪■*"
)

// cell is a run of words without a column gap.
type cell struct {
	text        string
	left, right float64
}

type word struct {
	cell
	// y is the vertical centre, and grows down the page.
	y, height float64
}

// line holds at least one cell, from left to right.
type line []cell

type page = []line

func (c cell) isAlignedWith(other cell) bool {
	return math.Abs(c.left-other.left) <= alignmentTolerance
}

func (l line) String() string {
	texts := make([]string, len(l))
	for index, current := range l {
		texts[index] = current.text
	}
	return strings.Join(texts, " ")
}

// mergeCells returns the line as one cell.
func (l line) mergeCells() cell {
	return cell{text: l.String(), left: l[0].left, right: l[len(l)-1].right}
}

// dropCellsBefore returns the cells that reach past x, which may be none.
func (l line) dropCellsBefore(x float64) line {
	return slices.DeleteFunc(slices.Clone(l), func(current cell) bool { return current.right <= x })
}

// layOutWords puts words in reading order. A content stream may draw values before their labels.
func layOutWords(words []word) page {
	slices.SortStableFunc(words, func(a, b word) int { return cmp.Compare(a.y, b.y) })
	var lines page
	for len(words) > 0 {
		count := 1
		for count < len(words) && words[count].y-words[0].y <= maxLineOffsetRatio*words[0].height {
			count++
		}
		if cells := groupIntoCells(words[:count]); len(cells) > 0 {
			lines = append(lines, cells)
		}
		words = words[count:]
	}
	return lines
}

// groupIntoCells drops the bullets and colons that start a cell.
func groupIntoCells(words []word) line {
	slices.SortStableFunc(words, func(a, b word) int { return cmp.Compare(a.left, b.left) })
	var cells line
	for _, next := range words {
		next.text = norm.NFC.String(next.text)
		if last := len(cells) - 1; last >= 0 && next.left-cells[last].right < minCellGapRatio*next.height {
			cells[last] = line{cells[last], next.cell}.mergeCells()
		} else if next.text = strings.TrimLeft(next.text, cellPrefixes); next.text != "" {
			cells = append(cells, next.cell)
		}
	}
	return cells
}
