// Package datasheet reads the label information from safety data sheets.
package datasheet

// Extractor reads data sheets.
type Extractor struct{}

// NewExtractor returns an extractor.
func NewExtractor() *Extractor {
	return &Extractor{}
}
